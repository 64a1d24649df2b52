import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { type CalendarDate, daysBetween, MINUTE_MS, newYorkDate } from '@/common/dates';
import { MAX_CHAIN_ROWS, MIN_DAYS_TO_EXPIRY } from '@/common/limits';
import { CHAIN_CACHE_LIMITS } from '../chain-values';
import { nearestFirst, noChain } from '../expiries';
import { indexedChain } from '../indexed-chain';
import { type IndexedChain, MarketError, type MarketQuote } from '../market-data';
import type { TradierClient } from './client';
import { type Errand, sharedErrands } from './errand';
import { agingBy, lifetimeAt } from './freshness';
import { type TradierQuotes, tradierSpelling } from './quotes';
import { chainReply, expirationsReply, type ExpiryRows } from './replies';

const EXPIRIES_AT_ONCE = 16;
/** Past this many failures the source is down, and asking for the rest would only burn quota. */
const FAILURES_TOLERATED = 2;
/** Outlasts the quota's minute, so that a throttled scan can be finished in the next. */
const PARTS_KEPT_MS = 1.5 * MINUTE_MS;

/** One expiry of a chain. */
type Part = ExpiryRows & { fetchedAtMs: number };

const partKey = (symbol: string, expiry: CalendarDate): string => `${symbol} ${expiry}`;

/** As old as the oldest of the quote, the latest option price, and a part kept from an earlier try. */
function assemble(quote: MarketQuote, parts: Part[]): IndexedChain {
  const quotedAtMs = Math.max(0, ...parts.map((part) => part.quotedAtMs)) || Infinity;
  const asOfMs = Math.min(quote.asOfMs, quotedAtMs, ...parts.map((part) => part.fetchedAtMs));
  const contracts = parts.flatMap((part) => part.contracts);
  return indexedChain({ quote: { ...quote, asOfMs }, contracts });
}

/** Whole chains, put together from one request per expiry and kept while fresh. */
export class TradierChains {
  private readonly kept: LRUCache<string, IndexedChain>;
  /** What arrived of chains that failed, for the next try. */
  private readonly parts: LRUCache<string, Part>;
  private readonly share = sharedErrands<IndexedChain>();

  constructor(
    private readonly client: TradierClient,
    private readonly quotes: TradierQuotes,
    private readonly now: () => number,
  ) {
    this.kept = new LRUCache<string, IndexedChain>({ ...agingBy(now), ...CHAIN_CACHE_LIMITS });
    this.parts = new LRUCache<string, Part>({ ...agingBy(now), ...CHAIN_CACHE_LIMITS });
  }

  async whole(symbol: string, errand: Errand): Promise<IndexedChain> {
    const chain =
      this.kept.get(symbol) ??
      (await this.share(symbol, errand, () => this.fetchWhole(symbol, errand)));
    if (chain.contracts.length === 0) throw noChain(symbol);
    return chain;
  }

  async expiryNear(
    symbol: string,
    days: number,
    errand: Errand,
  ): Promise<{ chain: IndexedChain; expiry: CalendarDate }> {
    const { quote, expiries } = await this.fetchListing(symbol, errand);
    for (const expiry of nearestFirst(expiries, newYorkDate(this.now()), days)) {
      const part = await this.fetchPart(symbol, expiry, errand);
      if (part.contracts.length > 0) return { chain: assemble(quote, [part]), expiry };
    }
    throw noChain(symbol);
  }

  private async fetchWhole(symbol: string, errand: Errand): Promise<IndexedChain> {
    const { quote, expiries } = await this.fetchListing(symbol, errand);
    const today = newYorkDate(this.now());
    const far = expiries.filter((expiry) => daysBetween(today, expiry) >= MIN_DAYS_TO_EXPIRY);
    // With only near expiries there is a chain all the same, though none of it will count.
    const wanted = far.length > 0 ? far : expiries.slice(-1);
    const chain = assemble(quote, await this.fetchParts(symbol, wanted, errand));
    for (const expiry of wanted) this.parts.delete(partKey(symbol, expiry));
    if (chain.contracts.length > MAX_CHAIN_ROWS) {
      throw new MarketError('unavailable', `The option chain of ${symbol} is too long to scan.`);
    }
    this.kept.set(symbol, chain, lifetimeAt(this.now()));
    return chain;
  }

  private async fetchListing(
    symbol: string,
    errand: Errand,
  ): Promise<{ quote: MarketQuote; expiries: CalendarDate[] }> {
    const quote = await this.quotes.oneAfresh(symbol, errand);
    if (!quote) throw noChain(symbol);
    const query = { symbol: tradierSpelling(symbol) };
    const listed = await this.client.get('options/expirations', query, expirationsReply, errand);
    return { quote, expiries: [...new Set(listed)].sort() };
  }

  /** Every part or an error. Requests under way are awaited even then, to keep what they bring. */
  private async fetchParts(
    symbol: string,
    expiries: CalendarDate[],
    errand: Errand,
  ): Promise<Part[]> {
    const parts: Part[] = [];
    const failures: unknown[] = [];
    await pLimit(EXPIRIES_AT_ONCE).map(expiries, async (expiry, position) => {
      if (failures.length > FAILURES_TOLERATED) return;
      try {
        parts[position] = await this.keptOrFetched(symbol, expiry, errand);
      } catch (error) {
        failures.push(error);
      }
    });
    if (failures.length > 0) throw failures[0];
    return parts;
  }

  private async keptOrFetched(symbol: string, expiry: CalendarDate, errand: Errand): Promise<Part> {
    const key = partKey(symbol, expiry);
    const kept = this.parts.get(key);
    if (kept) return kept;
    const part = await this.fetchPart(symbol, expiry, errand);
    this.parts.set(key, part, lifetimeAt(this.now(), PARTS_KEPT_MS));
    return part;
  }

  private async fetchPart(symbol: string, expiry: CalendarDate, errand: Errand): Promise<Part> {
    const query = { symbol: tradierSpelling(symbol), expiration: expiry };
    const rows = await this.client.get('options/chains', query, chainReply(symbol, expiry), errand);
    return { ...rows, fetchedAtMs: this.now() };
  }
}
