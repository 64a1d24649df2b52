import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TopName } from '@/common/api/top-names';
import { describeMove } from '@/common/wording/top-names';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTextScale } from '@/components/text-scale';
import { spacing, typeScale } from '@/components/theme';

/** Places gained or lost since the previous list. Not green or red: those are for prices. */
export function RankMove({ item }: { item: TopName }): ReactElement | null {
  const { size, maxScale } = typeScale.caption;
  const iconSize = size * Math.min(useTextScale(), maxScale);
  const words = describeMove(item);
  if (words === null) return null;

  const isNew = item.move === 'new';
  return (
    <View style={styles.line}>
      {!isNew && <Icon name={item.move === 'up' ? 'arrow-up' : 'arrow-down'} size={iconSize} />}
      <Text variant="caption" color={isNew ? 'accent' : 'textMuted'} strong={isNew}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs / 2 },
});
