import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE_MS } from '@/common/dates';
import { queryKeys } from '@/src/utils/query-keys';

/** Refreshes the positions' prices every minute while the app is in front. */
export function useLivePrices(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const timer = setInterval(() => {
      if (!focusManager.isFocused()) return;
      void queryClient.refetchQueries({ queryKey: queryKeys.positions }, { cancelRefetch: false });
    }, MINUTE_MS);
    return () => clearInterval(timer);
  }, [queryClient]);
}
