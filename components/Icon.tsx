import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { type ColorName, useTheme } from './theme';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Always decoration: the word beside it, or its button's label, says what it means. */
export function Icon({ name, color = 'textMuted', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
