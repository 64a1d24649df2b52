import type { PriceSource } from '@/common/api/quotes';
import type { ScanErrorCode, ScanReport, ScanRequest, ScanTerms } from '@/common/api/scans';
import type { CalendarDate } from '@/common/dates';
import { CAP_PCT } from '@/common/limits';
import { toBasisPoints, toDollars, toPercent } from '@/common/money';
import { type ChainIndex, indexChain } from '../hedge/index-chain';
import { blankOutcome, scanChain } from '../hedge/scan';
import { type Chain, type MarketData, MarketError, scanDateOf } from '../market/market-data';
import { priceStamp } from '../market/price-stamp';

/** A request's terms, with the position's threshold and the defaults where it is silent. */
export function termsOf(
  position: Pick<ScanTerms, 'symbol' | 'shares' | 'thresholdPct'>,
  request: Omit<ScanRequest, 'id' | 'positionId'>,
): ScanTerms {
  const rounded = (percent: number): number => toPercent(toBasisPoints(percent));
  return {
    symbol: position.symbol,
    shares: position.shares,
    kind: request.kind,
    thresholdPct: rounded(request.thresholdPct ?? position.thresholdPct),
    capPct: request.kind === 'collar' ? rounded(request.capPct ?? CAP_PCT.default) : null,
    expiry: request.expiry ?? null,
    coverAll: request.coverAll ?? false,
    split: request.split ?? false,
  };
}

// An index lives as long as its source keeps the chain.
const indexes = new WeakMap<Chain, { today: CalendarDate; index: ChainIndex | null }>();

function indexOf(chain: Chain, today: CalendarDate): ChainIndex | null {
  let cached = indexes.get(chain);
  if (cached?.today !== today) {
    cached = { today, index: indexChain(chain.quote, chain.contracts, today) };
    indexes.set(chain, cached);
  }
  return cached.index;
}

export function reportScan(
  chain: Chain,
  terms: ScanTerms,
  source: PriceSource,
  nowMs: number,
): ScanReport {
  const index = indexOf(chain, scanDateOf(chain, nowMs));
  if (!index) return reportError('no_chain', terms, source, nowMs);
  // Spreading this many fields would take longer than the scan.
  return Object.assign(
    scanChain(index, terms),
    terms,
    priceStamp(source, chain.quote.asOfMs, nowMs),
    {
      errorCode: null,
      spot: toDollars(index.spot),
      createdAt: new Date(nowMs).toISOString(),
    },
  );
}

/** Fetches the chain and scans it. A source that fails gives a scan with the status `error`. */
export async function scanMarket(
  market: MarketData,
  terms: ScanTerms,
  now: () => number,
  userId?: string,
): Promise<ScanReport> {
  try {
    return reportScan(await market.getChain(terms.symbol, { userId }), terms, market.source, now());
  } catch (error) {
    if (!(error instanceof MarketError)) throw error;
    const code = error.code === 'unsupported_symbol' ? 'no_chain' : error.code;
    return reportError(code, terms, market.source, now());
  }
}

const reportError = (
  errorCode: ScanErrorCode,
  terms: ScanTerms,
  source: PriceSource,
  nowMs: number,
): ScanReport => ({
  ...terms,
  ...blankOutcome('error'),
  errorCode,
  spot: null,
  source,
  asOf: null,
  delayed: false,
  marketOpensAt: null,
  createdAt: new Date(nowMs).toISOString(),
});
