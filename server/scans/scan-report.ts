import type { PriceSource } from '@/common/api/quotes';
import type { ScanErrorCode, ScanReport, ScanRequest, ScanTerms } from '@/common/api/scans';
import { CAP_PCT } from '@/common/limits';
import { toBasisPoints, toDollars, toPercent } from '@/common/money';
import { blankOutcome, scanChain } from '../hedge/scan';
import { type IndexedChain, type MarketData, MarketError } from '../market/market-data';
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

export function reportScan(
  chain: IndexedChain,
  terms: ScanTerms,
  source: PriceSource,
  nowMs: number,
): ScanReport {
  const index = chain.indexAt(nowMs);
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
