import { command, onTradingDay } from '../support/top-names';
import { expect, test } from './support/app';

const FINISHED = /^Sep 8, 2025, Finished Mar 9, 2026, List [+−]/;

test.use({ serverEnv: onTradingDay() });

test('anyone reads the record, a subscriber opens a list, and little of it is kept offline', async ({
  app,
  page,
  server,
  user,
}) => {
  await app.open(user);
  await app.openTab('Top Names');
  await expect(app.text(/^Of \d+ finished lists, \d+ beat SPY/)).toBeVisible();
  await app.press('See the track record');
  await expect(app.text('the lists and all prices are made up')).toBeVisible();
  await expect(app.text('Mar 9, 2026').first()).toBeVisible();
  await expect(app.button(/, List /)).toHaveCount(0);
  await app.press('How it is counted');
  await expect(app.text('counts for good')).toBeVisible();

  await command(server, 'grant', user.email, 'topnames', '--until', '2099-12-31');
  await page.setViewportSize({ width: 390, height: 5_000 });
  await page.reload();
  await app.press(FINISHED);
  await page.reload();
  await expect(app.button(/^Rank \d+, .*%, \$[\d.]+ to \$[\d.]+$/)).toHaveCount(10);
  await app.expectAccessible();

  await app.waitUntilStored('"newest"');
  expect(await app.storedText()).not.toContain('2025-09-08');
  await app.goOffline();
  await page.goto(`${server.url}/app/top-names/record`);
  await expect(app.text('Only the newest 20 lists')).toBeVisible();
});
