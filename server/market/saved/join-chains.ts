import { type CalendarDate, MINUTE_MS } from '@/common/dates';
import { checkContractCount } from '../chain-values';
import type { Chain, MarketQuote } from '../market-data';

// Cboe's page shows one expiry at first, so people often save a chain as several files.

export const ONE_CHAIN_MINUTES = 30;

type Dated = Pick<MarketQuote, 'asOfMs'>;

export const isSavedWith = (newest: Dated, other: Dated): boolean =>
  newest.asOfMs - other.asOfMs <= ONE_CHAIN_MINUTES * MINUTE_MS;

/** Cboe's time is to the minute. Of two files with one time, the fuller counts as the newer. */
export const newestFirst = (a: Chain, b: Chain): number =>
  b.quote.asOfMs - a.quote.asOfMs || b.contracts.length - a.contracts.length;

/** Each expiry from the newest part that has it: the newest's price, at the oldest used's time. */
export function joinChains(parts: readonly Chain[]): Chain {
  const [newest, ...older] = parts.toSorted(newestFirst);
  if (!newest) throw new Error('Name at least one chain file.');
  let { contracts } = newest;
  let { asOfMs } = newest.quote;
  for (const part of older) {
    const taken = new Set<CalendarDate>(contracts.map((row) => row.expiry));
    const added = part.contracts.filter((row) => !taken.has(row.expiry));
    if (added.length > 0) asOfMs = part.quote.asOfMs;
    contracts = contracts.concat(added);
    checkContractCount(contracts.length);
  }
  return { quote: { ...newest.quote, asOfMs }, contracts };
}
