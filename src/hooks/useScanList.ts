import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import * as z from 'zod';
import { type Scan, scanSchema } from '@/common/api/scans';
import { SCAN_PAGE_SIZE } from '@/common/limits';
import { useApi } from '@/src/context/api-context';
import { scanListKey, type ScanPage, scansIn } from '@/src/utils/scan-cache';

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
