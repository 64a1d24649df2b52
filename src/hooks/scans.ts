import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import * as z from 'zod';
import { type Scan, scanSchema } from '@/common/api/scans';
import { SCAN_PAGE_SIZE } from '@/common/limits';
import { useApi } from '@/src/context/api-context';
import type { ApiClient } from '@/src/utils/api-client';
import { isRefusal, messageOf } from '@/src/utils/api-problem';
import { hapticTap } from '@/src/utils/haptics';
import { queryKeys } from '@/src/utils/query-keys';
import { requireOnline } from '@/src/utils/require-online';
import {
  cacheScan,
  findCachedScan,
  scanListKey,
  type ScanPage,
  scansIn,
} from '@/src/utils/scan-cache';
import { showToast } from '@/src/utils/toast';
import { usePositions } from './positions';

const scansSchema = z.array(scanSchema);
const PAGE_SIZE = SCAN_PAGE_SIZE.default;

/** A position's saved scans, or its other ones, newest first. */
export function useScanList(
  positionId: string,
  { saved }: { saved: boolean },
): UseInfiniteQueryResult<Scan[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: scanListKey(positionId, saved),
    initialPageParam: null as string | null,
    queryFn: async ({ pageParam }): Promise<ScanPage> => {
      // The one extra scan tells whether another page follows.
      const fetched = await api.request('GET', `/positions/${positionId}/scans`, {
        query: { saved, before: pageParam ?? undefined, limit: PAGE_SIZE + 1 },
        schema: scansSchema,
      });
      const scans = fetched.slice(0, PAGE_SIZE);
      return { scans, next: fetched.length > PAGE_SIZE ? (scans.at(-1)?.id ?? null) : null };
    },
    getNextPageParam: (page) => page.next,
    select: scansIn,
    // It compares by index, so a new first scan would turn every other into a copy and redraw its row.
    structuralSharing: false,
  });
}

/** Null if the server holds no such scan. */
export const fetchScan = (api: ApiClient, scanId: string): Promise<Scan | null> =>
  api.request('GET', `/scans/${scanId}`, { schema: scanSchema }).catch((error) => {
    if (isRefusal(error, 'not_found')) return null;
    throw error;
  });

/** One of a position's scans, or null. The copy in its lists shows at once, and offline. */
export function useScan(positionId: string, scanId: string): UseQueryResult<Scan | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...queryKeys.scans(positionId), scanId],
    queryFn: async () => {
      const scan = await fetchScan(api, scanId);
      return scan?.positionId === positionId ? scan : null;
    },
    initialData: () => findCachedScan(queryClient, positionId, scanId),
    // Another device may have saved or deleted it since.
    initialDataUpdatedAt: 0,
    gcTime: 0,
  });
}

interface SaveScan {
  isSaved: boolean;
  isPending: boolean;
  toggle: () => void;
}

export function useSaveScan(scan: Scan): SaveScan {
  const api = useApi();
  const queryClient = useQueryClient();
  const [savedHere, setSavedHere] = useState<boolean>();
  const isSaved = savedHere ?? scan.saved;

  const { mutate, isPending } = useMutation({
    mutationFn: (saved: boolean) =>
      api.request('PATCH', `/scans/${scan.id}`, { body: { saved }, schema: scanSchema }),
    onSuccess: (changed) => {
      setSavedHere(changed.saved);
      cacheScan(queryClient, changed);
      hapticTap();
    },
    onError: (error) => showToast(messageOf(error)),
  });

  return {
    isSaved,
    isPending,
    toggle: () => {
      if (requireOnline()) mutate(!isSaved);
    },
  };
}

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
