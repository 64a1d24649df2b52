import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { makeTempFolder } from './temp-folder';

/** When every stub chain was saved. */
export const STUB_TIME = '2027-01-05T20:00:00Z';

const option = (type: string, expiry: string, strike: number, bid: number, ask: number) => ({
  type,
  expiry,
  strike,
  bid,
  ask,
  openInterest: 300,
});

/** A $100 stock with a way on from every result. The figures are for 250 shares at 20%. */
const manyDates = {
  quote: { price: 100, prevClose: 99.5, asOf: STUB_TIME },
  contracts: [
    // The cheapest: 200 × 0.10 = $20, and it loses 200 × 18.10 = $3,620.
    option('put', '2027-01-15', 82, 0.05, 0.1),
    option('put', '2027-02-05', 82, 0.7, 0.8),
    option('put', '2027-02-19', 82, 1.1, 1.2),
    // Two at $85 cost $600 and lose $3,600. One of each costs $450 and loses $3,950.
    option('put', '2027-04-16', 85, 2.9, 3),
    option('put', '2027-04-16', 80, 1.4, 1.5),
    option('call', '2027-04-16', 110, 1, 1.1),
    // Loses 24%.
    option('put', '2027-07-16', 80, 3.9, 4),
  ],
};

const fixture = (name: string) =>
  JSON.parse(readFileSync(path.resolve('tests/fixtures/chains', `${name}.json`), 'utf8'));

const STUBS = {
  DATES: manyDates,
  ONE: fixture('one-put-qualifies'),
  NONE: fixture('none-qualifies'),
  COSTLY: fixture('costs-too-much'),
  NIGHT: fixture('night-chain'),
  PAIR: fixture('collar-at-cap'),
  HUGE: fixture('huge-position'),
};

/** A new folder for CHAINS_DIR, with each stub chain under a symbol of its own. */
export function writeStubChains() {
  const folder = makeTempFolder();
  for (const [symbol, { quote, contracts }] of Object.entries(STUBS)) {
    const chain = {
      quote: { ...quote, symbol },
      contracts: contracts.map((contract: object) => ({ ...contract, symbol })),
    };
    writeFileSync(path.join(folder, `${symbol}.json`), JSON.stringify(chain));
  }
  return folder;
}
