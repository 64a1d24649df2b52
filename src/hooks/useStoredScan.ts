import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Scan } from '@/common/api/scans';
import { findCachedScan } from '@/src/utils/scan-cache';

/** A scan from a position's lists. It stays, even if a refresh moves it off the pages loaded. */
export function useStoredScan(positionId: string, scanId: string): Scan | undefined {
  const queryClient = useQueryClient();
  const [scan] = useState(() => findCachedScan(queryClient, positionId, scanId));
  return scan;
}
