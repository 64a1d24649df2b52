import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Cell } from './Cell';
import { Icon } from './Icon';
import { Text } from './Text';
import { opacity, spacing, useTheme } from './theme';

/** By default the spring creeps on unseen for a second, and the row would ignore taps meanwhile. */
const SLIDE = { energyThreshold: 1e-4 };

interface SwipeToDeleteProps {
  children: ReactNode;
  /** What a screen reader says for the row, and for its delete action. */
  rowLabel: string;
  deleteLabel: string;
  onPress: () => void;
  /** The row slides back once this settles. */
  onDelete: () => Promise<unknown>;
}

/** A Cell that a swipe to the left opens on a Delete button. Screen readers get it as an action. */
export function SwipeToDelete({
  children,
  rowLabel,
  deleteLabel,
  onPress,
  onDelete,
}: SwipeToDeleteProps): ReactElement {
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  const remove = (): void => void onDelete().finally(() => swipeable.current?.close());

  const deleteButton = (): ReactElement => (
    <Pressable
      role="button"
      aria-label={deleteLabel}
      aria-hidden={!isOpen}
      disabled={!isOpen}
      onPress={remove}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.loss },
        pressed && { opacity: opacity.pressed },
      ]}
    >
      <Icon name="trash-2" color="surface" />
      <Text variant="caption" color="surface" strong>
        Delete
      </Text>
    </Pressable>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      animationOptions={SLIDE}
      renderRightActions={deleteButton}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
    >
      <Cell
        chevron={false}
        accessibilityLabel={rowLabel}
        accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
        onAccessibilityAction={remove}
        // In a browser, the mouse button's release at the end of a swipe is a press too.
        onPress={() => isOpen || onPress()}
      >
        {children}
      </Cell>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
