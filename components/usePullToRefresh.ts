import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useTheme } from './theme';

/** The props of a RefreshControl, whose spinner shows until the promise settles. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    tintColor: colors.textMuted,
    onRefresh: () => {
      setRefreshing(true);
      void refresh?.().finally(() => setRefreshing(false));
    },
  };
}
