import { DAY_MS } from '@/common/dates';
import { expect, test } from './support/app';

const UNFINISHED = { status: 'running', value: null, each: null, together: null };

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a plan is picked up on return, reads offline, and stops offering old prices', async ({
  app,
  page,
  user,
}) => {
  await page.clock.install();
  await user.addPosition();
  await user.addPosition({ symbol: 'WIDGET' });
  await app.open(user);

  // The sample prices arrive at once, so the replies are held at an earlier moment.
  await page.route(/\/plans(\/latest)?$/, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), ...UNFINISHED, progress: { done: 1, total: 2 } };
    await route.fulfill(response.ok() ? { response, json } : { response });
  });
  const progress = app.text('Fetching prices: 1 of 2 positions');
  await app.press('Protect everything');
  await app.press('Find cheapest plan');
  await expect(progress).toBeVisible();
  await app.press('Back');
  await app.press('Protect everything');
  await expect(progress).toBeVisible();
  await page.reload();
  await expect(progress).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await expect(app.button('Copy orders')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/${(await user.get('/plans/latest')).body.id}$`));

  await app.waitUntilStored('changedPositionIds');
  await app.goOffline();
  await page.reload();
  await expect(app.text('Offline. Showing what was last loaded.')).toBeVisible();
  await expect(app.button('Copy orders')).toBeVisible();

  await page.clock.fastForward(7 * DAY_MS);
  await expect(app.text('are too old to trade on')).toBeVisible();
  await expect(app.button('Plan again')).toBeVisible();
  await expect(app.button('Copy orders')).toBeHidden();
});

test.describe('dark, at 320 points with text at 200%', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 640 } });

  test('a limit that cannot be met leads to one that can, with every figure whole', async ({
    app,
    page,
    user,
  }) => {
    await user.addPosition({ symbol: 'GADGET', shares: 9_999_900 });
    await user.addPosition({ symbol: 'CORNER' });
    await app.useLargeText();
    await app.open(user);
    await app.press('Protect everything');
    await app.field('Most you accept losing').fill('1');
    await app.press('Find cheapest plan');
    await page.getByRole('radio', { name: /Needs a limit of/ }).click();
    await app.press(/^Plan at \d+%$/);
    await expect(app.button('Copy orders')).toBeInViewport({ ratio: 1 });

    const figures = page.getByRole('radio').getByText(/^\$[\d,.]+$/);
    const lineCounts = await figures.evaluateAll((texts) =>
      texts.map((text) =>
        Math.round(text.clientHeight / parseFloat(getComputedStyle(text).lineHeight)),
      ),
    );
    expect(lineCounts).toEqual([1, 1, 1, 1]);
    await app.expectAccessible();
  });
});
