import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface ChoiceProps extends Pick<PressableProps, 'aria-label' | 'children' | 'style'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

interface KeyPress {
  nativeEvent: { key: string; repeat?: boolean };
  preventDefault: () => void;
}

/** A checkbox or radio button of any look. */
export function Choice({ isChecked, ...pressable }: ChoiceProps): ReactElement {
  // In a browser, Pressable takes Space only for buttons.
  const onKeyDown = (event: KeyPress): void => {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    if (!event.nativeEvent.repeat) pressable.onPress();
  };
  return <Pressable aria-checked={isChecked} {...pressable} {...{ onKeyDown }} />;
}
