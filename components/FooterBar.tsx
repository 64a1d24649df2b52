import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, spacing, useTheme } from './theme';

interface FooterBarProps {
  /** The height of the home bar, where the footer stands on it. */
  bottomInset: number;
  children: ReactNode;
}

/** A screen's actions, pinned under what scrolls. */
export function FooterBar({ bottomInset, children }: FooterBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { borderTopColor: colors.separator }]}>
      <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { ...column, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
