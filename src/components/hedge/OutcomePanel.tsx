import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Fact, FoundWording } from '@/common/wording/scan/scan-wording';
import { Figure } from '@/components/Figure';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radius, spacing, useTheme } from '@/components/theme';
import { CoverBar } from './CoverBar';

interface OutcomePanelProps {
  wording: FoundWording;
  /** Screen readers say the outcome as soon as it appears. */
  announced?: boolean;
}

/** The whole answer at a glance, and then as a sentence. */
export function OutcomePanel({ wording, announced }: OutcomePanelProps): ReactElement {
  const { colors } = useTheme();
  const { headline, keyFigures, cover, outcome, givenUp } = wording;
  return (
    <Stack gap="lg" style={[styles.panel, { backgroundColor: colors.panel }]}>
      <View accessible>
        <Text variant="detail" color="onPanelMuted" strong>
          {headline.label}
        </Text>
        <Figure color="onPanel">{headline.value}</Figure>
        {headline.detail !== undefined && (
          <Text color="onPanel" strong>
            {headline.detail}
          </Text>
        )}
      </View>
      <Stack gap="sm">
        {keyFigures.map((figure) => (
          <KeyFigure key={figure.label} {...figure} />
        ))}
      </Stack>
      <CoverBar cover={cover} />
      <Stack gap="sm">
        <Text variant="detail" color="onPanelMuted" announced={announced}>
          {outcome}
        </Text>
        {givenUp !== null && (
          <Text variant="detail" color="onPanelMuted">
            {givenUp}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

const KeyFigure = ({ label, value, detail }: Fact): ReactElement => (
  <View accessible>
    <Inline spread gap="md" style={styles.keyFigure}>
      <Text color="onPanel" style={styles.part}>
        {label}
      </Text>
      <Text variant="title" color="onPanel" style={styles.part}>
        {value}
      </Text>
    </Inline>
    {detail !== undefined && (
      <Text variant="caption" color="onPanelMuted">
        {detail}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, borderRadius: radius.group },
  keyFigure: { alignItems: 'baseline', rowGap: 0 },
  part: { flexShrink: 1 },
});
