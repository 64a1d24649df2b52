import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '@/components/text-scale';
import { spacing } from '@/components/theme';

/** From this text size on, half a line is too narrow for a field's label. */
const STACKED_FROM_SCALE = 1.2;

/** Two short fields side by side. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const isBeside = useTextScale() < STACKED_FROM_SCALE;
  return (
    <View style={[styles.pair, isBeside && styles.beside]}>
      <View style={isBeside && styles.half}>{children[0]}</View>
      <View style={isBeside && styles.half}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  beside: { flexDirection: 'row' },
  half: { flex: 1 },
});
