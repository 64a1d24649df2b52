import type { ColorName } from '@/components/theme';

/** By the sign that is written, so that a change too small to show has no colour. */
export const colorOfChange = (change: string): ColorName =>
  change.startsWith('+') ? 'gain' : change.startsWith('−') ? 'loss' : 'textMuted';
