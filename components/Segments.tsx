import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { singlePress } from './single-press';
import { Text } from './Text';
import { opacity, radius, size, spacing, useTheme } from './theme';

interface Segment {
  /** What a screen reader says. */
  label: string;
  /** The label as drawn, where it has more lines than one. */
  lines?: string[];
  value?: string;
  /** Small print under the value. */
  caption?: string;
  isSelected: boolean;
  onSelect: () => void;
}

interface SegmentsProps {
  /** What a screen reader calls the whole. */
  label: string;
  segments: Segment[];
}

/** One choice among a few, side by side. They move to a second line when they do not fit. */
export function Segments({ label, segments }: SegmentsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {segments.map((segment) => (
        <SegmentButton key={segment.label} {...segment} />
      ))}
    </View>
  );
}

function SegmentButton({
  label,
  lines = [label],
  value,
  caption,
  isSelected,
  onSelect,
}: Segment): ReactElement {
  const { colors } = useTheme();
  const muted = isSelected ? 'accent' : 'textMuted';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={singlePress(() => isSelected || onSelect())}
      style={({ pressed }) => [
        styles.segment,
        value === undefined && caption === undefined && styles.centred,
        isSelected && { backgroundColor: colors.accentSoft, borderColor: colors.accent },
        pressed &&
          (isSelected ? { opacity: opacity.pressed } : { backgroundColor: colors.pressed }),
      ]}
    >
      <Text variant="caption" color={muted} align="center" strong={isSelected}>
        {lines.join('\n')}
      </Text>
      {value !== undefined && (
        <Text variant="detail" color={isSelected ? 'accent' : 'text'} align="center" strong>
          {value}
        </Text>
      )}
      {caption !== undefined && (
        <Text variant="caption" color={muted} align="center">
          {caption}
        </Text>
      )}
    </Pressable>
  );
}

const INSET = spacing.xs / 2;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: INSET, borderRadius: radius.group },
  segment: {
    flexGrow: 1,
    minWidth: size.target,
    maxWidth: '100%',
    minHeight: size.target,
    paddingVertical: spacing.xs,
    paddingHorizontal: INSET,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  centred: { justifyContent: 'center' },
});
