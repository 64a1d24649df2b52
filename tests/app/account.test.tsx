import { screen, waitFor } from '@testing-library/react-native';
import {
  answerAlert,
  goOffline,
  goOnline,
  launchApp,
  launchAs,
  press,
  server,
  storedText,
  type,
  waitUntilStored,
  withServer,
} from './support/app';
import { keychain, network } from './support/phone';

withServer();

const FIRST = 'lantern orchard pebble';
const SECOND = 'violet harbour thimble';

async function openAccount() {
  const user = await server.signIn();
  await launchAs(user);
  await press(/^Account/);
  await screen.findByText(user.email);
  return user;
}

test('a password is set with a fresh code, and changed with the old password', async () => {
  const { email } = await openAccount();
  const signInStatus = async (password: string) =>
    (await server.request('POST', '/auth/verify', { body: { email, password } })).status;

  await press('Set or change password');
  await type('New password', 'too short');
  await press('E-mail me a code');
  await screen.findByText('Use 15 characters or more.');
  await type('New password', FIRST);
  await press('E-mail me a code');
  const code = await server.nextCode(email);
  await type('Code', code === '000000' ? '000001' : '000000');
  await press('Save password');
  await screen.findByText('wrong code');
  await type('Code', code);
  await press('Save password');
  await screen.findByText('Your password is saved.');
  expect(await signInStatus(FIRST)).toBe(200);

  await press('Set or change password');
  await type('New password', SECOND);
  await press('Use my current password');
  await type('Current password', SECOND);
  await press('Save password');
  await screen.findByText('That is not your current password.');
  await type('Current password', FIRST);
  await goOffline();
  await press('Save password');
  await screen.findByText('You are offline. Connect and try again.');
  await goOnline();
  await press('Save password');
  await screen.findByRole('button', { name: 'Set or change password' });
  expect([await signInStatus(FIRST), await signInStatus(SECOND)]).toEqual([401, 200]);
});

test('Delete account warns that billing goes on, and leaves nothing on the device', async () => {
  const user = await openAccount();
  network.intercept = ({ path }, send) =>
    path === '/entitlements/verify' ? Promise.reject(new TypeError('Lost')) : send();
  await press('Top Names, Not subscribed');
  await press('Subscribe to Top Names');
  await waitUntilStored('unsent-purchase');
  await launchApp();
  await press(/^Account/);

  await press('Delete account');
  expect((await answerAlert('Cancel')).message).toContain('the store goes on billing you');
  expect((await user.get('/positions')).status).toBe(200);

  await press('Delete account');
  await answerAlert('Delete');
  await screen.findByRole('button', { name: 'Send code' });
  expect((await user.get('/positions')).status).toBe(401);
  await waitFor(async () => expect(await storedText()).toBe(''));
  expect(keychain.size).toBe(0);
});
