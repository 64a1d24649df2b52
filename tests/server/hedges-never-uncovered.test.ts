import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, newYorkDate } from '@/common/dates';
import { tradingDayFrom } from '@/common/market-calendar';
import { expectStatus } from '../support/api-user';
import { movingStock, purchaseOf } from '../support/moving-stock';
import { serverForTest } from '../support/test-server';

const anyStep = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      scan: fc.constantFrom('collar', 'collar', 'put'),
      months: fc.constantFrom(1, 3),
    }),
  },
  { weight: 3, arbitrary: fc.record({ order: fc.constantFrom(0, 0, 1, 2) }) },
  {
    weight: 2,
    arbitrary: fc.record({
      days: fc.constantFrom(1, 9, 45),
      move: fc.constantFrom(0.7, 1, 1.05, 1.3),
    }),
  },
  { weight: 1, arbitrary: fc.record({ split: fc.constantFrom(2, 3, 1.5, 0.5) }) },
) as fc.Arbitrary<any>;

it('leaves no call uncovered at the broker, through any orders, expiries and splits', async () => {
  const stock = movingStock();
  const server = await serverForTest({ market: stock.market });
  const seen = { callsSold: 0, callsBoughtBack: 0, assigned: 0, splitsUnderCalls: 0 };

  async function live(shares: number, steps: any[]) {
    // A day on, as the sign-in limits count by the hour.
    server.clock.set(`${tradingDayFrom(addDays(newYorkDate(server.clock.now()), 1), 1)}T16:00:00Z`);
    const closes = new Map<string, number>();
    Object.assign(stock, { price: 100, prevClose: 100, closeOn: (date) => closes.get(date) });
    let today = newYorkDate(server.clock.now());
    closes.set(tradingDayFrom(addDays(today, -1), -1), 100);
    let user = await server.signIn();
    const { id } = await user.addPosition({ shares });
    const scans: string[] = [];
    // The broker's own books, which the app sees only through the user's answers.
    let held: { type: string; strike: number; expiry: string; contracts: number; size: number }[] =
      [];
    const sharesUnderCalls = () =>
      held.reduce((sum, leg) => sum + (leg.type === 'call' ? leg.contracts * leg.size : 0), 0);
    const expectCovered = () => expect(sharesUnderCalls()).toBeLessThanOrEqual(shares);

    async function pass(days: number) {
      const until = tradingDayFrom(addDays(today, days), 1);
      for (; today < until; today = addDays(today, 1)) closes.set(today, stock.price);
      for (const { type, strike, expiry, contracts, size } of held) {
        const value = (stock.price * size) / 100 - strike;
        if (expiry >= today || (type === 'call' ? value <= 0 : value >= 0)) continue;
        shares -= contracts * size;
        seen.assigned++;
      }
      held = held.filter(({ expiry }) => expiry >= today);
      stock.prevClose = stock.price;
      server.clock.set(`${today}T16:00:00Z`);
      user = await server.signIn(user.email);
    }

    function split(ratio: number) {
      stock.price = stock.prevClose = stock.price / ratio;
      for (const [date, close] of closes) closes.set(date, close / ratio);
      shares = Math.floor(shares * ratio);
      seen.splitsUnderCalls += Number(sharesUnderCalls() > 0);
      held = held.map((leg) =>
        Number.isInteger(ratio) && leg.size === 100
          ? {
              ...leg,
              contracts: leg.contracts * ratio,
              strike: Math.round((leg.strike * 100) / ratio) / 100,
            }
          : { ...leg, size: Math.floor(leg.size * ratio) },
      );
    }

    async function openApp() {
      for (;;) {
        const [position] = expectStatus(await user.get('/positions'), 200);
        if (!position.shareCheck) return position;
        expectStatus(await user.post(`/positions/${id}/share-check`, { shares }), 200);
      }
    }

    async function order(scanId: string) {
      const position = await openApp();
      const scan = expectStatus(await user.get(`/scans/${scanId}`), 200);
      const isCurrent = scan.shares === position.shares && scan.createdAt >= today;
      const isOffered =
        isCurrent &&
        !scan.beforeSplit &&
        !scan.isSuperseded &&
        !(scan.trades && scan.netCost === null);
      if (!isOffered) return;
      for (const { action = 'open', type, strike, expiry, contracts } of scan.trades ?? scan.legs) {
        const isClosing = action.endsWith('close');
        let leg = held.find(
          (it) =>
            it.type === type && it.strike === strike && it.expiry === expiry && it.size === 100,
        );
        if (!leg) held.push((leg = { type, strike, expiry, contracts: 0, size: 100 }));
        leg.contracts += isClosing ? -contracts : contracts;
        expect(leg.contracts).toBeGreaterThanOrEqual(0);
        if (type === 'call') seen[isClosing ? 'callsBoughtBack' : 'callsSold']++;
        expectCovered();
      }
      expectStatus(await user.post(`/positions/${id}/hedges`, purchaseOf(scan)), 201);
      expect((await openApp()).protection.state).not.toBe('uncovered_call');
    }

    for (const step of steps) {
      if (step.scan) {
        await user.post('/entitlements/verify', {
          store: 'local',
          product: 'collars',
          transactionId: `${id}-${today}`,
        });
        const reply = await user.post('/scans', {
          positionId: id,
          kind: step.scan,
          months: step.months,
        });
        if (reply.body.status === 'found') scans.unshift(reply.body.id);
        else await openApp();
      } else if (step.days) {
        await pass(step.days);
        stock.price *= step.move;
      } else if (step.split) {
        await pass(1);
        split(step.split);
      } else if (scans[step.order]) await order(scans[step.order]);
      if (shares < 100) return;
      expectCovered();
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 200, max: 1500 }),
      fc.array(anyStep, { minLength: 16, maxLength: 24 }),
      live,
    ),
    {
      seed: Number(process.env.PROPERTY_SEED ?? 15),
      numRuns: Number(process.env.PROPERTY_RUNS ?? 25),
      endOnFailure: true,
    },
  );
  for (const [what, count] of Object.entries(seen)) expect(count, what).toBeGreaterThan(0);
}, 120_000);
