import { expect, it } from 'vitest';
import { briefly, readBroker, skippedLines } from './support';

const COLLAR = '+2 put 220 2027-03-19 at 4.5, -1 call 280 2027-03-19 at 5';

const READINGS = {
  fidelity: {
    positions: [
      // (250 × 150.20 + 30 × 210) / 280
      `Individual ...0001: 280 AAPL at 156.6071, ${COLLAR}`,
      'Individual ...0001: 1200 NVDA at 45.1',
      'Individual ...0001: 100 BRK.B at 310.55',
      'Individual ...0001: 60 MSFT',
      'ROTH IRA ...0002: 75 AAPL at 180',
      'ROTH IRA ...0002: 300 SPY at 410.25',
      'ROTH IRA ...0002: 100 QQQ at 350',
    ],
    skipped: {
      header: [1],
      cash: [2, 12, 13],
      short: [8],
      otherAsset: [11],
      fund: [17],
      note: [19, 21, 23],
    },
  },
  schwab: {
    positions: [
      `Individual ...001: 250 AAPL at 150.2, ${COLLAR}`,
      'Individual ...001: 100 BRK.B at 310.55',
      'Individual ...001: 120 MSFT',
      'Individual ...001: 1200 NVDA at 45.1',
      'Individual ...001: 100 SPY at 410',
      'Roth_IRA ...002: 75 AAPL at 180',
      'Roth_IRA ...002: 300 QQQ at 350',
    ],
    skipped: {
      note: [1, 4, 19],
      header: [5, 20],
      short: [10],
      fund: [14, 23],
      cash: [15, 24],
      total: [16, 25],
    },
  },
  vanguard: {
    positions: [
      '...0001: 250 AAPL, +2 put 220 2027-03-19',
      '...0001: 100 BRK.B',
      '...0001: 1200 NVDA',
      '...0002: 75 AAPL',
      '...0002: 300 SPY',
      '...0002: 100 QQQ',
    ],
    skipped: {
      header: [1, 16, 21],
      short: [5],
      fund: [7, 12],
      transaction: [17, 18],
      otherTable: [22],
    },
  },
  etrade: {
    positions: [
      `250 AAPL at 150.2, ${COLLAR}`,
      '100 BRK.B at 310.55',
      '60 MSFT at 395',
      '1200 NVDA at 45.1',
      '100 QQQ at 350',
      '300 SPY at 410.25',
    ].map((position) => `Individual Brokerage -0001: ${position}`),
    skipped: {
      note: [1, 6, 7, 27],
      header: [2, 8, 11],
      otherTable: [3, 9],
      short: [20],
      fund: [21],
      cash: [22],
      total: [23],
    },
  },
  'interactive-brokers': {
    positions: [
      `...0001: 250 AAPL at 150.2, ${COLLAR}`,
      '...0001: 100 BRK.B at 310.55',
      '...0001: 1200 NVDA at 45.1',
      '...0001: 100 QQQ at 350',
      '...0001: 300 SPY at 410.25',
    ],
    skipped: {
      header: [1, 6, 10, 12, 25, 29, 32],
      otherTable: [2, 3, 4, 5, 7, 9, 11],
      note: [8],
      foreign: [13],
      total: [14, 15, 24, 28, 31],
      lot: [17, 18],
      short: [23],
      fund: [30],
      transaction: [33],
    },
  },
  merrill: {
    positions: [
      'CMA-Edge ...0001: 250 AAPL at 150.2',
      'CMA-Edge ...0001: 100 BRK.B at 310.55',
      'CMA-Edge ...0001: 120 MSFT at 510',
      'CMA-Edge ...0001: 1200 NVDA at 45.1',
      'Roth IRA-Edge ...0002: 75 AAPL at 180',
      'Roth IRA-Edge ...0002: 100 SPY at 410',
      'Roth IRA-Edge ...0002: 100 QQQ at 350',
    ],
    skipped: { header: [1], short: [6], cash: [7], fund: [11, 12] },
  },
};

it.each(Object.entries(READINGS))('reads every line of %s', async (name, reading) => {
  const holdings = await readBroker(name);
  expect({ positions: briefly(holdings), skipped: skippedLines(holdings) }).toEqual(reading);
  expect(holdings.notes).toEqual([]);
});
