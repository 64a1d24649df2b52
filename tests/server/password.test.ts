import { expect, it } from 'vitest';
import { countStatuses, otherThan, times } from '../support/api-user';
import { dumpTables } from '../support/test-database';
import { serverForTest } from '../support/test-server';

const PASSWORD = 'café by the old harbour';
const NEXT_PASSWORD = 'a lantern in the orchard';

async function signedIn() {
  const server = await serverForTest({ demo: false });
  const user = await server.signIn();
  const { email } = user;
  return {
    server,
    user,
    async freshCode() {
      await server.request('POST', '/auth/code', { body: { email } });
      return server.lastCode(email);
    },
    signInWith: (password: string) =>
      server.request('POST', '/auth/verify', { body: { email, password } }),
  };
}

async function withPassword() {
  const account = await signedIn();
  const body = { password: PASSWORD, code: await account.freshCode() };
  expect((await account.user.put('/account/password', body)).status).toBe(204);
  return account;
}

it('signs in with a password that was set with a fresh code, and stores it as Argon2id', async () => {
  const { server, user, signInWith } = await withPassword();
  expect((await signInWith(PASSWORD)).body.user).toEqual(user.user);
  expect(await signInWith(`${PASSWORD}!`)).toMatchObject({
    status: 401,
    body: { code: 'wrong_password' },
  });
  const [stored] = (await dumpTables(server.db)).users;
  expect(stored.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

it('takes an accent however the keyboard composed it', async () => {
  const { signInWith } = await withPassword();
  expect((await signInWith(PASSWORD.normalize('NFD'))).status).toBe(200);
});

it('needs 15 characters, and keeps the code when there are fewer', async () => {
  const { user, freshCode } = await signedIn();
  const code = await freshCode();
  expect(await user.put('/account/password', { password: 'fourteen chars', code })).toMatchObject({
    status: 400,
    body: { message: 'password: Use 15 characters or more.' },
  });
  expect((await user.put('/account/password', { password: 'fifteen letters', code })).status).toBe(
    204,
  );
});

it('is not set by the token alone, a used or wrong code, or a password that does not exist', async () => {
  const { server, user, freshCode, signInWith } = await signedIn();
  const attempt = async (proof: object) =>
    (await user.put('/account/password', { password: PASSWORD, ...proof })).body.code;

  expect(await attempt({})).toBe('invalid_request');
  expect(await attempt({ code: server.lastCode(user.email) })).toBe('confirmation_failed');
  expect(await attempt({ code: otherThan(await freshCode()) })).toBe('confirmation_failed');
  expect(await attempt({ currentPassword: PASSWORD })).toBe('confirmation_failed');
  expect((await signInWith(PASSWORD)).status).toBe(401);
  expect((await user.get('/positions')).status).toBe(200);
});

it('is changed with the old one, which ends the other sign-ins only', async () => {
  const { server, user, signInWith } = await withPassword();
  const tablet = await server.signIn(user.email);
  const neighbour = await server.signIn();

  await user.put('/account/password', { password: NEXT_PASSWORD, currentPassword: PASSWORD });
  expect((await user.get('/positions')).status).toBe(200);
  expect((await neighbour.get('/positions')).status).toBe(200);
  expect((await tablet.get('/positions')).status).toBe(401);
  expect((await signInWith(PASSWORD)).status).toBe(401);
  expect((await signInWith(NEXT_PASSWORD)).status).toBe(200);
});

it('cannot be outlived by repeating the code of a sign-in that it ended', async () => {
  const { server, user } = await withPassword();
  const { email } = user;
  await server.request('POST', '/auth/code', { body: { email } });
  const body = { email, code: server.lastCode(email), attemptId: crypto.randomUUID() };
  const signIn = async () => (await server.request('POST', '/auth/verify', { body })).status;
  expect(await signIn()).toBe(200);

  await user.put('/account/password', { password: NEXT_PASSWORD, currentPassword: PASSWORD });
  expect(await signIn()).toBe(401);
});

it('leaves no session from the old password, even one that began during the change', async () => {
  const { server, user, signInWith } = await withPassword();
  let isChanging = true;
  const signIns = times(3, async () => {
    while (isChanging) await signInWith(PASSWORD);
  });
  const body = { password: NEXT_PASSWORD, currentPassword: PASSWORD };
  const change = await user.put('/account/password', body);
  isChanging = false;
  await signIns;
  expect(change.status).toBe(204);
  expect((await dumpTables(server.db)).sessions).toHaveLength(1);
});

it('limits guesses at the old password as it does those at sign-in', async () => {
  const { user } = await withPassword();
  const body = { password: NEXT_PASSWORD, currentPassword: 'a guess' };
  const replies = await times(12, () => user.put('/account/password', body));
  expect(countStatuses(replies)).toEqual({ 403: 10, 429: 2 });
});
