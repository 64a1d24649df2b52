import { memo, type ReactElement } from 'react';
import { Cell } from '@/components/Cell';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TickCell } from '@/components/TickCell';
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

  return (
    <TickCell isTicked={choice.beginsTicked !== isToggled} onToggle={() => onToggle(choice.heldId)}>
      {content}
    </TickCell>
  );
});
