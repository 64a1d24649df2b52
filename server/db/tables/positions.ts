import type { BasisPoints, Units } from '@/common/money';

export interface PositionTables {
  positions: {
    id: string;
    user_id: string;
    symbol: string;
    shares: number;
    cost_basis: Units | null;
    threshold_bp: BasisPoints;
    created_at: number;
    updated_at: number;
  };
}
