import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Quote, quoteSchema } from '@/common/api/quotes';
import { useApi } from '@/src/context/api-context';
import { queryKeys } from '@/src/utils/query-keys';

/** Looks a symbol up, or nothing while it is null. An unknown one fails with symbol_not_found. */
export function useQuote(symbol: string | null): UseQueryResult<Quote> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.quote(symbol ?? ''),
    queryFn: symbol
      ? () => api.request('GET', `/quotes/${encodeURIComponent(symbol)}`, { schema: quoteSchema })
      : skipToken,
    gcTime: 0,
  });
}
