import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/common/dates';
import { RECHECK_WAIT_MS } from '@/server/entitlements/current-entitlements';
import { startAppleStandIn } from '../support/stores/apple-stand-in';
import { startGoogleStandIn } from '../support/stores/google-stand-in';
import { ACTIVE_COLLARS, openShop, PERIOD_MS } from '../support/stores/shop';

const iso = (instantMs: number) => new Date(instantMs).toISOString();

describe.each([
  ['apple', startAppleStandIn],
  ['google', startGoogleStandIn],
] as const)('a subscription from %s', (storeName, startStandIn) => {
  async function withSale(fields = {}) {
    const shop = await openShop<Awaited<ReturnType<typeof startStandIn>>>(storeName, startStandIn);
    return {
      ...shop,
      clock: shop.server.clock,
      sale: shop.store.sell({ ...ACTIVE_COLLARS, ...fields }),
    };
  }

  async function subscribed(fields = {}) {
    const shop = await withSale(fields);
    expect((await shop.verify(shop.sale)).status).toBe(200);
    return shop;
  }

  function holdReplies({ control }: { control: { holdUntil?: Promise<void> } }) {
    let release!: () => void;
    control.holdUntil = new Promise((resolve) => (release = resolve));
    return release;
  }

  test('is recorded as the store describes it, and verifying it twice changes nothing', async () => {
    const { sale, verify, collarStatus, server } = await withSale();
    expect(await collarStatus()).toBe(403);
    const expected = [
      {
        product: 'collars',
        status: 'active',
        expiresAt: iso(sale.endsAtMs),
        willRenew: true,
        source: storeName,
        isTest: false,
      },
    ];
    expect((await verify(sale)).body).toEqual(expected);
    expect((await verify(sale)).body).toEqual(expected);
    expect(await server.db.selectFrom('entitlements').select('product').execute()).toHaveLength(1);
    expect(await collarStatus()).toBe(201);
  });

  test('goes from active through a renewal and grace to expired, and back when paid', async () => {
    const { sale, clock, entitlements, collarStatus } = await subscribed();

    clock.set(sale.endsAtMs);
    sale.endsAtMs += PERIOD_MS;
    expect(await collarStatus()).toBe(201);
    expect(await entitlements()).toMatchObject([
      { status: 'active', expiresAt: iso(sale.endsAtMs) },
    ]);

    clock.set(sale.endsAtMs);
    Object.assign(sale, { state: 'grace', endsAtMs: sale.endsAtMs + 3 * DAY_MS });
    expect(await collarStatus()).toBe(201);
    expect(await entitlements()).toMatchObject([
      { status: 'grace', expiresAt: iso(sale.endsAtMs) },
    ]);

    clock.set(sale.endsAtMs);
    sale.state = 'retrying';
    expect(await collarStatus()).toBe(403);
    expect(await entitlements()).toMatchObject([{ status: 'expired', willRenew: false }]);

    clock.advance(DAY_MS);
    Object.assign(sale, { state: 'active', endsAtMs: clock.now() + PERIOD_MS });
    expect(await collarStatus()).toBe(201);
  });

  test('runs to its last millisecond once cancelled, and its results stay readable', async () => {
    const { sale, clock, user, entitlements, collarStatus } = await subscribed({
      state: 'cancelled',
    });
    clock.set(sale.endsAtMs - 1);
    expect(await entitlements()).toMatchObject([{ status: 'active', willRenew: false }]);
    expect(await collarStatus()).toBe(201);
    clock.advance(1);
    expect(await collarStatus()).toBe(403);

    const [position] = (await user.get('/positions')).body;
    expect((await user.get(`/positions/${position.id}/scans`)).body).toMatchObject([
      { kind: 'collar' },
    ]);
  });

  test('is checked once a day, which is how a refund ends it', async () => {
    const { sale, store, clock, entitlements, collarStatus } = await subscribed();
    clock.advance(HOUR_MS);
    await entitlements();
    Object.assign(sale, { state: 'refunded', endsAtMs: clock.now() });
    store.control.requests.length = 0;

    clock.advance(HOUR_MS);
    expect(await collarStatus()).toBe(201);
    expect(store.control.requests).toEqual([]);

    clock.advance(23 * HOUR_MS);
    expect(await collarStatus()).toBe(403);
    expect(await entitlements()).toMatchObject([
      { status: 'expired', expiresAt: iso(sale.endsAtMs) },
    ]);
  });

  test('asks the store once for many requests, and no more 60 days after it ended', async () => {
    const { sale, store, server, user, clock, entitlements } = await subscribed();
    const lookUps = () => store.control.requests.filter((line) => line.startsWith('GET')).length;
    clock.advance(DAY_MS);
    await Promise.all(Array.from({ length: 8 }, () => entitlements()));
    expect(lookUps()).toBe(2);

    sale.state = 'expired';
    clock.set(sale.endsAtMs + 61 * DAY_MS);
    const later = await server.signIn(user.email);
    expect(await entitlements(later)).toMatchObject([{ status: 'expired' }]);
    clock.advance(2 * DAY_MS);
    await entitlements(later);
    expect(lookUps()).toBe(3);
  });

  test.each([
    ['an id that the store does not know', { id: '4242' }, {}],
    ['an id that is part of an address', { id: '../4242' }, {}],
    ['a purchase of the other product', { product: 'topnames' }, {}],
    ["another app's purchase", {}, { app: 'com.example.other' }],
  ])('refuses %s', async (_, sent, sold) => {
    const { sale, verify, entitlements } = await withSale(sold);
    expect(await verify({ ...sale, ...sent })).toMatchObject({
      status: 422,
      body: { code: 'purchase_not_valid' },
    });
    expect(await entitlements()).toEqual([]);
  });

  test('keeps access for three days while the store says "renewing" with a date that has passed', async () => {
    const { sale, clock, entitlements, collarStatus } = await subscribed();
    const limitMs = sale.endsAtMs + 3 * DAY_MS;
    for (const nowMs of [sale.endsAtMs, sale.endsAtMs + DAY_MS, limitMs - 1]) {
      clock.set(nowMs);
      expect(await entitlements()).toMatchObject([{ status: 'grace', expiresAt: iso(limitMs) }]);
      expect(await collarStatus()).toBe(201);
    }
    clock.set(limitMs);
    expect(await collarStatus()).toBe(403);
    clock.advance(HOUR_MS);
    expect(await entitlements()).toMatchObject([{ status: 'expired', willRenew: false }]);
  });

  describe('that is a test purchase', () => {
    test('is refused, and not recorded, unless its buyer is listed', async () => {
      const { sale, server, verify, changeSettings, collarStatus } = await withSale({
        isTest: true,
      });
      changeSettings({ TEST_PURCHASE_EMAILS: 'reviewer@example.com' });
      expect(await verify(sale)).toMatchObject({
        status: 422,
        body: { code: 'purchase_not_valid', message: expect.stringContaining('test purchase') },
      });
      expect(await collarStatus()).toBe(403);
      expect((await verify(sale, await server.signIn('reviewer@example.com'))).body).toMatchObject([
        { status: 'active', isTest: true },
      ]);
    });

    test('counts, once recorded, only while its holder is listed, and hides no paid one', async () => {
      const shop = await withSale({ isTest: true });
      const { sale, store, user, clock, verify, changeSettings, entitlements, collarStatus } = shop;
      const listed = { TEST_PURCHASE_EMAILS: `a@example.com; ${user.email.toUpperCase()},` };
      changeSettings(listed);
      await verify(sale);

      changeSettings();
      expect(await entitlements()).toEqual([]);
      expect(await collarStatus()).toBe(403);

      changeSettings(listed);
      clock.set(sale.endsAtMs);
      sale.endsAtMs += PERIOD_MS;
      expect(await entitlements()).toMatchObject([{ status: 'active', isTest: true }]);

      changeSettings();
      const paid = store.sell({ ...ACTIVE_COLLARS, endsAtMs: clock.now() + DAY_MS });
      expect((await verify(paid)).body).toMatchObject([{ status: 'active', isTest: false }]);
    });
  });

  describe('while a setting is wrong', () => {
    const appIdSetting = { apple: 'APPLE_BUNDLE_ID', google: 'GOOGLE_PACKAGE' }[storeName];

    test('goes on past its renewals, and the log names the setting', async () => {
      const { sale, clock, changeSettings, logged, entitlements, collarStatus } =
        await subscribed();
      changeSettings({ [appIdSetting]: 'com.example.typo' });
      for (const days of [1, 6, 4, 9]) {
        clock.advance(days * DAY_MS);
        expect(await collarStatus()).toBe(201);
      }
      expect(logged()).toMatch(RegExp(`^error: .*Check ${appIdSetting}`));
      expect(logged()).not.toContain(sale.id);

      changeSettings();
      sale.state = 'expired';
      clock.advance(5 * MINUTE_MS);
      expect(await entitlements()).toMatchObject([{ status: 'expired' }]);
    });

    test('is not refused for good when it is new', async () => {
      const { sale, changeSettings, logged, verify } = await withSale();
      changeSettings({ [appIdSetting]: 'com.example.typo' });
      expect((await verify(sale)).body.code).toBe('unavailable');
      expect(logged()).toContain(appIdSetting);
    });

    test('keeps its paid period if the store stops knowing it, and is dropped in the end', async () => {
      const { sale, store, server, user, clock, logged, entitlements } = await subscribed();
      sale.id = '4242';
      clock.advance(DAY_MS);
      expect(await entitlements()).toMatchObject([{ status: 'active', willRenew: true }]);
      expect(logged()).toContain(`Is ${appIdSetting} right?`);

      clock.set(sale.endsAtMs + 60 * DAY_MS);
      const later = await server.signIn(user.email);
      expect(await entitlements(later)).toMatchObject([{ status: 'expired' }]);
      store.control.requests.length = 0;
      clock.advance(2 * DAY_MS);
      await entitlements(later);
      expect(store.control.requests).toEqual([]);
    });
  });

  describe('belongs to one account', () => {
    test('when several claim it at once', async () => {
      const { sale, server, verify, entitlements } = await withSale();
      const rivals = [];
      for (let count = 0; count < 6; count++) rivals.push(await server.signIn());
      const replies = await Promise.all(rivals.map((rival) => verify(sale, rival)));
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
      expect((await Promise.all(rivals.map((rival) => entitlements(rival)))).flat()).toHaveLength(
        1,
      );
    });

    test('the one that the store names, even if another claims it first', async () => {
      const { sale, server, user, verify } = await withSale();
      sale.buyerId = user.id;
      const refusal = await verify(sale, await server.signIn());
      expect(refusal.body.code).toBe('purchase_owned_by_another_account');
      expect((await verify(sale)).status).toBe(200);
    });

    test('and moves when the store names a new buyer', async () => {
      const { sale, server, user, clock, verify, entitlements, collarStatus } = await subscribed();
      const next = await server.signIn();
      sale.buyerId = next.id;
      expect((await verify(sale, next)).status).toBe(200);
      expect(await collarStatus()).toBe(403);

      sale.buyerId = user.id;
      clock.advance(DAY_MS);
      expect(await entitlements(next)).toEqual([]);
      expect(await collarStatus()).toBe(201);
    });

    test('and can be restored to a new account once the first is deleted', async () => {
      const { sale, server, user, verify } = await subscribed();
      sale.buyerId = user.id;
      await user.delete('/account');
      const reply = await verify(sale, await server.signIn(user.email));
      expect(reply.body).toMatchObject([{ status: 'active' }]);
    });
  });

  describe('while the store is down', () => {
    test.each([
      [500, { errorCode: 5000000 }],
      [429, { errorCode: 4290000 }],
      [200, '<html>Maintenance</html>'],
    ])('cannot be verified, and no token is logged (HTTP %i)', async (status, body) => {
      const { sale, store, logged, verify, entitlements } = await withSale();
      store.control.failWith = [status, body];
      expect(await verify(sale)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
      expect(await entitlements()).toEqual([]);
      expect(logged()).toContain(`store "${storeName}"`);
      expect(logged()).not.toContain(sale.id);
    });

    test('lasts for the paid period, then three days more, and returns with the store', async () => {
      const { sale, store, clock, entitlements, collarStatus } = await subscribed();
      store.control.failWith = [503];
      for (let day = 1; day < 7; day++) {
        clock.advance(DAY_MS);
        expect(await entitlements()).toMatchObject([{ status: 'active' }]);
      }
      clock.set(sale.endsAtMs);
      const limitMs = clock.now() + 3 * DAY_MS;
      expect(await entitlements()).toMatchObject([{ status: 'grace', expiresAt: iso(limitMs) }]);
      clock.set(limitMs - 1);
      expect(await collarStatus()).toBe(201);
      clock.set(limitMs);
      expect(await collarStatus()).toBe(403);

      store.control.failWith = undefined;
      sale.endsAtMs += PERIOD_MS;
      clock.advance(5 * MINUTE_MS);
      expect(await entitlements()).toMatchObject([{ status: 'active' }]);
    });

    test('works for a subscriber who returns long after a renewal', async () => {
      const { sale, store, clock, collarStatus } = await subscribed();
      clock.set(sale.endsAtMs + 6 * DAY_MS);
      store.control.failWith = [503];
      expect(await collarStatus()).toBe(201);
    });

    test('ends on its date if it was cancelled', async () => {
      const { sale, store, clock, collarStatus } = await subscribed({ state: 'cancelled' });
      store.control.failWith = [503];
      clock.set(sale.endsAtMs);
      expect(await collarStatus()).toBe(403);
    });
  });

  test('does not keep a scan waiting for a slow store, and records the late answer', async () => {
    const { sale, store, clock, entitlements, collarStatus } = await subscribed();
    clock.set(sale.endsAtMs);
    sale.endsAtMs += PERIOD_MS;
    const release = holdReplies(store);
    store.control.requests.length = 0;
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const scanStatus = collarStatus();
    await vi.waitUntil(() => store.control.requests.length > 0, { timeout: 10_000 });
    vi.advanceTimersByTime(RECHECK_WAIT_MS).useRealTimers();
    expect(await scanStatus).toBe(201);
    expect(await entitlements()).toMatchObject([{ status: 'grace' }]);

    release();
    await vi.waitFor(
      async () => expect(await entitlements()).toMatchObject([{ status: 'active' }]),
      { timeout: 10_000 },
    );
  });
});
