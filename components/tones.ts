import type { ColorName } from './theme';

/** The fill and ink of a badge or a notice. */
export const TONES = {
  neutral: { fill: 'pressed', ink: 'textMuted' },
  accent: { fill: 'accentSoft', ink: 'accent' },
  caution: { fill: 'cautionSoft', ink: 'caution' },
  error: { fill: 'surface', ink: 'loss' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export type Tone = keyof typeof TONES;
