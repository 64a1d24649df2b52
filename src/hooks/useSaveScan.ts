import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { type Scan, scanSchema } from '@/common/api/scans';
import { useApi } from '@/src/context/api-context';
import { messageOf } from '@/src/utils/api-problem';
import { hapticTap } from '@/src/utils/haptics';
import { requireOnline } from '@/src/utils/require-online';
import { cacheScan } from '@/src/utils/scan-cache';
import { showToast } from '@/src/utils/toast';

interface SaveScan {
  isSaved: boolean;
  isPending: boolean;
  toggle: () => void;
}

export function useSaveScan(scan: Scan): SaveScan {
  const api = useApi();
  const queryClient = useQueryClient();
  const [isSaved, setIsSaved] = useState(scan.saved);

  const { mutate, isPending } = useMutation({
    mutationFn: (saved: boolean) =>
      api.request('PATCH', `/scans/${scan.id}`, { body: { saved }, schema: scanSchema }),
    onSuccess: (changed) => {
      setIsSaved(changed.saved);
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
