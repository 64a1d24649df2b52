import type { BasisPoints, Units } from '@/common/money';

export interface PositionTables {
  positions: {
    id: string;
    /** Null only in a deleted position that awaits erasing, which no query by user finds. */
    user_id: string;
    symbol: string;
    shares: number;
    cost_basis: Units | null;
    threshold_bp: BasisPoints;
    months: number | null;
    /** The user's label for the brokerage account that holds it. */
    account: string | null;
    created_at: number;
    updated_at: number;
  };
}
