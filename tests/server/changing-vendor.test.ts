import { expect, test } from 'vitest';
import { DAY_MS } from '@/common/dates';
import type { MarketData } from '@/server/market/market-data';
import { alpacaForTest, OPEN_NOW, smallChain, tradierForTest } from '../market/support';
import { serverForTest } from '../support/test-server';

const closes = [
  { date: '2027-01-05', close: 99 },
  { date: '2027-01-06', close: 100 },
];
const listing = (name: string, quote = {}) => ({
  ...smallChain('SLB', 3, { name, ...quote }),
  closes,
});

/** A position added on Tradier, on a server that a day later runs on Alpaca. */
async function switchedToAlpaca(price = 100) {
  const tradier = await tradierForTest({ listings: [listing('Schlumberger Ltd')] });
  const nowMs = OPEN_NOW + DAY_MS;
  const listings = [listing('SLB N.V.', { price, prevClose: 100, asOfMs: nowMs })];
  const alpaca = await alpacaForTest({ listings, nowMs });
  const market: MarketData = { ...tradier.market };
  const server = await serverForTest({ market, nowMs: OPEN_NOW });
  const user = await server.signIn();
  const { id } = await user.addPosition({ symbol: 'SLB', shares: 250 });
  Object.assign(market, alpaca.market);
  server.clock.set(nowMs);
  const position = async () => (await user.get('/positions')).body[0];
  const scan = async () => (await user.post('/scans', { positionId: id, kind: 'put' })).body;
  return { alpaca, user, position, scan };
}

test.each([100, 88])("another vendor's name, at $%i, is no renaming or split", async (price) => {
  const { position, scan } = await switchedToAlpaca(price);
  expect(await scan()).toMatchObject({ status: 'found' });
  expect(await position()).toMatchObject({ quote: { name: 'SLB N.V.' }, shareCheck: null });
});

test("nor is the old vendor's stored name, while the new vendor is down", async () => {
  const { alpaca, user, position } = await switchedToAlpaca();
  alpaca.data.fail({}, { status: 401, body: '' });
  await user.addPosition({ symbol: 'SLB', shares: 100 });
  expect(await position()).toMatchObject({ quote: { price: 100, name: null } });
  alpaca.data.recover();
  expect((await user.get('/positions')).body).toMatchObject([
    { shareCheck: null },
    { shareCheck: null },
  ]);
});

test('a renaming at the new vendor is still noticed', async () => {
  const { alpaca, position, scan } = await switchedToAlpaca();
  await scan();
  alpaca.clock.nowMs += DAY_MS;
  alpaca.list(listing('Zenith Mining Corp', { asOfMs: alpaca.clock.nowMs }));
  // Yesterday's names serve until today's have come.
  await expect
    .poll(
      async () => {
        alpaca.clock.nowMs += 60_000;
        return (await position()).shareCheck;
      },
      { timeout: 20_000, interval: 5 },
    )
    .toMatchObject({ reason: 'renamed', formerName: 'SLB N.V.' });
});
