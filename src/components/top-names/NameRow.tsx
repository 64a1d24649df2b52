import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TopName } from '@/common/api/top-names';
import { formatChange, formatPrice } from '@/common/format';
import { describeMove, describeProtection } from '@/common/wording/top-names';
import { Badge } from '@/components/Badge';
import { Cell } from '@/components/Cell';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTextScale } from '@/components/text-scale';
import { type ColorName, spacing } from '@/components/theme';
import { RankMove } from './RankMove';

const HELD = 'You hold this';
const RANK_WIDTH = 22;
/** From this text size on, the words need the whole width of the row. */
const STACKED_FROM_SCALE = 1.25;

const colorOf = (change: string): ColorName =>
  change.startsWith('+') ? 'gain' : change.startsWith('−') ? 'loss' : 'textMuted';

interface NameRowProps {
  item: TopName;
  isHeld: boolean;
  /** The other rows have a current price and this one has not. */
  isPriceOlder: boolean;
  onPress: () => void;
}

export function NameRow({ item, isHeld, isPriceOlder, onPress }: NameRowProps): ReactElement {
  const scale = useTextScale();
  const isStacked = scale >= STACKED_FROM_SCALE;

  const { rank, symbol } = item;
  const { price, prevClose } = item.quote ?? item.posted;
  const change = isPriceOlder ? 'when posted' : prevClose && formatChange(prevClose, price);
  const name = item.name !== symbol && item.name;
  const protection = describeProtection(item.posted.protection);
  // What the row shows, in the same order, so that voice control finds it by those words.
  const label = [
    `Rank ${rank}`,
    symbol,
    describeMove(item),
    name,
    formatPrice(price),
    change,
    protection,
    isHeld && HELD,
  ];

  const rankText = (
    <Text color="textMuted" strong style={{ minWidth: isStacked ? 0 : RANK_WIDTH * scale }}>
      {rank}
    </Text>
  );
  const Figures = isStacked ? Inline : View;

  return (
    <Cell onPress={onPress} accessibilityLabel={label.filter(Boolean).join(', ')} chevron={false}>
      <View style={styles.beside}>
        {!isStacked && rankText}
        <View style={[styles.fill, styles.lines]}>
          <View style={isStacked ? styles.lines : styles.beside}>
            <View style={!isStacked && styles.fill}>
              <Inline>
                {isStacked && rankText}
                <Text variant="headline">{symbol}</Text>
                <RankMove item={item} />
              </Inline>
              {name ? (
                <Text variant="detail" color="textMuted" numberOfLines={isStacked ? 3 : 2}>
                  {name}
                </Text>
              ) : null}
            </View>
            <Figures style={!isStacked && styles.figures}>
              <Text strong>{formatPrice(price)}</Text>
              {change ? (
                <Text variant="detail" color={colorOf(change)}>
                  {change}
                </Text>
              ) : null}
            </Figures>
          </View>
          <ProtectionLine text={protection} />
          {isHeld && <Badge label={HELD} tone="accent" />}
        </View>
      </View>
    </Cell>
  );
}

/** The cost, where there is one, stands out from the words that repeat on every row. */
function ProtectionLine({ text }: { text: string }): ReactElement {
  const [words, cost] = text.split(': ');
  return (
    <Text variant="caption" color="textMuted">
      {cost === undefined ? words : `${words}: `}
      <Text variant="caption" strong>
        {cost}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: spacing.sm },
  lines: { gap: spacing.xs },
  fill: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
