import { MARKET_TIMEOUT_MS } from '@/common/limits';
import type { MarketData, MarketRequest } from '../market-data';
import { TradierChains } from './chains';
import { type TradierAccess, TradierClient } from './client';
import type { Errand } from './errand';
import { TradierQuotes } from './quotes';

interface TradierOptions extends TradierAccess {
  now: () => number;
  timeoutMs?: number;
}

/** A list has stored quotes to fall back on, so it gives up on a hung source sooner than a scan. */
const BATCH_PATIENCE = 1 / 3;

/** Today's market, from Tradier's brokerage API. */
export function tradierMarket(options: TradierOptions): MarketData {
  const { now, timeoutMs = MARKET_TIMEOUT_MS } = options;
  const client = new TradierClient(options);
  const quotes = new TradierQuotes(client, now);
  const chains = new TradierChains(client, quotes, now);
  const errand = (request?: MarketRequest, patience = 1): Errand => ({
    userId: request?.userId,
    deadlineMs: Date.now() + timeoutMs * patience,
  });

  return {
    source: 'market',
    getQuote: (symbol, request) => quotes.one(symbol, errand(request)),
    getQuotes: (symbols, request) => quotes.many(symbols, errand(request, BATCH_PATIENCE)),
    getChain: (symbol, request) => chains.whole(symbol, errand(request)),
    getExpiryNear: (symbol, days) => chains.expiryNear(symbol, days, errand()),
  };
}
