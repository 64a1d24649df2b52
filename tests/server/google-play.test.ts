import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/common/dates';
import { failure, startGoogleStandIn } from '../support/stores/google-stand-in';
import { ACTIVE_COLLARS, openShop } from '../support/stores/shop';

const openGooglePlay = () => openShop('google', startGoogleStandIn);

test('a purchase is acknowledged once, and only for its owner', async () => {
  const { store, server, user, verify } = await openGooglePlay();
  const sale = store.sell({ ...ACTIVE_COLLARS, buyerId: user.id });
  await verify(sale, await server.signIn());
  expect(sale.isAcknowledged).toBeUndefined();

  await verify(sale);
  await verify(sale);
  expect(sale.isAcknowledged).toBe(true);
  expect(store.control.requests.filter((line) => line.endsWith(':acknowledge'))).toHaveLength(1);
});

test('a failed acknowledgement costs the buyer nothing, and is sent again', async () => {
  const { store, server, verify, entitlements } = await openGooglePlay();
  const sale = store.sell(ACTIVE_COLLARS);
  store.faults.refusesAcknowledgement = true;
  expect((await verify(sale)).body).toMatchObject([{ status: 'active' }]);

  store.faults.refusesAcknowledgement = false;
  server.clock.advance(5 * MINUTE_MS);
  await entitlements();
  expect(sale.isAcknowledged).toBe(true);
});

test('a payment that is pending unlocks nothing until it is made', async () => {
  const { store, verify, entitlements } = await openGooglePlay();
  const sale = store.sell({ ...ACTIVE_COLLARS, state: 'pending' });
  expect(await verify(sale)).toMatchObject({
    status: 503,
    body: { message: 'Google Play is still waiting for the payment.' },
  });
  expect(await entitlements()).toEqual([]);
  expect(sale.isAcknowledged).toBeUndefined();

  sale.state = 'active';
  expect((await verify(sale)).body).toMatchObject([{ status: 'active' }]);
});

test('a purchase ends the one that it replaces, also in another account', async () => {
  const { store, server, verify, collarStatus } = await openGooglePlay();
  const old = store.sell(ACTIVE_COLLARS);
  await verify(old);
  await verify(store.sell({ ...ACTIVE_COLLARS, replaces: old.id }), await server.signIn());
  expect(await collarStatus()).toBe(403);
  server.clock.advance(DAY_MS);
  expect(await collarStatus()).toBe(403);
  await verify(old);
  expect(await collarStatus()).toBe(403);
});

test('an access token is reused until it runs out or is refused', async () => {
  const { store, server, verify } = await openGooglePlay();
  const sale = store.sell(ACTIVE_COLLARS);
  const tokensIssued = () => store.control.requests.filter((line) => line === 'POST /token').length;
  await verify(sale);
  await verify(sale);
  expect(tokensIssued()).toBe(1);

  server.clock.advance(HOUR_MS);
  expect((await verify(sale)).status).toBe(200);
  store.revokeAccessTokens();
  expect((await verify(sale)).status).toBe(503);
  expect((await verify(sale)).status).toBe(200);
  expect(tokensIssued()).toBe(3);
});

test.each([
  ["another app's package name", failure(400, 'purchaseTokenDoesNotMatchPackageName'), 'error'],
  ['a key without permission', failure(401, 'permissionDenied'), 'error'],
  ['an address that is not the API', [404, '<html>Not Found</html>'], 'error'],
  ['a spent quota', failure(403, 'quotaExceeded'), 'warn'],
])('%s ends no subscription, and is logged', async (_, answer, level) => {
  const { store, server, logged, verify, collarStatus } = await openGooglePlay();
  const sale = store.sell({ ...ACTIVE_COLLARS, endsAtMs: server.clock.now() + MINUTE_MS });
  await verify(sale);
  store.control.failWith = answer as never;
  server.clock.set(sale.endsAtMs);
  expect(await collarStatus()).toBe(201);
  expect(logged()).toMatch(RegExp(`^${level}: .*Google Play answered`));
});

test('a token that is gone ends a long plan that was refunded unseen', async () => {
  const { store, server, user, verify, entitlements } = await openGooglePlay();
  const sale = store.sell({ ...ACTIVE_COLLARS, endsAtMs: server.clock.now() + 365 * DAY_MS });
  await verify(sale);
  Object.assign(sale, { state: 'refunded', endsAtMs: server.clock.now() });
  server.clock.advance(61 * DAY_MS);
  expect(await entitlements(await server.signIn(user.email))).toMatchObject([
    { status: 'expired' },
  ]);
});
