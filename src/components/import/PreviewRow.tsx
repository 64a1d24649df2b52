import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Cell } from '@/components/Cell';
import { IconText } from '@/components/IconText';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import type { PreviewItem } from './preview-groups';

interface PreviewRowProps {
  item: PreviewItem;
  isToggled: boolean;
  onToggle: (heldId: string) => void;
}

export const PreviewRow = memo(function PreviewRow({
  item: { title, account, lines, choice },
  isToggled,
  onToggle,
}: PreviewRowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      <Inline spread>
        <Text strong>{title}</Text>
        {account ? (
          <Text variant="detail" color="textMuted">
            {account}
          </Text>
        ) : null}
      </Inline>
      {(isToggled && choice ? choice.linesIfToggled : lines).map((line) => (
        <Text key={line} variant="detail" color="textMuted">
          {line}
        </Text>
      ))}
    </>
  );
  if (!choice) return <Cell>{content}</Cell>;

  const isTicked = choice.beginsTicked !== isToggled;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => onToggle(choice.heldId)}
      style={({ pressed }) => pressed && { backgroundColor: colors.pressed }}
    >
      <Cell>
        <IconText
          icon={isTicked ? 'check-square' : 'square'}
          color={isTicked ? 'accent' : 'outline'}
        >
          {content}
        </IconText>
      </Cell>
    </Pressable>
  );
});
