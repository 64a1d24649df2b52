import { describe, expect, test } from 'vitest';
import { DAY_MS, daysBetween, newYorkDate } from '@/common/dates';
import { isTradingDay } from '@/common/market-calendar';
import { SAMPLE_COMPANIES } from '@/server/market/sample/sample-companies';
import { sampleMarket } from '@/server/market/sample/sample-market';
import { OPEN_NOW, scanOf } from './support';

const COLLAR = { kind: 'collar', capPct: 10 };

// Steps of 19 days meet every weekday, and every stage of the monthly expiry cycle.
const instants = Array.from({ length: 20 }, (_, step) => OPEN_NOW + step * 19 * DAY_MS);

describe.each(instants.map((nowMs) => [newYorkDate(nowMs), nowMs] as const))(
  'on %s',
  (today, nowMs) => {
    const market = sampleMarket(() => nowMs);
    const scan = async (symbol: string, request = {}) =>
      scanOf(await market.getChain(symbol), request, nowMs);

    test('the ordinary companies have a hedge, also about six months out', async () => {
      for (const { symbol } of SAMPLE_COMPANIES.slice(0, 10)) {
        expect(await scan(symbol), symbol).toMatchObject({ status: 'found' });
        expect(await scan(symbol, { months: 6 }), symbol).toMatchObject({ status: 'found' });
      }
    });

    test('each of the others shows its state', async () => {
      expect((await scan('XYZ', COLLAR)).totalCost).toBeLessThan(0);
      expect((await scan('SLEEPY', COLLAR)).totalCost).toBeGreaterThan(0);
      expect((await scan('PEANUT')).status).toBe('found');
      expect((await scan('STEADY', COLLAR)).noneReason).toBe('no_call_to_sell');
      expect((await scan('UNSEEN')).noneReason).toBe('no_prices');
      expect(await scan('SOARED')).toMatchObject({
        noneReason: 'none_qualifies',
        suggestedThresholdPct: expect.any(Number),
      });
      expect(await scan('POTION')).toMatchObject({
        noneReason: 'costs_more_than_it_protects',
        suggestedThresholdPct: expect.any(Number),
      });
    });

    test('expiries are trading days from today on, and prices are on a tick', async () => {
      const { contracts } = await market.getChain('XYZ');
      const expiries = [...new Set(contracts.map((row) => row.expiry))];
      expect(expiries.filter((expiry) => expiry < today || !isTradingDay(expiry))).toEqual([]);
      expect(daysBetween(today, expiries.at(-1)!)).toBeGreaterThan(700);
      const offTick = (price: number) => Math.round(price * 10_000) % (price < 3 ? 100 : 500) !== 0;
      expect(
        contracts.filter(({ bid, ask }) => bid! >= ask! || [bid!, ask!].some(offTick)),
      ).toEqual([]);
    });
  },
);

test('prices are of the last close while the market is closed', async () => {
  const market = sampleMarket(() => Date.parse('2027-01-09T17:00:00Z'));
  expect(await market.getQuote('XYZ')).toMatchObject({
    price: 100,
    asOfMs: Date.parse('2027-01-08T21:00:00Z'),
  });
});
