import { expect, test } from 'vitest';
import { DAY_MS } from '@/common/dates';
import { makeSigningChain } from '../support/stores/apple-certificates';
import { startAppleStandIn } from '../support/stores/apple-stand-in';
import { ACTIVE_COLLARS, openShop } from '../support/stores/shop';

const openAppStore = (chain = makeSigningChain()) =>
  openShop('apple', (now) => startAppleStandIn(now, chain));

test("a renewal's new id is the same purchase, so no other account can claim it", async () => {
  const { store, server, verify } = await openAppStore();
  const sale = store.sell({ ...ACTIVE_COLLARS, renewalIds: ['77'] });
  await verify(sale);
  expect((await verify({ ...sale, id: '77' }, await server.signIn())).status).toBe(409);
  expect((await verify({ ...sale, id: '77' })).status).toBe(200);
});

test("the product is picked out of all of a customer's subscriptions", async () => {
  const { store, verify } = await openAppStore();
  const customer = 'pat';
  const lapsed = store.sell({ ...ACTIVE_COLLARS, customer, product: 'topnames', state: 'expired' });
  await verify(store.sell({ ...ACTIVE_COLLARS, customer }));
  expect((await verify(lapsed)).body).toMatchObject([
    { product: 'collars', status: 'active' },
    { product: 'topnames', status: 'expired' },
  ]);
});

test("a reviewer's purchase works while production refuses an unreleased app", async () => {
  const { store, user, verify, changeSettings } = await openAppStore();
  changeSettings({ TEST_PURCHASE_EMAILS: user.email });
  store.app.isReleased = false;
  const reply = await verify(store.sell({ ...ACTIVE_COLLARS, isTest: true }));
  expect(reply.body).toMatchObject([{ status: 'active', isTest: true }]);
});

test('a sandbox purchase and a paid one can share an id', async () => {
  const { store, server, verify, entitlements, changeSettings } = await openAppStore();
  const tester = await server.signIn();
  changeSettings({ TEST_PURCHASE_EMAILS: tester.email });
  const { id } = store.sell({ ...ACTIVE_COLLARS, isTest: true });
  await verify({ id, product: 'collars' }, tester);
  await verify(store.sell({ ...ACTIVE_COLLARS, id }));

  server.clock.advance(DAY_MS);
  expect(await entitlements(tester)).toMatchObject([{ status: 'active', isTest: true }]);
  expect(await entitlements()).toMatchObject([{ status: 'active', isTest: false }]);
});

test('a key that Apple stops accepting does not end a paid subscription', async () => {
  const { store, server, verify, collarStatus } = await openAppStore();
  await verify(store.sell(ACTIVE_COLLARS));
  store.control.failWith = [401, 'Unauthenticated'];
  server.clock.advance(DAY_MS);
  expect(await collarStatus()).toBe(201);
  expect(store.sandboxControl.requests).toEqual([]);
  expect(server.logs.join()).toContain('HTTP 401');
});

test.each([4040002, 4040004, 4040006])('error %i means "try again"', async (errorCode) => {
  const { store, logged, verify } = await openAppStore();
  const sale = store.sell(ACTIVE_COLLARS);
  store.control.failWith = [404, { errorCode }];
  expect((await verify(sale)).body.code).toBe('unavailable');
  expect(logged()).toMatch(RegExp(`^warn: .*${errorCode}\\)\\.$`));

  store.control.failWith = undefined;
  expect((await verify(sale)).body).toMatchObject([{ status: 'active' }]);
});

type Chain = ReturnType<typeof makeSigningChain>;

const FORGERIES: Record<string, (apples: Chain, own: Chain) => Chain> = {
  'another root': (_, own) => own,
  "another key under Apple's certificates": (apples, own) => ({ ...own, x5c: apples.x5c }),
  "a leaf that Apple's intermediate did not sign": (apples, own) => ({
    ...own,
    x5c: [own.x5c[0]!, ...apples.x5c.slice(1)],
  }),
  "an intermediate that Apple's root did not sign": (apples, own) => ({
    ...own,
    x5c: [...own.x5c.slice(0, 2), apples.x5c[2]!],
  }),
  'too short a chain': (apples) => ({ ...apples, x5c: apples.x5c.slice(0, 2) }),
};

test.each(Object.keys(FORGERIES))('a reply signed with %s unlocks nothing', async (forgery) => {
  const { store, verify, entitlements } = await openAppStore();
  store.app.signer = FORGERIES[forgery]!(store.app.signer, makeSigningChain());
  expect((await verify(store.sell(ACTIVE_COLLARS))).status).toBe(503);
  expect(await entitlements()).toEqual([]);
});

test.each(['unmarked leaf', 'unmarked intermediate', 'not a CA', 'expired leaf'] as const)(
  'a chain from the right root unlocks nothing if it has a flaw: %s',
  async (flaw) => {
    const { store, server, verify } = await openAppStore(makeSigningChain(flaw));
    expect((await verify(store.sell(ACTIVE_COLLARS))).status).toBe(503);
    expect(server.logs.join()).toContain("Apple's certificates");
  },
);
