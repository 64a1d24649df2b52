import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '@/src/utils/query-keys';
import { usePositions } from './usePositions';

/** Drops the cached scans of every position that is gone, whichever device deleted it. */
export function useForgetDeletedScans(): void {
  const queryClient = useQueryClient();
  const positions = usePositions().data;
  useEffect(() => {
    if (!positions) return;
    const heldIds = new Set<unknown>(positions.map(({ id }) => id));
    queryClient.removeQueries({
      queryKey: queryKeys.allScans,
      predicate: ({ queryKey: [, positionId] }) => !heldIds.has(positionId),
    });
  }, [positions, queryClient]);
}
