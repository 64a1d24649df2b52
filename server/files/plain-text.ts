import { stripVTControlCharacters } from 'node:util';

// Control characters, broken surrogates, and the marks that reverse the direction of text.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\p{Bidi_Control}\u200b]/gu;

/** Text on one line, with nothing in it that a terminal or a screen would act on. */
export const plainText = (text: string): string =>
  stripVTControlCharacters(text).replace(UNPRINTABLE, ' ').replace(/\s+/g, ' ').trim();

const MAX_QUOTED_LENGTH = 40;

/** A file's cell, fit to repeat in a message. */
export function quoted(cell: string): string {
  const text = plainText(cell);
  return `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;
}
