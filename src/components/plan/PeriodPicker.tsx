import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { countOf } from '@/common/format';
import { PRICED_PERIODS } from '@/common/limits';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { opacity, radius, size, spacing, useTheme } from '@/components/theme';

const PERIODS = PRICED_PERIODS.filter((months) => months !== null);
const LABEL = 'How long';

interface PeriodPickerProps {
  months: number;
  onChange: (months: number) => void;
}

export function PeriodPicker({ months, onChange }: PeriodPickerProps): ReactElement {
  const { colors } = useTheme();
  // A plan made through the API can have any period.
  const periods = [...new Set([...PERIODS, months])].sort((a, b) => a - b);
  return (
    <Stack gap="xs">
      <Text variant="detail" strong>
        {LABEL}
      </Text>
      <Inline role="radiogroup" aria-label={LABEL} style={styles.choices}>
        {periods.map((period) => {
          const isChosen = period === months;
          return (
            <Pressable
              key={period}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(period)}
              style={({ pressed }) => [
                styles.choice,
                isChosen
                  ? {
                      borderColor: colors.accent,
                      backgroundColor: colors.accentSoft,
                    }
                  : { borderColor: colors.outline },
                pressed && { opacity: opacity.pressed },
              ]}
            >
              <Text color={isChosen ? 'accent' : 'text'} strong={isChosen} align="center">
                {countOf(period, 'month')}
              </Text>
            </Pressable>
          );
        })}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  choices: { rowGap: spacing.sm },
  choice: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
