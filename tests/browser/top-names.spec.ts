import {
  command,
  EXAMPLE_LIST,
  EXAMPLE_ROW_LABELS,
  newSubscriber,
  onTradingDay,
  postTwoLists,
} from '../support/top-names';
import { expect, test } from './support/app';

const ROWS = /^Rank \d+, /;

// axe misreads a row that the window cuts in two, so the window holds the whole list.
const TALL = 5_000;

test.use({ serverEnv: onTradingDay(), viewport: { width: 390, height: TALL } });
test.beforeAll(({ server }) => postTwoLists(server));

test('Acceptance check 8: Top Names for subscribers', async ({ app, page, server }) => {
  await app.open(await newSubscriber(server));
  await app.openTab('Top Names');
  await expect(page.getByRole('heading', { name: /^Today, Mar 11/ })).toBeVisible();
  await expect(app.button(ROWS)).toHaveCount(10);
  for (const [index, label] of EXAMPLE_ROW_LABELS.entries()) {
    await expect(app.button(ROWS).nth(index)).toHaveAccessibleName(label);
  }
  await app.expectAccessible();

  await app.press(/^Rank 2, XYZ/);
  await expect(page.getByRole('heading', { name: 'Add Position' })).toBeVisible();
  await expect(app.field('Symbol')).toHaveValue('XYZ');
  await app.field('Shares').fill('200');
  await app.press('Save');
  await expect(app.text(/^Buy 2 contracts of the put/)).toBeVisible();
});

test('a withdrawal and a posting show on refresh, and the list reads offline', async ({
  app,
  server,
}) => {
  await app.open(await newSubscriber(server));
  await app.openTab('Top Names');
  await expect(app.text(/^Today, Mar 11/)).toBeVisible();

  await command(server, 'top-names', 'withdraw', '2026-03-11');
  await app.press('Refresh');
  await expect(app.text(/^Latest list: Mar 10/)).toBeVisible();
  await expect(app.text(/today/i)).toHaveCount(0);

  await command(server, 'top-names', 'publish', EXAMPLE_LIST);
  await app.press('Refresh');
  await expect(app.text(/^Today, Mar 11/)).toBeVisible();

  await app.goOffline();
  await app.press('Refresh');
  await expect(app.text(/^You are offline/)).toBeVisible();
  await expect(app.button(ROWS)).toHaveCount(10);
});

test('a name stays text, and rows fit a narrow, dark screen with large text', async ({
  app,
  page,
  server,
}) => {
  await page.setViewportSize({ width: 320, height: TALL });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.useLargeText();
  await app.open(await newSubscriber(server));
  await app.openTab('Top Names');
  await app.press(/^Mar 10, 2026/);

  await expect(app.text('<b>=A1</b>')).toBeVisible();
  await expect(page.locator('b')).toHaveCount(0);
  await expect(app.button(ROWS)).toHaveCount(10);
  const overflowing = await app
    .button(ROWS)
    .evaluateAll((rows) => rows.filter((row) => row.scrollWidth > row.clientWidth).length);
  expect(overflowing).toBe(0);
  await app.expectAccessible();
});
