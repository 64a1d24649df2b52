const DEFAULT_FONT_PIXELS = 16;

/** In rem, because a browser applies its font size setting to nothing that is set in pixels. */
export const scaledLength = (points: number, maxScale: number): string =>
  `min(${points / DEFAULT_FONT_PIXELS}rem, ${points * maxScale}px)`;

let textScale: number | undefined;

/** Read once: asking for a computed style makes the browser lay the page out. */
export const useTextScale = (): number => readTextScale();

function readTextScale(): number {
  textScale ??=
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PIXELS;
  return textScale;
}
