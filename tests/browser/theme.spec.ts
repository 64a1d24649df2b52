import { expect, test } from './support/app';

test('the theme follows the system, and drawing a screen cannot swallow its change', async ({
  app,
  page,
  user,
}) => {
  await app.open(user);
  // Chromium sends no change event for a query that was read since the change.
  const reads = await page.evaluateHandle(() => {
    const callers: string[] = [];
    const { get } = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches')!;
    Object.defineProperty(MediaQueryList.prototype, 'matches', {
      get() {
        if (this.media.includes('color-scheme')) callers.push(new Error().stack!);
        return get!.call(this);
      },
    });
    return callers;
  });
  await app.press('Add position');

  const title = page.getByRole('heading', { name: 'Add Position' });
  const lightInk = await title.evaluate((text) => getComputedStyle(text).color);
  expect(await reads.jsonValue()).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).not.toHaveCSS('color', lightInk);
});
