import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Fact, FoundWording } from '../../../common/wording/scan-wording';
import { Figure } from '../../../components/Figure';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { opacity, radius, spacing, useTheme } from '../../../components/theme';

interface OutcomePanelProps {
  wording: FoundWording;
  /** Screen readers say the outcome as soon as it appears. */
  announced?: boolean;
}

/** The whole answer at a glance, and then as a sentence. */
export function OutcomePanel({ wording, announced }: OutcomePanelProps): ReactElement {
  const { colors } = useTheme();
  const { headline, keyFigures, outcome, givenUp } = wording;
  return (
    <Stack gap="lg" style={[styles.panel, { backgroundColor: colors.panel }]}>
      <View accessible>
        <Text variant="detail" color="onPanelMuted" strong>
          {headline.label}
        </Text>
        <Figure color="onPanel">{headline.value}</Figure>
      </View>
      <Stack gap="sm">
        {keyFigures.map((figure) => (
          <KeyFigure key={figure.label} {...figure} />
        ))}
      </Stack>
      <View style={[styles.rule, { backgroundColor: colors.onPanelMuted }]} />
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
  <Inline spread gap="md" accessible style={styles.keyFigure}>
    <View style={styles.part}>
      <Text color="onPanel">{label}</Text>
      {detail !== undefined && (
        <Text variant="caption" color="onPanelMuted">
          {detail}
        </Text>
      )}
    </View>
    <Text variant="title" color="onPanel" style={styles.part}>
      {value}
    </Text>
  </Inline>
);

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, borderRadius: radius.group },
  rule: { height: StyleSheet.hairlineWidth, opacity: opacity.disabled },
  keyFigure: { alignItems: 'baseline', rowGap: 0 },
  part: { flexShrink: 1 },
});
