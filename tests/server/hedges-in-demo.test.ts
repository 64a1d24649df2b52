import { expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@/common/dates';
import { expectStatus } from '../support/api-user';
import { call, put } from '../support/moving-stock';
import { serverForTest } from '../support/test-server';

const JUN = '2027-06-17';

it.each(['2027-01-06T16:00:00Z', '2027-01-09T03:00:00Z'])(
  'shows a newcomer every state within minutes of %s',
  async (start) => {
    const server = await serverForTest({ nowMs: Date.parse(start) });
    const user = await server.signIn();
    const journeys = [
      ['protected', 'XYZ', [put(85, JUN)]],
      ['partial', 'XYZ', [put(85, JUN, 1)]],
      ['below_floor', 'XYZ', [put(110, JUN)]],
      ['above_ceiling', 'XYZ', [put(85, JUN), call(95, JUN)]],
      ['no_put', 'XYZ', [call(120, JUN)]],
      ['uncovered_call', 'XYZ', [call(120, JUN, 3)]],
      ['ending', 'XYZ', [put(85, '2027-01-12')]],
      ['ended', 'XYZ', [put(50, '2026-12-18')]],
      ['exercised', 'XYZ', [put(150, '2026-12-18')]],
      ['split', 'HALVES', [put(200, JUN)]],
      ['slipped', 'CLIMBS', [put(80, JUN)]],
    ] as const;
    for (const [, symbol, legs] of journeys) {
      const { id } = await user.addPosition({ symbol, shares: 200 });
      expectStatus(
        await user.post(`/positions/${id}/hedges`, { legs, openedOn: '2026-11-02' }),
        201,
      );
      server.clock.advance(1);
    }
    server.clock.advance(5 * MINUTE_MS);
    const { body } = await user.get('/positions');
    expect(
      body.map(({ shareCheck, protection }) => shareCheck?.reason ?? protection.state),
    ).toEqual(journeys.map(([state]) => state));
  },
);

it('raises no check on a sample company that did not split, however long its holder is away', async () => {
  const server = await serverForTest();
  const user = await server.signIn();
  for (const symbol of ['ROCKET', 'SOARED', 'POTION', 'CLIMBS']) await user.addPosition({ symbol });
  for (const wait of [19 * MINUTE_MS, MINUTE_MS, 100 * DAY_MS + 7 * MINUTE_MS]) {
    server.clock.advance(wait);
    const { body } = await (await server.signIn(user.email)).get('/positions');
    expect(body.map(({ shareCheck }) => shareCheck)).toEqual([null, null, null, null]);
  }
});
