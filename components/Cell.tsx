import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { singlePress } from './single-press';
import { size, spacing, useTheme } from './theme';

interface PressedCell extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'disabled'
> {
  onPress: () => void;
  accessibilityLabel: string;
  /** On by default: the press opens another screen. */
  chevron?: boolean;
}

interface StillCell {
  onPress?: undefined;
  /** Ticks the line, where its neighbours have their chevrons. */
  checked?: boolean;
}

type CellProps = { children: ReactNode } & (PressedCell | StillCell);

const MARK_SIZE = 18;

/** One line of a Group, with any content. Row is the usual one. */
export function Cell({ children, ...props }: CellProps): ReactElement {
  const { colors } = useTheme();
  const content = <View style={styles.content}>{children}</View>;
  if (!props.onPress) {
    return (
      <View style={styles.cell}>
        {content}
        {props.checked && <Icon name="check" color="accent" size={MARK_SIZE} />}
      </View>
    );
  }

  const { onPress, chevron = true, ...pressable } = props;
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={singlePress(onPress)}
      style={({ pressed }) => [
        styles.cell,
        { backgroundColor: pressed ? colors.pressed : colors.surface },
      ]}
    >
      {content}
      {chevron && <Icon name="chevron-right" color="outline" size={MARK_SIZE} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: spacing.xs },
});
