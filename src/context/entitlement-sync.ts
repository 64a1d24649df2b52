import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { type Entitlement, entitlementsSchema, unlocks } from '@/common/api/entitlements';
import { DAY_MS } from '@/common/dates';
import type { ApiClient } from '@/src/utils/api-client';
import { ApiProblem, messageOf } from '@/src/utils/api-problem';
import { queryKeys } from '@/src/utils/query-keys';
import { useEntitlementStore, withLapses } from './entitlement-store';

/** At most a day, since a timer of over 24 days fires at once. */
function msUntilNextLapse(entitlements: Entitlement[], nowMs: number): number {
  const running = entitlements.filter((held) => unlocks(held, nowMs));
  return Math.min(DAY_MS, ...running.map((held) => Date.parse(held.expiresAt) - nowMs));
}

/** Fills the entitlement store from the server or the offline cache, and again at each lapse. */
export function useEntitlementSync(api: ApiClient): void {
  const { data, error, refetch, dataUpdatedAt, errorUpdatedAt } = useQuery({
    queryKey: queryKeys.entitlements,
    queryFn: () => api.request('GET', '/entitlements', { schema: entitlementsSchema }),
  });

  // Runs after every attempt to fetch, failed ones too, so a lapse also locks offline.
  useLayoutEffect(() => {
    const publish = (): void =>
      useEntitlementStore.setState({
        entitlements: data ? withLapses(data, Date.now()) : null,
        problem: error && messageOf(error),
      });
    publish();
    const lapse = (): void => {
      publish();
      void refetch();
    };
    const timer = setTimeout(lapse, msUntilNextLapse(data ?? [], Date.now()));
    return () => clearTimeout(timer);
  }, [data, error, refetch, dataUpdatedAt, errorUpdatedAt]);
}

/** The same client, except that a refusal for want of a subscription locks that feature at once. */
export const lockingOnRefusal = (api: ApiClient, queryClient: QueryClient): ApiClient => ({
  async request(method, path, options) {
    try {
      return await api.request(method, path, options);
    } catch (error) {
      if (error instanceof ApiProblem && error.product) {
        queryClient.setQueryData<Entitlement[]>(queryKeys.entitlements, (entitlements) =>
          entitlements?.filter(({ product }) => product !== error.product),
        );
        void queryClient.invalidateQueries({ queryKey: queryKeys.entitlements });
      }
      throw error;
    }
  },
});
