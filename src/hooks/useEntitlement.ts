import type { Product } from '@/common/api/entitlements';
import { isUnlocked, useEntitlementStore } from '@/src/context/entitlement-store';

/** Whether to offer a paid feature. The server checks again before it serves one. */
export function useEntitlement(product: Product): { unlocked: boolean; isLoading: boolean } {
  return {
    unlocked: useEntitlementStore(({ entitlements }) => isUnlocked(entitlements, product)),
    isLoading: useEntitlementStore(({ entitlements, problem }) => !entitlements && !problem),
  };
}
