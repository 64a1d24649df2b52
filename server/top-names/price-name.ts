import type { PostedFigures, Protection } from '@/common/api/top-names';
import type { CalendarDate } from '@/common/dates';
import { SHARES_PER_CONTRACT, TOP_NAMES_THRESHOLD_PCT } from '@/common/limits';
import {
  type IndexedChain,
  type MarketData,
  MarketError,
  type MarketQuote,
} from '../market/market-data';
import { reportScan, termsOf } from '../scans/scan-report';

const SIX_MONTHS_IN_DAYS = 182;

function protectionAt(
  expiry: CalendarDate,
  chain: IndexedChain,
  market: MarketData,
  nowMs: number,
): Protection {
  const { totalCost, costPct, noneReason, errorCode } = reportScan(
    chain,
    termsOf(
      {
        symbol: chain.quote.symbol,
        shares: SHARES_PER_CONTRACT,
        thresholdPct: TOP_NAMES_THRESHOLD_PCT,
      },
      { kind: 'put', expiry },
    ),
    market.source,
    nowMs,
  );
  if (totalCost !== null && costPct !== null)
    return { status: 'found', expiry, totalCost, costPct };
  if (errorCode !== null) return withoutCost(errorCode);
  return noneReason === 'no_prices' ? { status: 'no_prices' } : { status: 'none', expiry };
}

const withoutCost = (code: string): Protection => ({
  status: code === 'no_chain' ? 'no_chain' : 'unavailable',
});

interface PricedName {
  figures: PostedFigures;
  /** Why the market source failed, if it did. */
  failure: string | null;
}

/** A name's price and the cost of protecting 100 of its shares, from one expiry's contracts. */
export async function priceName(
  market: MarketData,
  quote: MarketQuote,
  now: () => number,
): Promise<PricedName> {
  const figuresOf = (at: MarketQuote, protection: Protection): PostedFigures => ({
    price: at.price,
    prevClose: at.prevClose,
    source: market.source,
    asOf: new Date(at.asOfMs).toISOString(),
    protection,
  });
  try {
    const { chain, expiry } = await market.getExpiryNear(quote.symbol, SIX_MONTHS_IN_DAYS);
    // The chain's own quote, so that the stored cost is a percentage of the stored price.
    return {
      figures: figuresOf(chain.quote, protectionAt(expiry, chain, market, now())),
      failure: null,
    };
  } catch (error) {
    if (!(error instanceof MarketError)) throw error;
    return {
      figures: figuresOf(quote, withoutCost(error.code)),
      failure: error.code === 'no_chain' ? null : error.message,
    };
  }
}
