import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { TopNamesList } from '../../../common/api/top-names';
import { describeList } from '../../../common/wording/describe-top-names';
import { Group } from '../../../components/Group';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { usePositions } from '../../hooks/usePositions';
import { PriceLabel } from '../positions/PriceLabel';
import { NameRow } from './NameRow';

interface RankedListProps {
  list: TopNamesList;
  heading: string;
  /** Why this is the list on show. */
  note?: string;
}

/** A list's date, its ten names and the small print. A tap on a name starts its hedge. */
export function RankedList({ list, heading, note }: RankedListProps): ReactElement {
  const navigation = useNavigation();
  const held = new Set(usePositions().data?.map(({ symbol }) => symbol));
  const { lead, stamp, hasCurrentPrices, smallPrint } = describeList(list);

  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Text variant="title" heading={2}>
          {heading}
        </Text>
        <Text variant="detail" color="textMuted">
          {note === undefined ? lead : `${note} ${lead}`}
        </Text>
      </Stack>
      {stamp && <PriceLabel stamp={stamp} />}
      <Group note={smallPrint}>
        {list.items.map((item) => (
          <NameRow
            key={item.symbol}
            item={item}
            isHeld={held.has(item.symbol)}
            isPriceOlder={hasCurrentPrices && item.quote === null}
            onPress={() => navigation.navigate('PositionForm', { symbol: item.symbol })}
          />
        ))}
      </Group>
    </Stack>
  );
}
