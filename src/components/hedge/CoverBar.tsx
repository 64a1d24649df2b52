import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cover } from '../../../common/wording/scan-wording';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing, useTheme } from '../../../components/theme';

/** The shares as one bar: solid where they are protected, an empty outline where not. */
export function CoverBar({ cover }: { cover: Cover }): ReactElement {
  const { colors } = useTheme();
  const { protectedFraction, protectedLabel, unprotectedLabel } = cover;
  return (
    <Stack gap="sm" accessible style={styles.cover}>
      <View style={styles.bar}>
        <View style={[styles.part, { flex: protectedFraction, backgroundColor: colors.accent }]} />
        {unprotectedLabel !== null && (
          <View
            style={[
              styles.part,
              styles.empty,
              { flex: 1 - protectedFraction, borderColor: colors.outline },
            ]}
          />
        )}
      </View>
      <Inline spread>
        <Text variant="caption" color="accent" strong>
          {protectedLabel}
        </Text>
        {unprotectedLabel !== null && (
          <Text variant="caption" color="textMuted" strong>
            {unprotectedLabel}
          </Text>
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cover: { paddingTop: spacing.xs },
  bar: { flexDirection: 'row', gap: spacing.xs },
  // One bare share in a million still shows.
  part: { minWidth: spacing.sm, height: spacing.md, borderRadius: spacing.xs },
  empty: { borderWidth: 1.5 },
});
