import type { Entitlement, Product } from '@/common/api/entitlements';
import type { EntitlementRow } from '../db/tables/entitlements';

export interface StoreQuestion {
  product: Product;
  transactionId: string;
  /** What was last recorded about this purchase, if anything. */
  known: EntitlementRow | undefined;
  signal: AbortSignal;
}

/** What a store says about one subscription. */
export interface StoreAnswer {
  /** The id that stays the same across renewals. */
  transactionId: string;
  status: Entitlement['status'];
  expiresAtMs: number;
  willRenew: boolean;
  isTest: boolean;
  /** The user id that the app gave the store at purchase. */
  buyerId?: string;
  /** An earlier purchase that this one takes the place of. */
  replacesTransactionId?: string;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

export interface StoreClient {
  /** Null if the store knows no such purchase of this product. Throws if it cannot say. */
  lookUp(question: StoreQuestion): Promise<StoreAnswer | null>;
}

/** Leaves the address out, since it holds the purchase's token and the message goes to the log. */
export const unexpectedReply = (who: string, reply: Response): Error =>
  new Error(`${who} answered with HTTP ${reply.status}.`);
