import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FoundWording } from '@/common/wording/scan/scan-wording';
import { Group } from '@/components/Group';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { opacity, spacing, useTheme } from '@/components/theme';

/** The order in words, and on its stub what a broker's form asks for. */
export const OrderTicket = ({ wording }: { wording: FoundWording }): ReactElement => (
  <Group title={wording.ordersHeading} padded>
    {wording.orders.map(({ instruction, explanation }) => (
      <Stack key={instruction} gap="xs">
        <Text variant="headline">{instruction}</Text>
        <Text variant="detail" color="textMuted">
          {explanation}
        </Text>
      </Stack>
    ))}
    {wording.ticket.map((fields, line) => (
      <Fragment key={line}>
        <TearLine />
        <Inline gap="md" style={styles.fields}>
          {fields.map(({ label, value }) => (
            <View key={label} accessible style={styles.field}>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text variant="detail" strong selectable>
                {value}
              </Text>
            </View>
          ))}
        </Inline>
      </Fragment>
    ))}
  </Group>
);

function TearLine(): ReactElement {
  const { colors } = useTheme();
  const notch = <View style={[styles.notch, { backgroundColor: colors.ground }]} />;
  return (
    <View style={styles.tearLine}>
      {notch}
      <View style={styles.dashWindow}>
        <View style={[styles.dashes, { borderColor: colors.outline }]} />
      </View>
      {notch}
    </View>
  );
}

const NOTCH_SIZE = spacing.lg;

const styles = StyleSheet.create({
  fields: { rowGap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  // Reaches past the group's edges, which cut each notch in half.
  tearLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -(spacing.lg + NOTCH_SIZE / 2),
    marginVertical: -NOTCH_SIZE / 2,
  },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: NOTCH_SIZE / 2 },
  // iOS dashes only a border that goes all the way round, so just its top edge is let through.
  dashWindow: { flex: 1, height: 1, overflow: 'hidden' },
  dashes: { height: spacing.xs, borderWidth: 1, borderStyle: 'dashed', opacity: opacity.disabled },
});
