import type { Generated } from 'kysely';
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
    /** Rises with every change to its hedges. */
    hedge_version: Generated<number>;
    /** JSON of `StoredOpenHedge[]`, copied from `hedges`, so that one read gives shares and legs together. */
    open_hedges: string | null;
    /** How many stock splits have been noticed. */
    split_count: Generated<number>;
    /** JSON of `PriceWatch`. Null until a price of the symbol is seen. */
    price_watch: string | null;
    /** JSON of `PendingCheck`. */
    share_check: string | null;
    created_at: number;
    updated_at: number;
  };
}
