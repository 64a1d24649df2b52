import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TopName } from '../../../common/api/top-names';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTextScale } from '../../../components/text-scale';
import { typeScale } from '../../../components/theme';

/** Places gained or lost since the previous list. Not green or red: those are for prices. */
export function RankMove({ item }: { item: TopName }): ReactElement | null {
  const iconSize = typeScale.caption.size * Math.min(useTextScale(), typeScale.caption.maxScale);
  const { move, rank, previousRank } = item;
  if (move === null || move === 'same') return null;
  if (previousRank === null) {
    return (
      <Text variant="caption" color="accent" strong>
        New
      </Text>
    );
  }
  return (
    <View style={styles.line}>
      <Icon name={move === 'up' ? 'arrow-up' : 'arrow-down'} size={iconSize} />
      <Text variant="caption" color="textMuted">
        {Math.abs(previousRank - rank)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center' } });
