import { setImmediate as nextTurn } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, it } from 'vitest';
import { DAY_MS } from '@/common/dates';
import type { PriceContext } from '@/server/plans/fetch-offers';
import { makePlan } from '@/server/plans/plan-report';
import { chainNamed, NOW, positionIn, put } from '../hedge/plan-chains';
import { smallChain, tradierForTest } from '../market/support';
import { planned } from '../support/plans';
import { serverForTest } from '../support/test-server';

async function userOnTradier() {
  const vendor = await tradierForTest({ listings: [smallChain('ABC', 6), smallChain('DEF', 6)] });
  const server = await serverForTest({ market: vendor.market });
  const user = await server.signIn();
  for (const symbol of ['ABC', 'DEF']) await user.addPosition({ symbol, shares: 200 });
  return { ...vendor, server, user };
}

it("asks the vendor only for the expiries that last, and each symbol's nearest", async () => {
  const { user, asked } = await userOnTradier();
  expect(await planned(user, { months: 1 })).toMatchObject({
    isCheapest: true,
    together: { totalCost: 456 },
  });
  const fetched = asked('options/chains').map(
    ({ symbol, expiration }) => `${symbol} ${expiration}`,
  );
  expect(fetched.sort()).toEqual(
    ['ABC', 'DEF'].flatMap((symbol) =>
      ['2027-01-15', '2027-02-12', '2027-02-19'].map((date) => `${symbol} ${date}`),
    ),
  );
});

it('is not the cheapest if the vendor leaves out one date that lasts', async () => {
  const { user, tradier } = await userOnTradier();
  tradier.list({
    ...smallChain('DEF', 6),
    expiriesAsOfMs: { '2027-02-12': Date.parse('2026-12-01') },
  });
  expect(await planned(user, { months: 1 })).toMatchObject({
    isCheapest: false,
    symbolsWithoutPrices: ['DEF'],
    together: { totalCost: 458 },
  });
});

it('leaves out a position whose stock has split since it was last seen', async () => {
  const { user, tradier, clock, server } = await userOnTradier();
  server.clock.set((clock.nowMs += DAY_MS));
  const closes = ['2027-01-05', '2027-01-06'].map((date, at) => ({ date, close: (99 + at) / 4 }));
  tradier.list({
    ...smallChain('DEF', 6, { price: 25, prevClose: 25, asOfMs: clock.nowMs }),
    closes,
  });
  expect(await planned(user, { months: 1 })).toMatchObject({
    value: 20_000,
    leftOut: [{ symbol: 'DEF', value: null, reason: 'check_shares' }],
    changedPositionIds: [],
  });
});

it('fetches a few symbols side by side, and holds on to no chain', async () => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  const fetched: WeakRef<object>[] = [];
  const most = { atOnce: 0, alive: 0 };
  let atOnce = 0;
  const market: PriceContext['market'] = {
    source: 'saved',
    getQuotes: async () => new Map(),
    async getChain(symbol) {
      most.atOnce = Math.max(most.atOnce, ++atOnce);
      await nextTurn();
      atOnce--;
      if (fetched.length === 999) {
        collectGarbage();
        most.alive = fetched.filter((expiry) => expiry.deref()).length;
      }
      const chain = chainNamed(symbol, 100, [put(85, 2)]);
      fetched.push(new WeakRef(chain.indexAt(NOW)!.expiries[0]));
      return chain;
    },
  };
  const positions = Array.from({ length: 1_000 }, (_, at) =>
    positionIn(`S${at}`, at, { shares: 100 }),
  );
  const plan = await makePlan(
    positions,
    { months: 6, thresholdPct: 20 },
    { market, now: () => NOW },
  );

  // A put lowers the loss from $10,000 to $1,700, so 36 positions can do without one.
  expect(plan.together.totalCost).toBe(964 * 200);
  expect(most.atOnce).toBe(4);
  expect(most.alive).toBeLessThan(20);
});
