import * as z from 'zod';
import { instantField } from './fields';

export const productSchema = z.enum(['collars', 'topnames']);
export type Product = z.infer<typeof productSchema>;

export const storeSchema = z.enum(['local', 'apple', 'google']);
export type Store = z.infer<typeof storeSchema>;

export const entitlementSchema = z.object({
  product: productSchema,
  status: z.enum(['active', 'grace', 'expired']),
  expiresAt: instantField,
  willRenew: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const purchaseSchema = z.object({
  store: storeSchema,
  product: productSchema,
  transactionId: z.string().min(1).max(2048),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** Whether a subscription unlocks its feature: active or in grace, and not past its date. */
export const unlocks = (entitlement: Entitlement, nowMs: number): boolean =>
  entitlement.status !== 'expired' && Date.parse(entitlement.expiresAt) > nowMs;
