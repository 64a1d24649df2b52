import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Cell } from './Cell';
import { IconText } from './IconText';
import { useTheme } from './theme';

interface TickCellProps {
  isTicked: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** A line of a Group that is one checkbox. */
export function TickCell({ isTicked, onToggle, children }: TickCellProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="checkbox"
      aria-checked={isTicked}
      onPress={onToggle}
      style={({ pressed }) => pressed && { backgroundColor: colors.pressed }}
    >
      <Cell>
        <IconText
          icon={isTicked ? 'check-square' : 'square'}
          color={isTicked ? 'accent' : 'outline'}
        >
          {children}
        </IconText>
      </Cell>
    </Pressable>
  );
}
