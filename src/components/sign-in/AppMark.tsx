import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { spacing } from '@/components/theme';

export const AppMark = (): ReactElement => (
  <Image source={require('@/assets/favicon.png')} style={styles.mark} alt="" aria-hidden />
);

const styles = StyleSheet.create({ mark: { width: 64, height: 64, marginTop: spacing.xxl } });
