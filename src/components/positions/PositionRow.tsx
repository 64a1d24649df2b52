import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { Position } from '@/common/api/positions';
import { countOf, formatPercent, formatPrice } from '@/common/format';
import { valueOfShares } from '@/common/money';
import { NO_LONGER_QUOTED } from '@/common/wording/prices';
import { Badge } from '@/components/Badge';
import { Inline } from '@/components/Stack';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { Text } from '@/components/Text';

interface PositionRowProps {
  position: Position;
  onDelete: (position: Position) => Promise<unknown>;
}

export const PositionRow = memo(function PositionRow({
  position,
  onDelete,
}: PositionRowProps): ReactElement {
  const navigation = useNavigation();
  const { id, symbol, shares, thresholdPct, quote } = position;
  const value = quote ? formatPrice(valueOfShares(shares, quote.price)) : 'No price';
  const size = countOf(shares, 'share') + (quote ? ` at ${formatPrice(quote.price)}` : '');
  const mark = quote?.noLongerQuoted ? `${NO_LONGER_QUOTED}: last known price` : null;
  const threshold = `${formatPercent(thresholdPct)} threshold`;

  return (
    <SwipeToDelete
      rowLabel={[symbol, value, size, threshold, mark].filter(Boolean).join(', ')}
      deleteLabel={`Delete ${symbol}`}
      onPress={() => navigation.navigate('PositionDetail', { positionId: id })}
      onDelete={() => onDelete(position)}
    >
      <Inline spread>
        <Text variant="headline">{symbol}</Text>
        <Text strong={quote !== null} color={quote ? 'text' : 'textMuted'}>
          {value}
        </Text>
      </Inline>
      <Inline spread>
        <Text variant="detail" color="textMuted">
          {size}
        </Text>
        <Text variant="detail" color="textMuted">
          {threshold}
        </Text>
      </Inline>
      {mark !== null && (
        <Inline>
          <Badge tone="caution" label={mark} />
        </Inline>
      )}
    </SwipeToDelete>
  );
});
