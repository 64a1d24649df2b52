import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { singlePress } from './single-press';
import { radius, size, useTheme } from './theme';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
}

/** For a header, where there is no room for a word. */
export function IconButton({ icon, label, onPress }: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={singlePress(onPress)}
      style={({ pressed }) => [styles.button, pressed && { backgroundColor: colors.pressed }]}
    >
      <Icon name={icon} color="accent" size={24} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
