import { expect, test } from 'vitest';
import { MINUTE_MS } from '@/common/dates';
import { serverForTest } from '../support/test-server';
import { OPEN_NOW, smallChain, tradierForTest } from './support';

async function investorOnTradier() {
  const source = await tradierForTest({
    listings: [smallChain('ABC'), smallChain('BRK.B'), { ...smallChain('VIX'), type: 'index' }],
    timeoutMs: 1500,
  });
  const server = await serverForTest({ market: source.market, nowMs: OPEN_NOW });
  const user = await server.signIn();
  const position = await user.addPosition({ symbol: 'ABC', shares: 250 });
  await user.addPosition({ symbol: 'brk-b', shares: 100 });
  const scan = async () =>
    (await user.post('/scans', { positionId: position.id, kind: 'put' })).body;
  function later(ms: number) {
    source.clock.nowMs += ms;
    server.clock.advance(ms);
    source.tradier.requests.length = 0;
  }
  return { ...source, server, user, scan, later };
}

test('a scan is of the market, and an index cannot be a position', async () => {
  const { user, scan } = await investorOnTradier();
  expect(await scan()).toMatchObject({ status: 'found', source: 'market', totalCost: 220 });
  expect(await user.post('/positions', { symbol: 'VIX', shares: 100 })).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('VIX is an index') },
  });
});

test('Positions takes one batch, and keeps its last quotes when the source is down', async () => {
  const { user, tradier, later } = await investorOnTradier();
  later(2 * MINUTE_MS);
  await user.get('/positions');
  expect(tradier.requests).toHaveLength(1);

  later(20 * MINUTE_MS);
  tradier.fail({}, 'hang');
  const stored = { quote: { price: 100, asOf: '2027-01-06T16:00:00.000Z', delayed: true } };
  expect((await user.get('/positions')).body).toMatchObject([stored, stored]);
});

test('a failing source ends a scan with its error, while the server keeps answering', async () => {
  const { server, tradier, scan } = await investorOnTradier();
  tradier.fail({}, 'hang', 1);
  const [hung, health] = await Promise.all([scan(), server.request('GET', '/health')]);
  expect(hung).toMatchObject({ status: 'error', errorCode: 'timeout' });
  expect(health.status).toBe(200);

  tradier.fail({}, { status: 401, body: 'Invalid Access Token' }, 1);
  expect(await scan()).toMatchObject({ status: 'error', errorCode: 'unavailable' });
  expect(await scan()).toMatchObject({ status: 'found' });
});
