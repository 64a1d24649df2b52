import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useTextScale } from './text-scale';
import { type ColorName, spacing } from './theme';

/** From this text size on, the words need the icon's width more than the icon does. */
const STACKED_FROM_SCALE = 1.5;

interface IconTextProps {
  icon: IconName;
  color?: ColorName;
  children: ReactNode;
}

/** Lines of text that hang beside an icon. */
export function IconText({ icon, color, children }: IconTextProps): ReactElement {
  const isStacked = useTextScale() >= STACKED_FROM_SCALE;
  return (
    <View style={isStacked ? styles.stacked : styles.beside}>
      <Icon name={icon} color={color} />
      <View style={[styles.lines, !isStacked && styles.fill]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: spacing.md },
  stacked: { gap: spacing.xs },
  lines: { gap: spacing.xs },
  fill: { flex: 1 },
});
