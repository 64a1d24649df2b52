import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import type { ScanReport } from '@/common/api/scans';
import { describePrices } from '@/common/wording/prices';
import { describeCap } from '@/common/wording/scan/around-scan';
import { describeScan } from '@/common/wording/scan/describe-scan';
import type { FoundWording, NoneWording } from '@/common/wording/scan/scan-wording';
import { summarizeScan } from '@/common/wording/scan/summarize-scan';
import { indexedChain } from '@/server/market/indexed-chain';
import { readChainFile } from '@/server/market/saved/chain-file';
import { reportScan, termsOf } from '@/server/scans/scan-report';
import { hasReferenceData, referencePath, withReferenceData } from '../support/reference-data';

const madeUp = (name: string) => `tests/fixtures/chains/${name}.json`;
const real = (symbol: string) => referencePath('chains', `${symbol}-2026-07-14.json`);

/** 250 shares at 20% unless told otherwise. */
async function scanOf(file: string, request: any = {}) {
  const chain = indexedChain(await readChainFile(file), { isReplay: true });
  const position = { symbol: chain.quote.symbol, shares: 250, thresholdPct: 20, ...request };
  const terms = termsOf(position, { kind: request.capPct ? 'collar' : 'put', ...request });
  return reportScan(chain, terms, 'saved', chain.quote.asOfMs);
}

/** As it reads at `time`, or at the moment that it was made. */
const read = <Wording = FoundWording>(scan: ScanReport, time = scan.createdAt) =>
  describeScan(scan, Date.parse(time)) as Wording;

const cautionsIn = (wording: FoundWording) => wording.cautions.map(({ text }) => text);
const factsIn = ({ facts }: FoundWording) => facts.map(({ label, value }) => `${label}: ${value}`);

describe('a put', () => {
  test('an ordinary result has no notes', async () => {
    const wording = read(await scanOf(madeUp('one-put-qualifies'), { shares: 100 }));
    expect(wording).toMatchObject({ alert: null, cautions: [], endDates: null, alternative: null });
    expect(wording.cover).toEqual({
      protectedFraction: 1,
      protectedLabel: 'All 100 shares protected',
      unprotectedLabel: null,
    });
  });

  test('one share and one contract are singular', async () => {
    const wording = read(await scanOf(madeUp('one-put-qualifies'), { shares: 101 }));
    expect(wording.orders[0]!.instruction).toMatch(/^Buy 1 contract of/);
    expect(cautionsIn(wording)[0]).toMatch(/^1 share, worth \$100, is not protected\./);
  });

  test('it lasts until the close on its last day, an early one too', async () => {
    const scan = { ...(await scanOf(madeUp('one-put-qualifies'))), isReplay: false };
    expect(factsIn(read(scan, '2027-03-19T19:59:00Z'))).toContain('Protection ends: today');
    expect(read(scan, '2027-03-19T20:00:00Z').alert).toContain('This put expired on Mar 19, 2027');

    const halfDay = { ...scan, legs: [{ ...scan.legs[0], expiry: '2027-11-26' }] };
    const isExpiredAt = (time: string) => summarizeScan(halfDay, Date.parse(time)).isExpired;
    expect(['2027-11-26T17:59:00Z', '2027-11-26T18:00:00Z'].map(isExpiredAt)).toEqual([
      false,
      true,
    ]);
  });

  test('it offers no order once a second session has opened', async () => {
    const scan = { ...(await scanOf(madeUp('one-put-qualifies'))), isReplay: false };
    expect(read(scan, '2027-01-07T14:29:00Z').brokerOrder).toMatch(/^Buy to open 2 XYZ/);
    expect(read(scan, '2027-01-07T14:30:00Z')).toMatchObject({
      alert: 'These prices, from Jan 5, 2027, are too old to trade on.',
      brokerOrder: null,
    });
  });

  test('an old replay reads wholly as on its own day, says so and offers no order', async () => {
    const scan = await scanOf(madeUp('chosen-expiry'));
    const yearsOn = '2031-01-01T00:00:00Z';
    expect(read(scan, yearsOn)).toEqual({
      ...read(scan),
      alert: expect.stringMatching(/^This is a replay of Jan 5, 2027\./),
      brokerOrder: null,
    });
    expect(summarizeScan(scan, Date.parse(yearsOn)).isExpired).toBe(false);
  });

  test('it names the dates that had no prices, where they could have won', async () => {
    const expiriesWithoutPrices = ['2027-01-15', '2027-02-19'];
    const alertOf = async (request: object) =>
      read({ ...(await scanOf(madeUp('chosen-expiry'), request)), expiriesWithoutPrices }).alert;
    expect(await alertOf({})).toContain('no current prices for Jan 15, 2027 and Feb 19, 2027,');
    expect(await alertOf({ months: 1 })).toContain('no current prices for Feb 19, 2027,');
    expect(await alertOf({ expiry: '2027-03-19' })).toBeNull();
  });

  test('a thin market advises a limit order', async () => {
    const scan = await scanOf(madeUp('one-put-qualifies'), { shares: 200 });
    const legs = scan.legs.map((leg) => ({ ...leg, thinMarket: true }));
    expect(cautionsIn(read({ ...scan, legs }))).toEqual([
      'Few people trade this contract. Use a limit order.',
    ]);
  });

  test.each([
    { totalCost: 500, splitCost: 490, offer: 'Pay $10 less' },
    { totalCost: 400, splitCost: 390.01, offer: undefined },
    { totalCost: 501, splitCost: 491, offer: undefined },
  ])('Pay less needs $10 and 2%: $totalCost to $splitCost', async ({ offer, ...costs }) => {
    const scan = { ...(await scanOf(madeUp('one-put-qualifies'))), ...costs };
    expect(read(scan).alternative?.followUp?.label).toBe(offer);
  });

  test('a date too near to scan for is no longer offered', async () => {
    const saved = await scanOf(madeUp('chosen-expiry'), { expiry: '2027-03-19' });
    const live = { ...saved, isReplay: false };
    const offered = (scan: ScanReport, time: string) => {
      const { endDates, rerun } = read(scan, time);
      return [rerun.expiry, ...endDates!.dates.map(({ isOpen }) => isOpen)];
    };
    expect(offered(live, '2027-03-12T15:00:00Z')).toEqual(['2027-03-19', true, true]);
    expect(offered(live, '2027-03-13T15:00:00Z')).toEqual([null, false, true]);
    expect(offered(saved, '2027-03-13T15:00:00Z')).toEqual(['2027-03-19', true, true]);
  });
});

describe('a collar', () => {
  test('a best case that is a loss says so', async () => {
    const scan = await scanOf(madeUp('collar-same-expiry'), { capPct: 10 });
    const wording = read({ ...scan, bestGain: -120.5 });
    expect(wording.outcome).toContain('even the best case is a loss of $121');
    expect(wording.keyFigures[1]).toMatchObject({ label: 'Best case: a loss of', value: '$121' });
  });

  test('the cap is a price where there is one', () => {
    expect(describeCap(10, 385.035)).toBe('You keep any rise up to at least $423.54 a share');
    expect(describeCap(12.5, null)).toBe('You keep any rise up to at least 12.5%');
  });
});

describe('no result', () => {
  const stepsIn = (wording: NoneWording) => wording.followUps.map(({ label }) => label);

  test('with no threshold that works, it says so', async () => {
    const scan = await scanOf(madeUp('none-qualifies'));
    const wording = read<NoneWording>({ ...scan, suggestedThresholdPct: null });
    expect(wording.advice).toBe('Not even a 50% threshold works today.');
    expect(stepsIn(wording)).toEqual([]);
  });

  test('with no prices, it says when the market opens, until it has', async () => {
    const scan = {
      ...(await scanOf(madeUp('night-chain'))),
      marketOpensAt: '2027-01-06T14:30:00Z',
    };
    expect(read<NoneWording>(scan).advice).toBe(
      'The market is closed. It next opens Jan 6, 2027, 9:30 AM ET.',
    );
    expect(read<NoneWording>(scan, '2027-01-06T15:00:00Z').advice).toBeNull();
  });

  test.each([
    ['night-chain', 'No option prices'],
    ['price-disagrees', 'The prices do not agree'],
  ])('%s is headed as a matter of prices, and no other scan is offered', async (name, heading) => {
    const wording = read<NoneWording>(await scanOf(madeUp(name), { capPct: 10 }));
    expect(wording).toMatchObject({ heading, followUps: [] });
  });

  test('a collar offers a lower cap while there is one, and always a put', async () => {
    const scan = await scanOf(madeUp('collar-zero-bid'), { capPct: 10 });
    expect(read<NoneWording>(scan).needsLowerCap).toBe(true);
    expect(read<NoneWording>({ ...scan, capPct: 1 }).needsLowerCap).toBe(false);
    expect(stepsIn(read<NoneWording>(scan))).toEqual(['Find cheapest puts']);
  });
});

test.each([
  [{ source: 'sample', delayed: true }, 'Sample prices, not real'],
  [{ source: 'saved' }, 'Saved prices from Jan 5, 2027'],
  [{ delayed: true }, 'delayed'],
  [{ marketOpensAt: '2027-01-06T14:30:00Z' }, 'Market closed: prices may differ at the open'],
  [{}, null],
] as const)('the price label of %j', (stamp, warning) => {
  const live = { source: 'market', delayed: false, marketOpensAt: null } as const;
  expect(describePrices({ ...live, asOf: '2027-01-06T01:00:00Z', ...stamp })).toEqual({
    warning,
    time: 'Prices as of Jan 5, 2027, 8:00 PM ET',
  });
});

describe.skipIf(!hasReferenceData)(withReferenceData('real chains'), () => {
  test('250 MSFT at 20%', async () => {
    const wording = read(await scanOf(real('MSFT')));
    expect(wording.outcome).toBe(
      'Pay $16, and until Jul 24, 2026 the most you can lose on 200 shares is $15,023, including this cost.',
    );
    expect(factsIn(wording)).toEqual([
      'Cost: $16',
      'Worst-case loss: 19.51%',
      'Protection ends: in 10 days',
      'Shares left unhedged: 50',
    ]);
    expect(cautionsIn(wording)).toEqual([
      '50 shares, worth $19,252, are not protected. If MSFT fell to zero, the whole position would lose 35.61%.',
      'After Jul 24 your shares are unprotected again.',
    ]);
    expect(wording.endDates!.heading).toBe('Protect for longer');
    expect(wording.endDates!.dates.filter((d) => d.isHighlight).map(({ term }) => term)).toEqual([
      '31 days',
      '3 months',
      '6 months',
      '11 months',
    ]);
  });

  test('1,000 MSFT until January: two strikes, and a collar', async () => {
    const request = { shares: 1000, expiry: '2027-01-15' };
    expect(read(await scanOf(real('MSFT'), request)).alternative!.text).toContain('save $1,020.');

    const collar = read(await scanOf(real('MSFT'), { ...request, capPct: 10 }));
    expect(collar.outcome).toBe(
      'Until Jan 15, 2027, these 1,000 shares are held between $290 and $425 each. You receive $21,900 now. ' +
        'Counting that money, you could still lose $73,135, or gain at most $61,865.',
    );
    expect(collar.givenUp).toContain('any rise past $425 a share (10.4% above today)');
    expect(collar.alternative!.text).toBe('A put alone for this date costs $13,750.');
    expect(collar.endDates!.dates.find((date) => date.isCurrent)).toMatchObject({
      cost: '$21,900 credit',
      costPerMonth: null,
    });
  });

  test('a long collar says so first, and a worst case that is a gain is called one', async () => {
    const wording = read(await scanOf(real('BRK-B'), { thresholdPct: 1, capPct: 1 }));
    expect(wording.alert).toMatch(/^This collar lasts 2\.4 years\./);
    expect(wording.outcome).toContain('even the worst case is a gain of $147');
    expect(wording.endDates!.heading).toBe('Other end dates');
  });

  test("a strike above today's price would sell the shares", async () => {
    const wording = read(await scanOf(real('AMC'), { shares: 1000 }));
    expect(cautionsIn(wording)).toContain(
      "At today's price, this put would sell your shares on that date.",
    );
    expect(wording.outcome).toMatch(/^Pay \$340, .* is \$300, .* less than you pay, because/);
  });

  test('no answer holds a minus sign, a gap or jargon', async () => {
    const files = readdirSync(referencePath('chains')).filter((name) => name.endsWith('.json'));
    const choices = [{}, { coverAll: true }, { split: true }, { capPct: 1 }, { capPct: 100 }];
    for (const file of files) {
      for (const choice of choices) {
        for (const thresholdPct of [1, 20]) {
          const scan = await scanOf(referencePath('chains', file), { thresholdPct, ...choice });
          expect(JSON.stringify(read(scan))).not.toMatch(
            /−|[ "$]-[\d$]|NaN|undefined|Infinity|premium|open interest/,
          );
        }
      }
    }
  });
});
