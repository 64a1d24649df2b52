import { useWindowDimensions } from 'react-native';

/** A length that follows the reader's text size. On a phone the system scales it. */
export const scaledLength = (points: number, _maxScale: number): number => points;

/** The reader's text size, where 1 is the default. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
