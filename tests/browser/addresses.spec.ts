import { positionLinks } from '@/common/addresses';
import { expect } from './support/app';
import { stubTest as test } from './support/hedging';

test('a reload stays on a result, runs no scan, and Back leads down to Positions', async ({
  app,
  page,
  hedging,
}) => {
  await hedging.findPuts('ONE');
  await expect(app.button('Copy order')).toBeVisible();
  const [{ id, positionId }] = await hedging.storedScans();
  await expect(page).toHaveURL(new RegExp(`/app/positions/${positionId}/scans/${id}$`));

  await page.reload();
  await expect(app.button(/^Run again/)).toBeVisible();
  await app.screenshot('reloaded-result');
  await page.goBack();
  await expect(app.button('Find cheapest puts')).toBeVisible();
  await app.press('Back');
  await expect(app.positionRow('ONE')).toBeVisible();
  expect(new URL(page.url()).pathname).toBe('/');
  expect(await hedging.storedScans()).toHaveLength(1);
});

test('every other screen opens at its address, and keeps it', async ({
  app,
  page,
  server,
  user,
}) => {
  const { id } = await user.addPosition({ symbol: 'ONE' });
  await server.cli('grant', user.email, 'topnames', '--until', '2099-01-01');
  await app.open(user);
  for (const [path, title, behind] of [
    ['/app/top-names', 'Top Names'],
    ['/app/account', 'Account'],
    ['/app/account/password', 'Password', 'Account'],
    ['/app/plans/collars', 'Subscriptions', 'Account'],
    [`/app/top-names/${id}`, 'Earlier List', 'Top Names'],
    ['/app/position-form', 'Add Position', 'Positions'],
    ['/app/position-form/?symbol=ONE', 'Add Position', 'Positions'],
    [`/app/position-form/${id}`, 'Edit Position', 'ONE'],
  ]) {
    await page.goto(server.url + path);
    await expect(page).toHaveTitle(`${title} · Hedge Finder`);
    await expect(page).toHaveURL(server.url + path);
    if (!behind) continue;
    await app.press('Back');
    await expect(page).toHaveTitle(`${behind} · Hedge Finder`);
  }

  await page.goto(`${server.url}/app/no-such-screen`);
  await expect(app.positionRow('ONE')).toBeVisible();
});

test("an e-mail's link leads through Sign-in to its position, and a sign-out forgets it", async ({
  app,
  page,
  server,
  user,
}) => {
  const { id } = await user.addPosition({ symbol: 'ONE' });
  await page.goto(positionLinks(server.url, id).web);
  await app.signIn(user.email);
  await expect(app.button('Find cheapest puts')).toBeVisible();

  await app.press('Back');
  await app.openTab('Account');
  await app.press('Sign out');
  await expect(app.button('Send code')).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/`);
});

test('Forward to a deleted scan does not run it again', async ({ app, page, hedging }) => {
  await hedging.findPuts('ONE');
  await app.press('Delete scan');
  await app.screenshot('delete-scan');
  await app.answer('Delete');
  await expect(app.text('None yet.')).toBeVisible();
  await expect(page).not.toHaveURL(/scans/);

  await page.goForward();
  await expect(app.text('Scan not found')).toBeVisible();
  await app.expectAccessible();
  await app.screenshot('scan-not-found');
  expect(await hedging.storedScans()).toEqual([]);
});
