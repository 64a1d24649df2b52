import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/common/dates';
import { deleteExpiredRows } from '@/server/auth/expired-rows';
import { MAX_SESSIONS_PER_USER } from '@/server/auth/sessions';
import { countStatuses, otherThan, times } from '../support/api-user';
import { dumpTables } from '../support/test-database';
import { serverForTest, type TestServer } from '../support/test-server';

const email = 'ada@example.com';

const askForCode = (server: TestServer, ip?: string, address = email) =>
  server.request('POST', '/auth/code', { body: { email: address }, ip });

const enterCode = (server: TestServer, code: string, ip?: string, address = email) =>
  server.request('POST', '/auth/verify', { body: { email: address, code }, ip });

const enterPassword = (server: TestServer, password: string, ip?: string) =>
  server.request('POST', '/auth/verify', { body: { email, password }, ip });

const PASSWORD = 'a lantern in the orchard';

async function serverWithPassword() {
  const server = await serverForTest({ demo: false });
  const user = await server.signIn(email);
  await askForCode(server);
  await user.put('/account/password', { password: PASSWORD, code: server.lastCode(email) });
  return { server, user };
}

async function serverWithCode() {
  const server = await serverForTest({ demo: false });
  await askForCode(server);
  return { server, code: server.lastCode(email) };
}

describe('a sign-in code', () => {
  it('creates the account, which the same address in other letters finds again', async () => {
    const { server, code } = await serverWithCode();
    const first = await enterCode(server, code);
    expect(first.body.user).toMatchObject({ email, createdAt: '2027-01-06T16:00:00.000Z' });

    await askForCode(server, undefined, ' Ada@Example.COM ');
    const spaced = server.lastCode(email).replace(/\d{3}/, '$& ');
    const second = await enterCode(server, spaced, undefined, 'ADA@example.com');
    expect(second.body.user).toEqual(first.body.user);
    expect(second.body.token).not.toBe(first.body.token);
  });

  it('is answered "wrong code" when wrong, and creates no account', async () => {
    const { server, code } = await serverWithCode();
    expect(await enterCode(server, otherThan(code))).toMatchObject({
      status: 401,
      body: { code: 'wrong_code', message: 'wrong code' },
    });
    expect((await dumpTables(server.db)).users).toEqual([]);
  });

  it('works for its own address only', async () => {
    const { server, code } = await serverWithCode();
    expect((await enterCode(server, code, undefined, 'eve@example.com')).status).toBe(401);
  });

  it('works once, also when entered several times at once', async () => {
    const { server, code } = await serverWithCode();
    expect(countStatuses(await times(4, (n) => enterCode(server, code, `192.0.2.${n}`)))).toEqual({
      200: 1,
      401: 3,
    });
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('is after %i ms answered %i', async (ageMs, status) => {
    const { server, code } = await serverWithCode();
    server.clock.advance(ageMs);
    expect((await enterCode(server, code)).status).toBe(status);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('is after %i wrong tries answered %i', async (tries, status) => {
    const { server, code } = await serverWithCode();
    await times(tries, () => enterCode(server, otherThan(code)));
    expect((await enterCode(server, code)).status).toBe(status);
  });

  it('works again for the attempt that used it, and for no other', async () => {
    const { server, code } = await serverWithCode();
    const statusOf = async (fields: object) =>
      (await server.request('POST', '/auth/verify', { body: { email, code, ...fields } })).status;
    const attemptId = randomUUID();
    expect(await statusOf({ attemptId })).toBe(200);
    expect(await statusOf({})).toBe(401);
    expect(await statusOf({ attemptId: randomUUID() })).toBe(401);
    expect(await statusOf({ attemptId, code: otherThan(code) })).toBe(401);
    expect(await statusOf({ attemptId })).toBe(200);
    server.clock.advance(10 * MINUTE_MS);
    expect(await statusOf({ attemptId })).toBe(401);
  });

  it('outlives a resend that the mail server refuses', async () => {
    const { server, code } = await serverWithCode();
    vi.spyOn(server.services.mailer, 'sendCode').mockRejectedValue(new Error('Mailbox busy'));
    expect((await askForCode(server)).status).toBe(503);
    expect((await enterCode(server, code)).status).toBe(200);
  });

  it.each([
    ['Your Hedge Finder code is CODE.', 200],
    ['Your Hedge Finder code is CODE.\n\nIt works once, for 10 minutes.', 200],
    ['Sign-in code for ada987654@example.com: CODE', 200],
    ['CODE\n10:05', 200],
    ['CODE7', 400],
    ['CODE or OTHER', 400],
  ])('pasted as %j is answered %i', async (text, status) => {
    const { server, code } = await serverWithCode();
    const pasted = text.replace('CODE', code).replace('OTHER', otherThan(code));
    expect((await enterCode(server, pasted)).status).toBe(status);
  });

  it('is stored hashed, as is the token', async () => {
    const { server, code } = await serverWithCode();
    const [stored] = (await dumpTables(server.db)).sign_in_codes;
    expect(stored.code_hash).toMatch(/^\$argon2id\$/);
    const { token } = (await enterCode(server, code)).body;
    expect(JSON.stringify(await dumpTables(server.db))).not.toContain(token);
  });
});

describe('a token', () => {
  it('lasts 30 days', async () => {
    const server = await serverForTest();
    const user = await server.signIn();
    server.clock.advance(30 * DAY_MS - 1);
    expect((await user.get('/positions')).status).toBe(200);
    server.clock.advance(1);
    expect((await user.get('/positions')).body.code).toBe('unauthorized');
  });

  it("dies at sign-out, and the user's other sign-ins do not", async () => {
    const server = await serverForTest();
    const phone = await server.signIn(email);
    const tablet = await server.signIn(email);
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect((await phone.get('/positions')).status).toBe(401);
    expect((await tablet.get('/positions')).status).toBe(200);
  });
});

it("ends a user's oldest sign-in to make room for one too many, and nobody else's", async () => {
  const { server, user: oldest } = await serverWithPassword();
  const neighbour = await server.signIn();
  server.clock.advance(1);
  await times(MAX_SESSIONS_PER_USER - 1, (n) =>
    enterPassword(server, PASSWORD, `192.0.2.${n % 5}`),
  );
  expect((await oldest.get('/positions')).status).toBe(200);

  server.clock.advance(1);
  const newest = await times(3, (n) => enterPassword(server, PASSWORD, `192.0.2.${n}`));
  expect((await oldest.get('/positions')).body.message).toBe('Sign in to continue.');
  for (const { token } of [neighbour, ...newest.map(({ body }) => body)]) {
    expect((await server.request('GET', '/positions', { token })).status).toBe(200);
  }
  expect((await dumpTables(server.db)).sessions).toHaveLength(MAX_SESSIONS_PER_USER + 1);
});

describe('sign-in limits', () => {
  it("let a code in after any number of wrong passwords, the owner's or strangers'", async () => {
    const { server } = await serverWithPassword();
    const own = await times(12, () => enterPassword(server, 'a guess'));
    expect(countStatuses(own)).toEqual({ 401: 10, 429: 2 });
    const others = await times(45, (n) => enterPassword(server, 'a guess', `192.0.2.${n}`));
    expect(countStatuses(others)).toEqual({ 401: 40, 429: 5 });
    expect((await enterPassword(server, PASSWORD, '198.51.100.1')).body.message).toBe(
      'Too many wrong passwords. Try again in 24 hours.',
    );
    await expect(server.signIn(email)).resolves.toMatchObject({ email });
  });

  it('let in any number of right passwords at once, even with one try left', async () => {
    const { server } = await serverWithPassword();
    await times(9, () => enterPassword(server, 'a guess'));
    const replies = await times(20, () => enterPassword(server, PASSWORD));
    expect(countStatuses(replies)).toEqual({ 200: 20 });
  });

  it('do not count a try that they refuse', async () => {
    const { server } = await serverWithPassword();
    await times(60, () => enterPassword(server, 'a guess'));
    const body = { email: 'bob@example.com', password: 'a guess' };
    expect((await server.request('POST', '/auth/verify', { body })).status).toBe(401);
  });

  it('count wrong tries across new codes, and then refuse even the right one', async () => {
    const server = await serverForTest({ demo: false });
    for (let round = 0; round < 5; round++) {
      await askForCode(server);
      const replies = await times(2, () => enterCode(server, otherThan(server.lastCode(email))));
      expect(countStatuses(replies)).toEqual({ 401: 2 });
    }
    await askForCode(server);
    expect(await enterCode(server, server.lastCode(email))).toMatchObject({
      status: 429,
      headers: { 'retry-after': '3600' },
      body: { message: 'Too many wrong tries. Try again in 60 minutes.' },
    });

    server.clock.advance(HOUR_MS);
    await expect(server.signIn(email)).resolves.toMatchObject({ email });
  });

  it('bound the guesses at one address from any number of clients', async () => {
    const server = await serverForTest({ demo: false });
    const replies = await times(60, (n) => enterCode(server, '000000', `192.0.2.${n}`));
    expect(countStatuses(replies)).toEqual({ 401: 50, 429: 10 });
  });

  it('bound the guesses of one client, which an IPv6 network is', async () => {
    const server = await serverForTest({ demo: false });
    const replies = await times(55, (n) =>
      enterCode(server, '000000', `2001:db8::${n}`, `u${n}@example.com`),
    );
    expect(countStatuses(replies)).toEqual({ 401: 50, 429: 5 });
  });

  it('bound the codes sent to one address, and those asked for by one client', async () => {
    const server = await serverForTest({ demo: false });
    const toOne = await times(22, (n) => askForCode(server, `192.0.2.${n}`));
    expect(countStatuses(toOne)).toEqual({ 204: 20, 429: 2 });
    const fromOne = await times(32, (n) => askForCode(server, undefined, `u${n}@example.com`));
    expect(countStatuses(fromOne)).toEqual({ 204: 30, 429: 2 });
  });

  it("do not let one stranger lock out an address's owner", async () => {
    const server = await serverForTest({ demo: false });
    for (let hour = 0; hour < 6; hour++) {
      server.clock.advance(HOUR_MS);
      await times(15, () => enterCode(server, '000000', '192.0.2.66'));
    }
    const sends = await times(25, () => askForCode(server, '192.0.2.66'));
    expect(countStatuses(sends)).toEqual({ 204: 8, 429: 17 });
    await expect(server.signIn(email)).resolves.toMatchObject({ email });
  });

  it('do not count sign-ins that succeed against the address', async () => {
    const server = await serverForTest({ demo: false });
    for (let round = 0; round < 12; round++) await server.signIn(email);
    expect((await askForCode(server)).status).toBe(204);
  });

  it("spare a demo's own machine the limit per client, but not other machines", async () => {
    const server = await serverForTest({ demo: true });
    const askForMany = (ip: string) =>
      times(32, (n) => askForCode(server, ip, `u${n}@example.com`));
    expect(countStatuses(await askForMany('127.0.0.1'))).toEqual({ 204: 32 });
    expect(countStatuses(await askForMany('192.0.2.1'))).toEqual({ 204: 30, 429: 2 });
  });
});

it('gives the same replies whether or not an account exists', async () => {
  const server = await serverForTest({ demo: false });
  await server.signIn(email);
  async function repliesFor(address: string, ip: string) {
    const body = { email: address, password: 'not the password at all' };
    const replies = [await askForCode(server, ip, address)];
    replies.push(await enterCode(server, otherThan(server.lastCode(address)), ip, address));
    for (let n = 0; n < 11; n++) {
      replies.push(await server.request('POST', '/auth/verify', { body, ip }));
    }
    return replies.map(({ status, body }) => ({ status, body }));
  }
  const known = await repliesFor(email, '192.0.2.1');
  expect(countStatuses(known)).toEqual({ 204: 1, 401: 11, 429: 1 });
  expect(await repliesFor('nobody@example.com', '192.0.2.2')).toEqual(known);
});

it('clears expired sessions, codes and counts, and nothing that is still live', async () => {
  const server = await serverForTest({ demo: false });
  await server.signIn();
  await askForCode(server);
  const before = await dumpTables(server.db);
  await deleteExpiredRows(server.db, server.clock.now());
  expect(await dumpTables(server.db)).toEqual(before);

  await deleteExpiredRows(server.db, server.clock.now() + 30 * DAY_MS);
  expect(await dumpTables(server.db)).toEqual({
    ...before,
    sessions: [],
    sign_in_codes: [],
    sign_in_counts: [],
  });
});
