import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Entitlement, Product } from '@/common/api/entitlements';
import { isUnlocked, useEntitlementStore } from '@/src/context/entitlement-store';
import { queryKeys } from '@/src/utils/query-keys';

export interface Subscription {
  entitlement: Entitlement | undefined;
  isHeld: boolean;
  /** Bought, but not yet recorded by the server. */
  isUnconfirmed: boolean;
}

interface Subscriptions {
  /** Null until the server or the offline cache has answered. */
  subscriptionTo: ((product: Product) => Subscription) | null;
  problem: string | null;
  refresh: () => Promise<void>;
}

/** For a screen that shows each subscription: they are fetched again whenever it comes into view. */
export function useSubscriptions(): Subscriptions {
  const queryClient = useQueryClient();
  const { entitlements, unsent, problem } = useEntitlementStore();
  const refresh = useCallback(
    () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.entitlements }, { cancelRefetch: false }),
    [queryClient],
  );
  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  function subscriptionTo(product: Product): Subscription {
    const isHeld = isUnlocked(entitlements, product);
    return {
      entitlement: entitlements?.find((held) => held.product === product),
      isHeld,
      isUnconfirmed: !isHeld && unsent.some((purchase) => purchase.product === product),
    };
  }
  return { subscriptionTo: entitlements && subscriptionTo, problem, refresh };
}
