import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { acceptedStoresSchema, type Store } from '@/common/api/entitlements';
import { useApi } from '@/src/context/api-context';
import { useBilling } from '@/src/context/BillingProvider';
import type { Plan } from '@/src/utils/billing';
import { queryKeys } from '@/src/utils/query-keys';

interface Offer {
  store: Store;
  /** Empty where the server accepts no purchase from the app's store. */
  plans: Plan[];
}

export function usePlans(): UseQueryResult<Offer> {
  const api = useApi();
  const { billing } = useBilling();
  return useQuery({
    queryKey: [...queryKeys.entitlements, 'plans'],
    queryFn: async () => {
      const { store } = billing;
      const accepted = await api.request('GET', '/entitlements/stores', {
        schema: acceptedStoresSchema,
      });
      return { store, plans: accepted.includes(store) ? await billing.getProducts() : [] };
    },
  });
}
