import { type ReactElement, useState } from 'react';
import type { EndDate, EndDates, ScanChoice } from '@/common/wording/scan/scan-wording';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';

interface EndDateListProps {
  endDates: EndDates;
  /** Without it, the dates are only there to read. */
  onChoose?: (choice: ScanChoice) => void;
}

export function EndDateList({ endDates, onChoose }: EndDateListProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const { heading, dates } = endDates;
  const highlights = dates.filter((date) => date.isHighlight);

  const rowOf = ({ date, term, cost, choice, ...end }: EndDate): ReactElement => (
    <Row
      key={date}
      label={date}
      detail={end.isCurrent ? 'This result' : term}
      value={end.hasHedge ? cost : undefined}
      valueDetail={end.hasHedge ? (end.costPerMonth ?? undefined) : cost}
      checked={end.isCurrent}
      onPress={onChoose && end.isOpen && !end.isCurrent ? () => onChoose(choice) : undefined}
    />
  );

  return (
    <Group title={heading}>
      {(showsAll ? dates : highlights).map(rowOf)}
      {highlights.length < dates.length && (
        <Row
          label={showsAll ? 'Fewer end dates' : 'All end dates'}
          icon={showsAll ? 'chevron-up' : 'chevron-down'}
          action="accent"
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Group>
  );
}
