import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import * as z from 'zod';
import { type Position, positionSchema } from '@/common/api/positions';
import { useApi } from '@/src/context/api-context';
import { queryKeys } from '@/src/utils/query-keys';

const positionsSchema = z.array(positionSchema);

export function usePositions(): UseQueryResult<Position[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.positions,
    queryFn: () => api.request('GET', '/positions', { schema: positionsSchema }),
  });
}

/** Undefined until the list has loaded, and once the position is deleted. */
export const usePosition = (id: string | undefined): Position | undefined =>
  usePositions().data?.find((position) => position.id === id);
