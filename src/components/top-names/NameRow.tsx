import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TopName } from '../../../common/api/top-names';
import { formatChange, formatPrice } from '../../../common/format';
import { describeMove, describeProtection } from '../../../common/wording/describe-top-names';
import { Badge } from '../../../components/Badge';
import { Cell } from '../../../components/Cell';
import { Inline } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useTextScale } from '../../../components/text-scale';
import { type ColorName, spacing } from '../../../components/theme';
import { RankMove } from './RankMove';

const HELD = 'You hold this';
const WHEN_POSTED = 'when posted';
const RANK_COLUMN_WIDTH = 32;
/** From this text size on, the words need the whole width of the row. */
const STACKED_FROM_SCALE = 1.25;

const colorOf = (change: string | null): ColorName =>
  change?.startsWith('+') ? 'gain' : change?.startsWith('−') ? 'loss' : 'textMuted';

interface NameRowProps {
  item: TopName;
  isHeld: boolean;
  /** The other rows have a current price and this one has not. */
  isPriceOlder: boolean;
  onPress: () => void;
}

export function NameRow({ item, isHeld, isPriceOlder, onPress }: NameRowProps): ReactElement {
  const scale = useTextScale();

  const { price, prevClose } = item.quote ?? item.posted;
  const change = prevClose ? formatChange(prevClose, price) : null;
  const priceNote = isPriceOlder ? WHEN_POSTED : change;
  const name = item.name === item.symbol ? null : item.name;
  const protection = describeProtection(item.posted.protection);
  const spoken = [
    `Rank ${item.rank}`,
    item.symbol,
    name,
    describeMove(item),
    formatPrice(price),
    isPriceOlder ? WHEN_POSTED : change && `${change} on the day`,
    protection,
    isHeld && HELD,
  ];

  const parts = {
    rank: <Text variant="headline">{item.rank}</Text>,
    move: <RankMove item={item} />,
    symbol: <Text variant="headline">{item.symbol}</Text>,
    held: isHeld && <Badge label={HELD} tone="accent" />,
    price: <Text strong>{formatPrice(price)}</Text>,
    change: priceNote !== null && (
      <Text variant="detail" color={colorOf(priceNote)}>
        {priceNote}
      </Text>
    ),
    name: name !== null && (
      <Text variant="detail" color="textMuted">
        {name}
      </Text>
    ),
    protection: <Text variant="caption">{protection}</Text>,
  };

  return (
    <Cell onPress={onPress} accessibilityLabel={spoken.filter(Boolean).join(', ')} chevron={false}>
      {scale >= STACKED_FROM_SCALE ? (
        <>
          <Inline gap="md">
            {parts.rank}
            {parts.symbol}
            {parts.move}
          </Inline>
          {parts.name}
          <Inline gap="md">
            {parts.price}
            {parts.change}
          </Inline>
          {parts.protection}
          {parts.held}
        </>
      ) : (
        <View style={styles.columns}>
          <View style={[styles.rank, { width: RANK_COLUMN_WIDTH * scale }]}>
            {parts.rank}
            {parts.move}
          </View>
          <View style={styles.body}>
            <View style={styles.columns}>
              <View style={styles.fill}>
                <Inline>
                  {parts.symbol}
                  {parts.held}
                </Inline>
                {parts.name}
              </View>
              <View style={styles.figures}>
                {parts.price}
                {parts.change}
              </View>
            </View>
            {parts.protection}
          </View>
        </View>
      )}
    </Cell>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  rank: { alignItems: 'center', marginLeft: -spacing.xs },
  body: { flex: 1, gap: spacing.xs },
  fill: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
