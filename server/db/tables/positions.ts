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
    created_at: number;
    updated_at: number;
  };
}
