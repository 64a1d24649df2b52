import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/Text';
import { spacing, useTheme } from '@/components/theme';
import { useIsOnline, useRefreshFailure } from '@/src/hooks/connection';

const CAUSES = {
  offline: 'Offline',
  outage: 'The server is not answering',
  unreadable: 'This app needs an update',
};

interface OfflineFrameProps {
  hasHeader: boolean;
  children: ReactNode;
}

/** Puts a line above a screen while what it shows comes from the device and not the server. */
export function OfflineFrame({ hasHeader, children }: OfflineFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const failure = useRefreshFailure();
  const cause = isOnline ? failure : 'offline';
  const hasLine = cause !== null;
  const paddingTop = spacing.sm + (hasHeader ? 0 : insets.top);

  return (
    <>
      {hasLine && (
        <View style={[styles.line, { backgroundColor: colors.cautionSoft, paddingTop }]}>
          <Text variant="caption" color="caution" align="center" strong announced>
            {`${CAUSES[cause]}. Showing what was last loaded.`}
          </Text>
        </View>
      )}
      {/* The line has cleared the status bar already. */}
      <SafeAreaInsetsContext value={hasLine ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
