/** Words that say what kind of thing a company or share is, and not which. */
const GENERIC_WORDS = new Set(
  `adr ads ag american and class co common companies company corp corporation depositary etf fund
  group holding holdings inc incorporated limited llc lp ltd new nv of ordinary plc sa se series
  share shares stock the trust units`.split(/\s+/),
);
const MIN_STEM_LENGTH = 4;

const tellingWords = (name: string): string[] =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/['’.\p{M}]/gu, '')
    .split(/[^a-z0-9]+/)
    .filter((word) => word.length > 1 && !GENERIC_WORDS.has(word));

/** Whether a word of one name is in the other, also run together: Exxon Mobil and ExxonMobil. */
const isEchoed = (words: string[], others: string[]): boolean =>
  words.some(
    (word) =>
      others.includes(word) || (word.length >= MIN_STEM_LENGTH && others.join('').includes(word)),
  );

/** Sources spell one company's name in many ways, and some give only its symbol. */
export function areDifferentCompanies(
  symbol: string,
  former: string | null,
  current: string | null,
): boolean {
  if (former === current || !former || !current || former === symbol || current === symbol)
    return false;
  const [before, after] = [tellingWords(former), tellingWords(current)];
  if (before.length === 0 || after.length === 0) return false;
  return !isEchoed(before, after) && !isEchoed(after, before);
}
