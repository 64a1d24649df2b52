import type { ReactElement, ReactNode } from 'react';
import { Cell } from './Cell';
import { Choice } from './Choice';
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
    <Choice
      role="checkbox"
      isChecked={isTicked}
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
    </Choice>
  );
}
