import { screen, waitFor } from '@testing-library/react-native';
import { newEmail } from '../support/api-user';
import {
  goOffline,
  launchApp,
  launchAs,
  press,
  server,
  storedText,
  type,
  waitUntilStored,
  withServer,
} from './support/app';
import { keychain } from './support/phone';

withServer();

async function askForCode(email: string) {
  await launchApp();
  await type('E-mail address', ` ${email.toUpperCase()} `);
  await press('Send code');
  return server.nextCode(email);
}

test('Acceptance check 1: Empty app', async () => {
  await type('Code', await askForCode(newEmail()));
  await press('Sign in');
  expect(await screen.findByText('Add your first position')).toBeOnTheScreen();

  const { token } = JSON.parse(keychain.get('session')!);
  await waitUntilStored('positions');
  expect(await storedText()).not.toContain(token);

  await launchApp();
  expect(await screen.findByText('Add your first position')).toBeOnTheScreen();
});

test('a wrong code is named, and the right one still works', async () => {
  const code = await askForCode(newEmail());
  await type('Code', code === '000000' ? '000001' : '000000');
  await press('Sign in');
  expect(await screen.findByText('wrong code')).toBeOnTheScreen();

  await type('Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await press('Sign in');
  expect(await screen.findByText('Add your first position')).toBeOnTheScreen();
});

test('offline, Sign-in says so and keeps the address', async () => {
  await launchApp();
  await goOffline();
  await type('E-mail address', 'someone@example.com');
  await press('Send code');
  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('someone@example.com');
});

test('a password signs in, and a wrong one does not', async () => {
  const user = await server.signIn();
  const password = 'a long walk by the river';
  await server.request('POST', '/auth/code', { body: { email: user.email } });
  await user.put('/account/password', { password, code: await server.nextCode(user.email) });

  await launchApp();
  await press('Use a password instead');
  await type('E-mail address', user.email);
  await type('Password', 'a short walk by the river');
  await press('Sign in');
  expect(await screen.findByText(/wrong.*password/i)).toBeOnTheScreen();

  await type('Password', password);
  await press('Sign in');
  expect(await screen.findByText('Add your first position')).toBeOnTheScreen();
});

test('signing out revokes the token, and the next user sees nothing of the last', async () => {
  const user = await server.signIn();
  await user.addPosition({ symbol: 'WIDGET' });
  await launchAs(user);
  await waitUntilStored('WIDGET');

  await press('Account');
  await press('Sign out');
  await waitFor(async () => expect((await user.get('/positions')).status).toBe(401));
  expect(keychain.size).toBe(0);
  expect(await storedText()).toBe('');

  const email = newEmail();
  await type('E-mail address', email);
  await press('Send code');
  await type('Code', await server.nextCode(email));
  await press('Sign in');
  expect(await screen.findByText('Add your first position')).toBeOnTheScreen();
  expect(await storedText()).not.toContain('WIDGET');
});

test('a token that the server turns down returns to Sign-in and wipes the device', async () => {
  const user = await server.signIn();
  await user.addPosition();
  await launchAs(user);
  await waitUntilStored('XYZ');

  await user.post('/auth/sign-out');
  await press(/^XYZ, /);
  expect(await screen.findByText('You have been signed out. Sign in again.')).toBeOnTheScreen();
  // Long enough for a throttled write of the cache to fall due.
  await new Promise((resolve) => setTimeout(resolve, 1_200));
  expect(keychain.size).toBe(0);
  expect(await storedText()).toBe('');
});
