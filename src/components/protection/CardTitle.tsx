import type { ReactElement } from 'react';
import { IconText } from '@/components/IconText';
import { Text } from '@/components/Text';

interface CardTitleProps {
  title: string;
  needsAttention: boolean;
}

export function CardTitle({ title, needsAttention }: CardTitleProps): ReactElement {
  const color = needsAttention ? 'caution' : 'accent';
  return (
    <IconText icon={needsAttention ? 'alert-circle' : 'shield'} color={color}>
      <Text variant="headline" heading={2} color={color}>
        {title}
      </Text>
    </IconText>
  );
}
