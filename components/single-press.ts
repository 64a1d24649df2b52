import type { GestureResponderEvent } from 'react-native';

/**
 * Ignores the second half of a browser's double click. Screens there change with no animation, so
 * it would land on whatever the next screen has under the pointer.
 */
export const singlePress =
  (onPress: () => void) =>
  (event?: GestureResponderEvent): void => {
    const click = event?.nativeEvent;
    const isRepeat = click && 'detail' in click && Number(click.detail) > 1;
    if (!isRepeat) onPress();
  };
