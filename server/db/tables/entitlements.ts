import type { Entitlement, Product } from '@/common/api/entitlements';

/** One subscription. A user can hold several for one product, such as a grant and a purchase. */
export interface EntitlementRow {
  source: Entitlement['source'];
  /** 1 for a purchase that nobody paid for. Apple's sandbox numbers its transactions separately. */
  is_test: 0 | 1;
  /** The id that stays the same across renewals. */
  transaction_id: string;
  user_id: string;
  product: Product;
  status: Entitlement['status'];
  expires_at: number;
  will_renew: 0 | 1;
  /** When the store is next asked; null when there is nothing more to learn. */
  next_check_at: number | null;
  /** While the store has not answered about a renewal, the subscriber keeps access until then. */
  trusted_until: number | null;
}

export interface EntitlementTables {
  entitlements: EntitlementRow;
}
