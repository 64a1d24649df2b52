import { SHARES_PER_CONTRACT } from '@/common/limits';
import { cellOf } from './columns';
import type { NumberReader } from './numbers';
import { looksLikeOption, type OptionTerms, partOptionName, readOptionTerms } from './option-names';
import type { HoldingRow } from './sections';

export interface RowOption {
  root: string;
  terms: OptionTerms | 'adjusted' | 'unreadOption';
}

/** "Stocks / Options" holds both. */
const OPTION = /^(?!.*([/&]| and ))(.* )?options?$|^(opt|puts?|calls?)$/i;
const OPTION_TYPE = /^(?:\w+ (?=put|call))?(p|c|put|call)s?$/i;
const DAY_OR_MONTH_FIRST = /^0?(\d|1[0-2])\/(?!0?\1\/)(0?\d|1[0-2])\//;
const ADJUSTED = /\badj(usted)?\b|non.?standard|\((?!100 )\d+ shs\)/i;

/** An option's terms stand in its symbol, in columns of their own, or in its description. */
export function readOption(
  row: HoldingRow,
  name: string,
  tags: string[],
  numbers: NumberReader,
): RowOption | null {
  const description = cellOf(row, 'description');
  const [strike, expiry] = [cellOf(row, 'strike'), cellOf(row, 'expiry')];
  const isOption =
    looksLikeOption(name) ||
    (looksLikeOption(description) && /put|call/i.test(description)) ||
    tags.some((tag) => OPTION.test(tag)) ||
    /[1-9]/.test(strike);
  if (!isOption) return null;

  const [inName, inDescription] = [partOptionName(name), partOptionName(description)];
  const root = inName.root || inDescription.root;
  if (!root && /^\d/.test(name)) {
    throw new Error(
      `Line ${row.line} is an option that does not name its stock. Use a download with a symbol on every row, such as thinkorswim's Account Statement.`,
    );
  }
  const type = tags.map((tag) => OPTION_TYPE.exec(tag)?.[1]).find(Boolean) ?? '';
  const isExpiryUnclear = numbers.isEuropean && DAY_OR_MONTH_FIRST.test(expiry);
  const terms =
    readOptionTerms(inName.rest) ??
    (isExpiryUnclear ? null : readOptionTerms(`${expiry} ${type} ${strike}`)) ??
    readOptionTerms(description);
  const multiplier = parseFloat(cellOf(row, 'multiplier')) || SHARES_PER_CONTRACT;
  const isAdjusted =
    /\d$/.test(root) ||
    multiplier !== SHARES_PER_CONTRACT ||
    ADJUSTED.test(`${name} ${description}`);
  return {
    root: root.replace(/\d$/, ''),
    terms: isAdjusted ? 'adjusted' : (terms ?? 'unreadOption'),
  };
}
