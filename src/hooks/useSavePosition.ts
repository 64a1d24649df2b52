import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { type Position, type PositionChange, positionSchema } from '@/common/api/positions';
import { useApi } from '@/src/context/api-context';
import { gotNoReply, isRefusal } from '@/src/utils/api-problem';
import { newId } from '@/src/utils/new-id';
import { queryKeys } from '@/src/utils/query-keys';

const withPosition = (positions: Position[], saved: Position): Position[] =>
  positions.some(({ id }) => id === saved.id)
    ? positions.map((position) => (position.id === saved.id ? saved : position))
    : [...positions, saved];

/** Changes the position with this id, or adds one if there is no id. */
export function useSavePosition(
  positionId?: string,
): UseMutationResult<Position, Error, PositionChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  const unansweredId = useRef<string | null>(null);

  const change = (id: string, body: PositionChange): Promise<Position> =>
    api.request('PATCH', `/positions/${id}`, { body, schema: positionSchema });

  async function add(fields: PositionChange): Promise<Position> {
    const isRepeat = unansweredId.current !== null;
    const id = (unansweredId.current ??= newId());
    try {
      return await api.request('POST', '/positions', {
        body: { id, ...fields },
        schema: positionSchema,
      });
    } catch (error) {
      // The try that got no reply was stored, and the form has been changed since.
      if (isRefusal(error, 'id_in_use')) return change(id, fields);
      // The refusal of a repeat does not say what became of the first try.
      if (!gotNoReply(error) && !isRepeat) unansweredId.current = null;
      throw error;
    }
  }

  return useMutation({
    mutationFn: (fields) => (positionId ? change(positionId, fields) : add(fields)),
    onSuccess: (saved) => {
      unansweredId.current = null;
      queryClient.setQueryData<Position[]>(queryKeys.positions, (positions = []) =>
        withPosition(positions, saved),
      );
    },
    // Also replaces a read that was under way, whose reply would lack this change.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.positions }),
  });
}
