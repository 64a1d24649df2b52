import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { countStatuses, otherThan, times, withToken } from '../support/api-user';
import { withBuiltCommand } from '../support/built-command';
import { startTcpRelay } from '../support/tcp-relay';
import { databaseForTest, POSTGRES_URL } from '../support/test-database';

const { serve } = withBuiltCommand();

it('two servers that start together on one empty database behave as one', async () => {
  const env = await databaseForTest();
  const servers = await times(2, () => serve(env));
  const either = (n: number) => servers[n % 2];
  const askForCode = (n: number, email: string) =>
    either(n).request('POST', '/auth/code', { body: { email } });
  const enterCode = (n: number, email: string, code: string) =>
    either(n).request('POST', '/auth/verify', { body: { email, code } });

  // A code from one works on either, once.
  await askForCode(0, 'ada@example.com');
  const code = await either(0).nextCode('ada@example.com');
  const signIns = await times(4, (n) => enterCode(n, 'ada@example.com', code));
  expect(countStatuses(signIns)).toEqual({ 200: 1, 401: 3 });
  const { token } = signIns.find(({ status }) => status === 200)!.body;
  const user = (n: number) => withToken(either(n).request, token);

  // Limits are shared.
  const sends = await times(12, (n) => askForCode(n, 'bob@example.com'));
  expect(countStatuses(sends)).toEqual({ 204: 8, 429: 4 });
  await askForCode(1, 'eve@example.com');
  const wrong = otherThan(await either(1).nextCode('eve@example.com'));
  const guesses = await times(16, (n) => enterCode(n, 'eve@example.com', wrong));
  expect(countStatuses(guesses)).toEqual({ 401: 10, 429: 6 });

  // A request repeated on both creates one row.
  const positionId = randomUUID();
  await times(8, (n) => user(n).addPosition({ id: positionId }));
  const request = { id: randomUUID(), positionId, kind: 'put' };
  const scans = await times(8, (n) => user(n).post('/scans', request));
  const { body: history } = await user(1).get(`/positions/${positionId}/scans`);
  expect(history).toHaveLength(1);
  expect(scans.map(({ body }) => body)).toEqual(Array(8).fill(history[0]));
  expect((await user(0).get('/positions')).body).toHaveLength(1);

  // A sign-out on one holds on the other at once.
  await user(0).post('/auth/sign-out');
  expect((await user(1).get('/positions')).status).toBe(401);
});

describe.runIf(POSTGRES_URL)('losing PostgreSQL (needs TEST_DATABASE_URL)', () => {
  async function serverBehindRelay() {
    const relay = await startTcpRelay((await databaseForTest()).DATABASE_URL!);
    const server = await serve({ DATABASE_URL: relay.url });
    const user = await server.signIn();
    const { id: positionId } = await user.addPosition();
    return { relay, server, user, scan: () => user.post('/scans', { positionId, kind: 'put' }) };
  }

  it('in the middle of writes gives 503s, and then recovery', async () => {
    const { relay, server, user, scan } = await serverBehindRelay();
    const writers = times(8, async () => {
      for (;;) {
        const reply = await scan();
        if (reply.status !== 201) return reply;
      }
    });
    await scan();
    relay.set('down');
    expect(countStatuses(await writers)).toEqual({ 503: 8 });
    expect((await user.get('/positions')).body.code).toBe('unavailable');
    expect((await server.request('GET', '/health')).status).toBe(503);

    relay.set('up');
    expect(countStatuses(await times(8, scan))).toEqual({ 201: 8 });
    expect(server.output.stderr).toContain('the database is unavailable');
  });

  it('to a network that drops packets gives 503s too, and then recovery', async () => {
    const { relay, scan } = await serverBehindRelay();
    await times(4, scan);
    relay.set('silent');
    expect(countStatuses(await times(15, scan))).toEqual({ 503: 15 });
    relay.set('up');
    await vi.waitFor(async () => expect((await scan()).status).toBe(201), 20_000);
  });
});
