import { MINUTE_MS } from '@/common/dates';
import type { Chain, MarketQuote } from '../market-data';

// Cboe's page shows one expiry at first, so people often save a chain as several files.

export const ONE_CHAIN_MINUTES = 30;

type Dated = Pick<MarketQuote, 'asOfMs'>;

export const isSavedWith = (newest: Dated, other: Dated): boolean =>
  newest.asOfMs - other.asOfMs <= ONE_CHAIN_MINUTES * MINUTE_MS;

/** Adds the expiries that a chain lacks. It keeps its price, and takes the part's older time. */
export function withOlderPart(chain: Chain, part: Chain): Chain {
  const expiries = new Set(chain.contracts.map((row) => row.expiry));
  const added = part.contracts.filter((row) => !expiries.has(row.expiry));
  if (added.length === 0) return chain;
  return {
    quote: { ...chain.quote, asOfMs: part.quote.asOfMs },
    contracts: chain.contracts.concat(added),
  };
}
