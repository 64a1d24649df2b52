import type { PriceSource } from '@/common/api/quotes';
import type { CalendarDate } from '@/common/dates';
import type { Chain, CloseHistory, DateRange, MarketQuote } from './market-data';

/** A symbol's quote, or why a symbol that the source knows has none. */
export type QuoteAnswer = MarketQuote | 'no_price' | 'index' | 'mutual_fund' | 'option';

/** The least that a fetched chain must hold. More does no harm: a file gives all that it has. */
export interface WantedExpiries {
  /** Every expiry in this range. */
  range?: DateRange;
  /** The first expiry with standard contracts on or after this date. */
  firstFrom: CalendarDate;
  /** The expiry with standard contracts that is nearest to this date; of two, the later. */
  nearestTo?: CalendarDate;
}

/**
 * Fetches prices, and nothing else: the cache, shared work, deadlines, the quota, replays and the
 * index belong to the market above it. Symbols are in our spelling. It fails with a MarketError.
 */
export interface Source {
  readonly kind: PriceSource;
  /** Unknown symbols are left out. */
  fetchQuotes(symbols: readonly string[]): Promise<Map<string, QuoteAnswer>>;
  /** Null for an unknown symbol. One without options has no contracts. */
  fetchChain(symbol: string, wanted: WantedExpiries): Promise<Chain | null>;
  /** From one fetch, so that a split cannot fall between two parts. Empty for an unknown symbol. */
  fetchCloses(symbol: string, range: DateRange): Promise<CloseHistory>;
}

/** A source on this machine. It has no quota, and is asked for every quote. */
export interface LocalSource extends Source {
  /** A symbol's whole chain. */
  fetchChain(symbol: string): Promise<Chain | null>;
  /**
   * Changes whenever `fetchChain` would give something else; until then the chain is kept.
   * It is asked before every scan, so it returns a promise only when it has to look.
   */
  versionOf(symbol: string): string | Promise<string>;
}
