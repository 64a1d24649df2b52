import type { CalendarDate } from '@/common/dates';
import type { BasisPoints, Cents } from '@/common/money';

export interface HedgeRow {
  id: string;
  position_id: string;
  /** The position's, which may change once its hedges are closed. */
  symbol: string;
  /** JSON of `OwnedLeg[]`. */
  legs: string;
  /** The position's `hedge_version` when the legs were entered, to tell if a split came later. */
  entered_version: number;
  opened_on: CalendarDate;
  closed_on: CalendarDate | null;
  closing_amount_cents: Cents | null;
  /** The position's loss to its floor just after this was recorded. */
  recorded_loss_bp: BasisPoints | null;
  /** Legs that expired on or before this day raise no more share checks. */
  settled_through: CalendarDate | null;
  /** Tells a repeat of the request that made it from another with the same id. */
  request_hash: string | null;
  created_at: number;
}

export interface HedgeTables {
  hedges: HedgeRow;
}
