import { expect, it, vi } from 'vitest';
import { HOUR_MS } from '@/common/dates';
import { describePrices } from '@/common/wording/prices';
import { SAMPLE_COMPANIES } from '@/server/market/sample/sample-companies';
import { scriptedMarket } from '../support/scripted-market';
import { dumpTables } from '../support/test-database';
import { serverForTest } from '../support/test-server';

const [FIRST, SECOND] = SAMPLE_COMPANIES.map(({ symbol }) => symbol);

async function holdingOnePosition() {
  const source = scriptedMarket();
  const server = await serverForTest({ market: source.market });
  const user = await server.signIn();
  const position = await user.addPosition({ symbol: FIRST });
  server.clock.advance(HOUR_MS);
  return { source, server, user, position };
}

it('loads the positions with one batch of quotes, each symbol once', async () => {
  const { source, user } = await holdingOnePosition();
  for (const symbol of [SECOND, FIRST, SECOND]) await user.addPosition({ symbol });
  source.calls.length = 0;

  const { body } = await user.get('/positions');
  expect(body.map(({ quote }) => quote.symbol).sort()).toEqual(
    [FIRST, FIRST, SECOND, SECOND].sort(),
  );
  expect(source.calls).toEqual([
    { method: 'getQuotes', args: [[FIRST, SECOND], { userId: user.id }] },
  ]);
});

it('falls back on the last quote seen, with its time', async () => {
  const { source, server, user, position } = await holdingOnePosition();
  const [{ quote }] = (await user.get('/positions')).body;
  expect(quote.asOf).not.toBe(position.quote.asOf);

  source.isDown = true;
  server.clock.advance(HOUR_MS);
  const stale = { ...quote, delayed: true, noLongerQuoted: false };
  expect((await user.get('/positions')).body[0].quote).toEqual(stale);
  expect((await user.get(`/quotes/${FIRST}`)).body).toEqual(stale);
});

it('never lets a quote stored from another kind of source stand in', async () => {
  const { source, server, user } = await holdingOnePosition();
  await server.db.updateTable('quotes').set({ source: 'saved' }).execute();
  source.isDown = true;
  expect((await user.get('/positions')).body).toMatchObject([{ quote: null }]);
  expect((await user.get(`/quotes/${FIRST}`)).status).toBe(503);

  source.isDown = false;
  vi.spyOn(server.services.market, 'getQuotes').mockResolvedValue(new Map());
  expect((await user.get('/positions')).body).toMatchObject([{ quote: null }]);
});

it('marks the last known price of a symbol that the source has dropped, until it is back', async () => {
  const { server, user, position } = await holdingOnePosition();
  await user.addPosition({ symbol: SECOND });
  const others = await server.services.market.getQuotes([SECOND]);
  vi.spyOn(server.services.market, 'getQuotes').mockResolvedValueOnce(others);

  const [dropped, kept] = (await user.get('/positions')).body;
  const { price, asOf } = position.quote;
  expect(dropped.quote).toMatchObject({ price, asOf, noLongerQuoted: true });
  expect(kept.quote.noLongerQuoted).toBe(false);
  expect(describePrices({ ...dropped.quote, source: 'market' })).toEqual({
    warning: 'No longer quoted',
    time: 'Last known price, as of Jan 6, 2027, 11:00 AM ET',
  });
  expect(describePrices(dropped.quote).warning).toBe('No longer quoted. Sample prices, not real');
  expect((await user.get('/positions')).body[0].quote.noLongerQuoted).toBe(false);
});

it('lists and edits a position with no quote when none can be had', async () => {
  const { source, server, user, position } = await holdingOnePosition();
  source.isDown = true;
  await server.db.deleteFrom('quotes').execute();
  const edit = await user.patch(`/positions/${position.id}`, { symbol: FIRST, shares: 500 });
  expect(edit.status).toBe(200);
  expect((await user.get('/positions')).body).toMatchObject([{ shares: 500, quote: null }]);
});

it('does not wait for a hung source, and stores its late answer', async () => {
  const { source, server, user, position } = await holdingOnePosition();
  const release = source.hold();
  source.calls.length = 0;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const reply = user.get('/positions');
  await vi.waitUntil(() => source.calls.length > 0, { timeout: 10_000, interval: 1 });
  vi.advanceTimersByTime(2_000).useRealTimers();
  const { asOf, noLongerQuoted } = (await reply).body[0].quote;
  expect([asOf, noLongerQuoted]).toEqual([position.quote.asOf, false]);

  release();
  await vi.waitFor(async () => {
    const [stored] = (await dumpTables(server.db)).quotes;
    expect(stored.as_of).toBeGreaterThan(Date.parse(position.quote.asOf));
  }, 10_000);
});

it('does not call a symbol unknown when the source is down', async () => {
  const { source, user } = await holdingOnePosition();
  source.isDown = true;
  const unavailable = { status: 503, body: { message: 'Prices are unavailable.' } };
  expect(await user.get(`/quotes/${SECOND}`)).toMatchObject(unavailable);
  expect(await user.post('/positions', { symbol: SECOND, shares: 100 })).toMatchObject(unavailable);
  await expect(user.addPosition({ symbol: FIRST })).resolves.toMatchObject({ symbol: FIRST });
});
