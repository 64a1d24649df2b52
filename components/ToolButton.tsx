import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { singlePress } from './single-press';
import { Text } from './Text';
import { useTextScale } from './text-scale';
import { radius, size, spacing, useTheme } from './theme';

/** From this text size on, a caption would crowd out the button beside it. */
const ICON_ONLY_FROM_SCALE = 1.3;

interface ToolButtonProps {
  icon: IconName;
  caption: string;
  accessibilityLabel: string;
  onPress: () => void;
  busy?: boolean;
}

/** An icon over a short word, for a lesser action beside a footer's main button. */
export function ToolButton({
  icon,
  caption,
  accessibilityLabel,
  onPress,
  busy = false,
}: ToolButtonProps): ReactElement {
  const { colors } = useTheme();
  const hasCaption = useTextScale() < ICON_ONLY_FROM_SCALE;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={busy}
      onPress={singlePress(onPress)}
      style={({ pressed }) => [
        styles.button,
        hasCaption && styles.captioned,
        pressed && { backgroundColor: colors.pressed },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors.accent} aria-hidden />
      ) : (
        <Icon name={icon} color="accent" size={hasCaption ? 20 : 28} />
      )}
      {hasCaption && (
        <Text variant="caption" color="accent" strong>
          {caption}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    minWidth: size.target,
    minHeight: size.control,
    borderRadius: radius.control,
  },
  captioned: { minWidth: size.target + spacing.md },
});
