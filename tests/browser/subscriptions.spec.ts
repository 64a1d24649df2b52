import { expect, test } from './support/app';

test('Acceptance check 6: Collar locked', async ({ app, user }) => {
  const position = await user.addPosition();
  await app.open(user);
  await app.openPosition('XYZ');
  await app.press(/^Find optimal collar/);

  await expect(app.text('$4.99')).toBeVisible();
  await expect(app.text('$9.99')).toBeVisible();
  await expect(app.button('Restore Purchases')).toBeVisible();
  expect((await user.get(`/positions/${position.id}/scans`)).body).toEqual([]);
  await app.expectAccessible();

  await app.press('Subscribe to Collars');
  await expect(app.button('Find collar')).toBeVisible();
});

test('Acceptance check 9: Restore purchases', async ({ app, page, user }) => {
  await app.open(user);
  await app.openTab('Account');
  await app.press('Collars, Not subscribed');
  await app.press('Subscribe to Collars');
  await expect(app.text('You are subscribed to Collars.')).toBeVisible();

  // A reinstall: the app and its test store lose all that they knew.
  await app.press('Sign out');
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await app.signIn(user.email);
  await app.openTab('Account');
  await app.press('Restore Purchases');
  await expect(app.text('Collars is active.')).toBeVisible();
  await expect(app.text(/^Active$/)).toBeVisible();
  await expect(app.text(/^Renews \w{3} \d+, \d{4}$/)).toBeVisible();
  await app.expectAccessible();

  await app.press('Manage Subscriptions');
  await app.answer('Stop renewing');
  await expect(app.text(/^Ends \w{3} \d+, \d{4}$/)).toBeVisible();
});

test('a password set on Account is saved, and the account can then be deleted', async ({
  app,
  server,
  user,
}) => {
  const password = 'lantern orchard pebble';
  const signIn = () =>
    server.request('POST', '/auth/verify', { body: { email: user.email, password } });
  await app.open(user);
  await app.openTab('Account');
  await app.press('Set or change password');
  await app.field('New password').fill(password);
  await app.press('E-mail me a code');
  await app.field('Code').fill(await server.nextCode(user.email));
  await app.expectAccessible();
  await app.press('Save password');
  await expect(app.text('Your password is saved.')).toBeVisible();
  expect((await signIn()).status).toBe(200);

  await app.press('Delete account');
  await app.answer('Delete');
  await expect(app.button('Send code')).toBeVisible();
  expect((await signIn()).status).toBe(401);
  await expect.poll(app.storedText).toBe('');
});
