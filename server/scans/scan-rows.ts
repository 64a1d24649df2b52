import type { HedgeLeg, Scan } from '@/common/api/scans';
import { toBasisPoints, toDollars, toPercent, toUnits } from '@/common/money';
import type { HedgeLegRow, ScanRow } from '../db/tables/scans';

const orNull =
  <From, To>(convert: (value: From) => To) =>
  (value: From | null): To | null =>
    value === null ? null : convert(value);

const cents = orNull((dollars: number) => Math.round(dollars * 100));
const dollars = orNull((cents: number) => cents / 100);
const basisPoints = orNull(toBasisPoints);
const percent = orNull(toPercent);
const milliseconds = orNull(Date.parse);
const instant = (ms: number): string => new Date(ms).toISOString();

let lastCreatedAt = '';
let earlierInSameMs = 0;

function creationOrderOf({ createdAt }: Scan): number {
  earlierInSameMs = createdAt === lastCreatedAt ? (earlierInSameMs + 1) % 1000 : 0;
  lastCreatedAt = createdAt;
  return Date.parse(createdAt) * 1000 + earlierInSameMs;
}

export const toScanRow = (scan: Scan): ScanRow => ({
  id: scan.id,
  position_id: scan.positionId,
  created_at_us: creationOrderOf(scan),
  saved: Number(scan.saved),
  symbol: scan.symbol,
  shares: scan.shares,
  kind: scan.kind,
  threshold_bp: toBasisPoints(scan.thresholdPct),
  cap_bp: basisPoints(scan.capPct),
  expiry: scan.expiry,
  cover_all: Number(scan.coverAll),
  split: Number(scan.split),
  source: scan.source,
  spot: orNull(toUnits)(scan.spot),
  as_of: milliseconds(scan.asOf),
  delayed: Number(scan.delayed),
  market_opens_at: milliseconds(scan.marketOpensAt),
  status: scan.status,
  error_code: scan.errorCode,
  none_reason: scan.noneReason,
  suggested_threshold_bp: basisPoints(scan.suggestedThresholdPct),
  total_cost_cents: cents(scan.totalCost),
  cost_bp: basisPoints(scan.costPct),
  worst_loss_cents: cents(scan.worstLoss),
  worst_loss_bp: basisPoints(scan.worstLossPct),
  whole_position_loss_bp: basisPoints(scan.wholePositionLossPct),
  unhedged_shares: scan.unhedgedShares,
  best_gain_cents: cents(scan.bestGain),
  put_alone_cost_cents: cents(scan.putAloneCost),
  split_cost_cents: cents(scan.splitCost),
  split_worst_loss_cents: cents(scan.splitWorstLoss),
  by_expiry: JSON.stringify(scan.byExpiry),
  expiries_without_hedge: JSON.stringify(scan.expiriesWithoutHedge),
});

export const toLegRows = (scan: Scan): HedgeLegRow[] =>
  scan.legs.map((leg, index) => ({
    scan_id: scan.id,
    leg_number: index + 1,
    side: leg.side,
    type: leg.type,
    strike: toUnits(leg.strike),
    expiry: leg.expiry,
    price: toUnits(leg.price),
    contracts: leg.contracts,
    option_symbol: leg.optionSymbol,
    thin_market: Number(leg.thinMarket),
  }));

export const fromScanRow = (row: ScanRow, legs: HedgeLegRow[]): Scan => ({
  id: row.id,
  positionId: row.position_id,
  symbol: row.symbol,
  shares: row.shares,
  kind: row.kind,
  thresholdPct: toPercent(row.threshold_bp),
  capPct: percent(row.cap_bp),
  expiry: row.expiry,
  coverAll: Boolean(row.cover_all),
  split: Boolean(row.split),
  status: row.status,
  legs: legs.map(fromLegRow),
  totalCost: dollars(row.total_cost_cents),
  costPct: percent(row.cost_bp),
  worstLoss: dollars(row.worst_loss_cents),
  worstLossPct: percent(row.worst_loss_bp),
  wholePositionLossPct: percent(row.whole_position_loss_bp),
  unhedgedShares: row.unhedged_shares,
  bestGain: dollars(row.best_gain_cents),
  putAloneCost: dollars(row.put_alone_cost_cents),
  splitCost: dollars(row.split_cost_cents),
  splitWorstLoss: dollars(row.split_worst_loss_cents),
  byExpiry: JSON.parse(row.by_expiry) as Scan['byExpiry'],
  expiriesWithoutHedge: JSON.parse(row.expiries_without_hedge) as string[],
  noneReason: row.none_reason,
  suggestedThresholdPct: percent(row.suggested_threshold_bp),
  errorCode: row.error_code,
  spot: orNull(toDollars)(row.spot),
  source: row.source,
  asOf: orNull(instant)(row.as_of),
  delayed: Boolean(row.delayed),
  marketOpensAt: orNull(instant)(row.market_opens_at),
  createdAt: instant(Math.floor(row.created_at_us / 1000)),
  saved: Boolean(row.saved),
});

const fromLegRow = (row: HedgeLegRow): HedgeLeg => ({
  side: row.side,
  type: row.type,
  strike: toDollars(row.strike),
  expiry: row.expiry,
  price: toDollars(row.price),
  contracts: row.contracts,
  optionSymbol: row.option_symbol,
  thinMarket: Boolean(row.thin_market),
});
