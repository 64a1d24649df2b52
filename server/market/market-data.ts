import type { PriceSource } from '@/common/api/quotes';
import { type CalendarDate, newYorkDate } from '@/common/dates';
import type { OptionContract } from '../hedge/contract';
import type { ChainIndex } from '../hedge/index-chain';

/** Prices are dollars, already rounded to ten-thousandths. The symbol is in our spelling. */
export interface MarketQuote {
  symbol: string;
  name: string | null;
  price: number;
  prevClose: number | null;
  asOfMs: number;
}

/** A quote and the contracts fetched with it; `quote.asOfMs` is the older of their times. */
export interface Chain {
  readonly quote: MarketQuote;
  readonly contracts: readonly OptionContract[];
  /** Listed expiries for which the source gave no current prices. Their rows are left out. */
  readonly expiriesWithoutPrices?: readonly CalendarDate[];
}

/** A chain that is ready to scan. */
export interface IndexedChain extends Chain {
  /** Scanned as on the day it was saved: in demo mode and for `scan --chain`. */
  readonly isReplay: boolean;
  /** The contracts that count at this time; null if there is no standard one. */
  indexAt(nowMs: number): ChainIndex | null;
}

/** The date from which a chain's days to expiry are counted. */
export const scanDateOf = (
  chain: Pick<IndexedChain, 'quote' | 'isReplay'>,
  nowMs: number,
): CalendarDate => newYorkDate(chain.isReplay ? chain.quote.asOfMs : nowMs);

/** Both ends are included. Without `to`, it has no end. */
export interface DateRange {
  from: CalendarDate;
  to?: CalendarDate;
}

export interface CloseHistory {
  /** In dollars, by rising date. A day without a close is left out. */
  closes: { date: CalendarDate; close: number }[];
  /** If false, each close is as it stood on its day, and a stock split shows as a fall. */
  isSplitAdjusted: boolean;
}

export interface MarketRequest {
  /** Whose share of a vendor's quota the request spends. Commands have none. */
  userId?: string;
}

/** Every method settles within MARKET_TIMEOUT_MS, and fails only with a MarketError. */
export interface MarketData {
  readonly source: PriceSource;
  /** Null for an unknown symbol. */
  getQuote(symbol: string, request?: MarketRequest): Promise<MarketQuote | null>;
  /** One batch. Unknown and unsupported symbols are left out. */
  getQuotes(symbols: readonly string[], request?: MarketRequest): Promise<Map<string, MarketQuote>>;
  /** Every expiry that could count, or an error: never part of a chain. */
  getChain(symbol: string, request?: MarketRequest): Promise<IndexedChain>;
  /** The listed expiry nearest to `days` away, in a chain that need hold no other. */
  getExpiryNear(
    symbol: string,
    days: number,
  ): Promise<{ chain: IndexedChain; expiry: CalendarDate }>;
}

/** `unsupported_symbol` is an index, mutual fund or option contract. */
type MarketErrorCode = 'no_chain' | 'timeout' | 'unavailable' | 'unsupported_symbol';

/** The message is fit to show to a user. */
export class MarketError extends Error {
  constructor(
    readonly code: MarketErrorCode,
    message: string,
    /** Set while the request waits for the vendor's quota. Asking again then keeps its place. */
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
