import { newEmail } from '../support/api-user';
import { expect, test } from './support/app';

test('Acceptance check 1: Empty app', async ({ app, page }) => {
  await app.open();
  await app.signIn(newEmail());
  await expect(app.text('Add your first position')).toBeVisible();
  await expect(app.button('Add position')).toBeVisible();

  await page.reload();
  await expect(app.text('Add your first position')).toBeVisible();
});

test('Sign-in works by keyboard, and names a wrong code and being offline', async ({
  app,
  page,
  server,
}) => {
  const email = newEmail();
  await app.open();
  await app.field('E-mail address').fill(email);
  await page.keyboard.press('Enter');
  await expect(app.text('This demo sends no mail')).toBeVisible();
  const code = await server.nextCode(email);

  await page.keyboard.type(code === '000000' ? '000001' : '000000');
  await page.keyboard.press('Enter');
  await expect(app.text('wrong code')).toBeVisible();
  await expect(app.text('It may have expired. Send a new code.')).toBeVisible();

  await app.goOffline();
  await app.field('Code').fill(code);
  await page.keyboard.press('Enter');
  await expect(app.text('You are offline')).toBeVisible();

  await app.goOnline();
  await app.press('Sign in');
  await expect(app.text('Add your first position')).toBeVisible();
});

test('signing out leaves nothing in the browser, in any tab', async ({ app, page, user }) => {
  await user.addPosition();
  await app.open(user);
  await app.waitUntilStored('XYZ');
  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  await expect(otherTab.getByText('Total value')).toBeVisible();

  await app.openTab('Account');
  await app.press('Sign out');
  await expect(app.button('Send code')).toBeVisible();
  await expect(otherTab.getByText('Send code')).toBeVisible();
  await expect.poll(app.storedText).toBe('');
  await expect.poll(async () => (await user.get('/positions')).status).toBe(401);
});

test('a token signed out offline is revoked at the next connection', async ({ app, user }) => {
  await app.open(user);
  await app.openTab('Account');
  await app.goOffline();
  await app.press('Sign out');
  await expect(app.button('Send code')).toBeVisible();
  expect((await user.get('/positions')).status).toBe(200);

  await app.goOnline();
  await expect.poll(app.storedText).toBe('');
  expect((await user.get('/positions')).status).toBe(401);
});

test('an open question closes when another tab changes the user', async ({
  app,
  page,
  server,
  user,
}) => {
  await app.open(user);
  await app.openTab('Account');
  await app.press('Delete account');
  await expect(page.getByRole('dialog')).toBeVisible();

  const next = await server.signIn();
  const otherTab = await page.context().newPage();
  await otherTab.goto(`${server.url}/health`);
  const session = JSON.stringify({ token: next.token, user: next.user });
  await otherTab.evaluate((json) => localStorage.setItem('session', json), session);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.text(next.email)).toBeVisible();
});
