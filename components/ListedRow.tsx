import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hairline } from './Group';
import { radius, useTheme } from './theme';

interface ListedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a Group, for lists that draw each row by itself. */
export function ListedRow({ isFirst, isLast, children }: ListedRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Hairline />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.group, borderTopRightRadius: radius.group },
  last: { borderBottomLeftRadius: radius.group, borderBottomRightRadius: radius.group },
});
