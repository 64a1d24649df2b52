import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Position } from '@/common/api/positions';
import { useApi } from '@/src/context/api-context';
import { isRefusal, messageOf } from '@/src/utils/api-problem';
import { confirm } from '@/src/utils/confirm';
import { queryKeys } from '@/src/utils/query-keys';
import { requireOnline } from '@/src/utils/require-online';
import { showToast } from '@/src/utils/toast';

interface DeletePosition {
  /** Asks first, and then says whether the position was deleted. */
  askToDelete: (position: Position) => Promise<boolean>;
  isDeleting: boolean;
}

export function useDeletePosition(): DeletePosition {
  const api = useApi();
  const queryClient = useQueryClient();

  const { mutateAsync, isPending } = useMutation({
    mutationFn: async (id: string) => {
      try {
        await api.request('DELETE', `/positions/${id}`);
      } catch (error) {
        // Another device, or an earlier try whose reply was lost, got there first.
        if (!isRefusal(error, 'not_found')) throw error;
      }
    },
    onSuccess: (_, id) => {
      queryClient.setQueryData<Position[]>(queryKeys.positions, (positions) =>
        positions?.filter((position) => position.id !== id),
      );
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.positions }),
  });

  const askToDelete = useCallback(
    async ({ id, symbol }: Position) => {
      if (!requireOnline()) return false;
      const confirmed = await confirm({
        title: `Delete ${symbol}?`,
        message: 'Its scans, saved ones included, are deleted too. This cannot be undone.',
        confirmLabel: 'Delete',
      });
      if (!confirmed) return false;
      try {
        await mutateAsync(id);
        return true;
      } catch (error) {
        showToast(messageOf(error));
        return false;
      }
    },
    [mutateAsync],
  );

  return { askToDelete, isDeleting: isPending };
}
