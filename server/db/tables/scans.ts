import type { HedgeLeg, Scan } from '@/common/api/scans';
import type { CalendarDate } from '@/common/dates';
import type { BasisPoints, Units } from '@/common/money';

/** A record of its moment: it repeats the position's symbol and shares, which may change later. */
export interface ScanRow {
  id: string;
  position_id: string;
  /** Milliseconds × 1,000 plus a count, which orders the scans of one millisecond. */
  created_at_us: number;
  saved: number;

  symbol: string;
  shares: number;
  kind: Scan['kind'];
  threshold_bp: BasisPoints;
  cap_bp: BasisPoints | null;
  expiry: CalendarDate | null;
  cover_all: number;
  split: number;

  source: Scan['source'];
  spot: Units | null;
  as_of: number | null;
  delayed: number;
  market_opens_at: number | null;

  status: Scan['status'];
  error_code: Scan['errorCode'];
  none_reason: Scan['noneReason'];
  suggested_threshold_bp: BasisPoints | null;
  total_cost_cents: number | null;
  cost_bp: BasisPoints | null;
  worst_loss_cents: number | null;
  worst_loss_bp: BasisPoints | null;
  whole_position_loss_bp: BasisPoints | null;
  unhedged_shares: number | null;
  best_gain_cents: number | null;
  put_alone_cost_cents: number | null;
  split_cost_cents: number | null;
  split_worst_loss_cents: number | null;
  /** JSON, as the API gives it. */
  by_expiry: string;
  /** JSON, as the API gives it. */
  expiries_without_hedge: string;
}

export interface HedgeLegRow {
  scan_id: string;
  leg_number: number;
  side: HedgeLeg['side'];
  type: HedgeLeg['type'];
  strike: Units;
  expiry: CalendarDate;
  price: Units;
  contracts: number;
  option_symbol: string;
  thin_market: number;
}

export interface ScanTables {
  scans: ScanRow;
  hedge_legs: HedgeLegRow;
}
