/**
 * What the processes on a database share of a price vendor. No user's data is here, so a migration
 * that changes the shape of the JSON can delete every row.
 */
export interface PriceTables {
  /** The vendor's quota and who waits for it, as JSON. `version` rises with every change. */
  price_lines: { vendor: string; version: number; line: string };
  /** Chains and lists of expiries as JSON, while they are fresh. */
  fetched_prices: { key: string; expires_at: number; value: string };
}
