import type { PriceSource } from '@/common/api/quotes';
import {
  type HedgeFigures,
  type HedgeLeg,
  NULL_SCAN_FIELDS,
  type Scan,
  type ScanReport,
  type ScanRequest,
  type ScanTerms,
} from '@/common/api/scans';
import { CAP_PCT } from '@/common/limits';
import { fromHundredths, toBasisPoints, toDollars, toPercent } from '@/common/money';
import type { Figures, Leg } from '../hedge/outcome';
import type { IndexedChain } from '../market/market-data';
import { toPriceStamp } from '../market/price-stamp';
import { resultOn, type ScanRecord, type StoredScan } from './scan-record';

// The API's side of a scan: a request comes in as terms, and a record goes out in dollars.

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
    months: request.months ?? null,
    expiry: request.expiry ?? null,
    coverAll: request.coverAll ?? false,
    split: request.split ?? false,
  };
}

export const legInDollars = (leg: Leg): HedgeLeg => ({
  ...leg,
  strike: toDollars(leg.strike),
  price: toDollars(leg.price),
  bid: leg.bid && toDollars(leg.bid),
  ask: leg.ask && toDollars(leg.ask),
});

function figuresInDollars(figures: Figures): HedgeFigures {
  const converted = { ...figures };
  for (const name of Object.keys(figures) as (keyof Figures)[]) {
    const whole = figures[name];
    if (whole !== null) converted[name] = fromHundredths(whole);
  }
  return converted;
}

/** Where an error has no prices to speak of. */
const WITHOUT_PRICES = {
  until: null,
  byExpiry: [],
  byPeriod: [],
  expiriesWithoutHedge: [],
  expiriesWithoutPrices: [],
  delayed: false,
  marketOpensAt: null,
  isReplay: false,
};

const AS_FOR_UNHEDGED_SHARES = {
  trades: null,
  netCost: null,
  heldEndsOn: null,
  beforeSplit: false,
  isSuperseded: false,
};

export function toReport({ terms, source, createdAtMs, result }: ScanRecord): ScanReport {
  const createdAt = new Date(createdAtMs).toISOString();
  const asked = {
    ...terms,
    ...NULL_SCAN_FIELDS,
    ...AS_FOR_UNHEDGED_SHARES,
    legs: [],
    source,
    createdAt,
  };
  if (result.status === 'error') return { ...asked, ...WITHOUT_PRICES, ...result };

  const { overview, prices, replacement, ...answer } = result;
  const priced = {
    ...asked,
    ...overview,
    ...toPriceStamp(source, prices.asOfMs, prices),
    spot: toDollars(prices.spot),
    isReplay: prices.isReplay,
    expiriesWithoutPrices: [...prices.expiriesWithoutPrices],
  };
  if (answer.status === 'none') return { ...priced, ...answer };

  const {
    legs: [first, ...others],
    figures,
    ...cover
  } = answer;
  return {
    ...priced,
    ...cover,
    ...replacement,
    ...figuresInDollars(figures),
    legs: [legInDollars(first), ...others.map(legInDollars)],
  };
}

export const toScan = (scan: StoredScan): Scan =>
  Object.assign({ id: scan.id, positionId: scan.positionId, saved: scan.saved }, toReport(scan));

/** Scans a chain that is at hand. */
export const reportScan = (
  chain: IndexedChain,
  terms: ScanTerms,
  source: PriceSource,
  nowMs: number,
): ScanReport =>
  toReport({ terms, source, createdAtMs: nowMs, result: resultOn(chain, terms, nowMs) });
