import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { needsAttention, type Standing } from '@/common/wording/protection/standing';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing, typeScale } from '@/components/theme';

const LOOKS = {
  none: { icon: 'shield-off', color: 'textMuted' },
  protected: { icon: 'shield', color: 'accent' },
  attention: { icon: 'alert-circle', color: 'caution' },
} as const;

interface ProtectionLineProps {
  standing: Standing;
  text: string;
}

/** The last line of a row of Positions. */
export function ProtectionLine({ standing, text }: ProtectionLineProps): ReactElement {
  const calm = standing === 'none' ? LOOKS.none : LOOKS.protected;
  const { icon, color } = needsAttention(standing) ? LOOKS.attention : calm;
  return (
    <View style={styles.line}>
      <Icon name={icon} color={color} size={typeScale.detail.size} />
      <Text variant="detail" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
