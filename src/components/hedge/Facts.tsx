import type { ReactElement } from 'react';
import type { FoundWording } from '@/common/wording/scan/scan-wording';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';

export const Facts = ({ wording }: { wording: FoundWording }): ReactElement => (
  <Group title="The facts">
    {wording.facts.map(({ label, value, detail }) => (
      <Row key={label} label={label} value={value} valueDetail={detail} />
    ))}
  </Group>
);
