import { SHARES_PER_CONTRACT } from '@/common/limits';
import { cellOf, cellsOf, hasDates, isLedger, type Meaning } from './columns';
import type { NumberReader } from './numbers';
import { looksLikeOption, type OptionTerms, partOptionName, readOptionTerms } from './option-names';
import type { HoldingRow } from './sections';
import type { Reason } from './skipped';
import { readStockSymbol } from './stock-symbols';

interface Entry {
  row: HoldingRow;
  /** Shares or contracts. Negative if sold. */
  quantity: number;
  /** The file calls it a tax lot. */
  isLot: boolean;
}

export interface StockEntry extends Entry {
  symbol: string;
}

export interface OptionEntry extends Entry {
  root: string;
  terms: OptionTerms | 'adjusted' | 'unreadOption';
}

export type HoldingEntry = StockEntry | OptionEntry;

const TOTAL = /^(sub-? ?|grand )?totals?:?$/i;
const TOTAL_LABEL =
  /^totals?\b(?! (stock|market|return))|\b(sub-?)?totals?:?$|^(sum|all accounts)$/i;
const CASH = /\*\*$|^\$?cash\b.|^pending\b|\bsweep\b|\bdeposit\b/i;
const BUY = /^(buy|bought|purchase)d?$/i;
const SELL = /^(sell|sold|sale)$/i;
const TRADE =
  /^(you )?(buy|bought|sell|sold|reinvest\w*|transfer\w*)\b|^(purchase|sale|dividend|split|order|trade)$/i;
const CLOSED = /^closed$/i;
const SHORT = /^(sold |sell )?short( (open )?(positions?|stocks?|sales?|options?))?:?$|^written$/i;
const LOT = /^(tax |open )?lots?( details?| \d+)?:?$/i;
const OPTION = /^(.* )?options?$|^(opt|puts?|calls?)$/i;
const FUND = /^(mutual|open.end) funds?:?$|^(cash (and|&) )?money.market( funds?)?$/i;
const OTHER_ASSET = /^(futures?|fut|forex|crypto\w*|cfds?|warrants?)$|\bon futures$/i;
const FOREIGN_MARKET =
  /^(tsx|tsxv|tse|lse|lon|asx|xetra|fra|fwb|etr|ibis|hkex|sehk|nse|bse|six|aeb|euronext|london|toronto|frankfurt|tokyo)\b/i;
const FOREIGN_MONEY = /[€£¥]|\b(CA?|AU?|HK)\$|\b(CAD|EUR|GBP|GBX|AUD|CHF|JPY|HKD)\b/;
const ADJUSTED = /\badj(usted)?\b|non.?standard|\((?!100 )\d+ shs\)/i;
const DATE = /^\d{1,4}[-/.]\w{1,3}[-/.]\d{2,4}\b/;

const MONEY: Meaning[] = ['price', 'value', 'cost', 'totalCost', 'costPerShare'];
export const NUMERIC: Meaning[] = ['shares', 'gain', ...MONEY];

function isForeign(row: HoldingRow): boolean {
  return (
    cellsOf(row, 'currency').some((currency) => !/^(usd|us ?\$|\$|us dollars?)$/i.test(currency)) ||
    FOREIGN_MARKET.test(cellOf(row, 'exchange')) ||
    MONEY.some((meaning) => FOREIGN_MONEY.test(cellOf(row, meaning)))
  );
}

function isTotal(row: HoldingRow, name: string): boolean {
  const label = name || (row.cells.find(Boolean) ?? '');
  return (
    [label, cellOf(row, 'accountName')].some((cell) => TOTAL_LABEL.test(cell)) ||
    row.cells.some((cell) => TOTAL.test(cell))
  );
}

/** CASH and USD are also listed symbols, which a price other than $1 gives away. */
function isCash(row: HoldingRow, name: string, numbers: NumberReader): boolean {
  if (!/^\$?(cash|usd)$/i.test(name)) return CASH.test(name || cellOf(row, 'description'));
  return (numbers.read(cellOf(row, 'price'), row.line) ?? 1) === 1;
}

/** An unquoted 1,200 would be read as 1, and would move the cells after it. */
function checkWidth({ cells, columns, line }: HoldingRow): void {
  const extra = cells.slice(columns.names.length).filter(Boolean);
  const hasPartedNumber = (): boolean =>
    cells.some((cell, at) => /^\W*\d{1,3}$/.test(cell) && /^\d{3}\b/.test(cells[at + 1] ?? ''));
  if (extra.length > 0 && (/^\W*\d[\d.]*$/.test(extra[0]!) || hasPartedNumber())) {
    throw new Error(
      `Line ${line} has more cells than its header, so a comma may have parted a number. Write 1200 for 1,200, or name every column.`,
    );
  }
}

function readQuantity(row: HoldingRow, numbers: NumberReader): number | null {
  const [first = null, ...others] = cellsOf(row, 'shares').map((it) => numbers.read(it, row.line));
  if (others.some((other) => other !== first)) {
    throw new Error(
      `Line ${row.line} has two different numbers of shares. Keep only the column of the shares that you hold.`,
    );
  }
  return first;
}

/** An option's terms stand in its symbol, in columns of their own, or in its description. */
function readOption(
  row: HoldingRow,
  name: string,
  tags: string[],
): Pick<OptionEntry, 'root' | 'terms'> | null {
  const description = cellOf(row, 'description');
  const [strike, expiry] = [cellOf(row, 'strike'), cellOf(row, 'expiry')];
  const isOption =
    looksLikeOption(name) ||
    (looksLikeOption(description) && /put|call/i.test(description)) ||
    tags.some((tag) => OPTION.test(tag)) ||
    /[1-9]/.test(strike);
  if (!isOption) return null;

  const [inName, inDescription] = [partOptionName(name), partOptionName(description)];
  const type = tags.find((tag) => /^(p|c|puts?|calls?)$/i.test(tag)) ?? '';
  const terms =
    readOptionTerms(inName.rest) ??
    readOptionTerms(`${expiry} ${type} ${strike}`) ??
    readOptionTerms(description);
  const root = inName.root || inDescription.root;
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

/** One dated purchase, outside a ledger, shows that its whole table is a list of trades. */
export const isLoggedTrade = (row: HoldingRow): boolean =>
  Boolean(row.columns.places.date) &&
  !isLedger(row.columns) &&
  [...cellsOf(row, 'tag'), ...cellsOf(row, 'action')].some((tag) => BUY.test(tag));

/** What one row of a table of holdings holds, or why it holds nothing of use. */
export function readRow(row: HoldingRow, numbers: NumberReader): HoldingEntry | Reason {
  const name = cellOf(row, 'symbol');
  const description = cellOf(row, 'description');
  const actions = hasDates(row.columns) ? cellsOf(row, 'action') : [];
  const ownTags = [...cellsOf(row, 'tag'), ...actions];
  const isTagged = (pattern: RegExp): boolean =>
    pattern.test(row.title) || ownTags.some((tag) => pattern.test(tag));

  if (isTotal(row, name)) return 'total';
  if (isCash(row, name, numbers)) return 'cash';
  if (DATE.test(name) || LOT.test(name)) return 'lot';
  if (!name && !looksLikeOption(description)) {
    return !description && row.cells.some((cell) => DATE.test(cell)) ? 'lot' : 'noSymbol';
  }

  const inLedger = isLedger(row.columns);
  const trade = ownTags.find((tag) => TRADE.test(tag)) ?? '';
  if (trade && !(inLedger && (BUY.test(trade) || SELL.test(trade)))) return 'transaction';
  if (/[1-9]/.test(cellOf(row, 'sale')) || ownTags.some((tag) => CLOSED.test(tag)))
    return 'transaction';
  if (isForeign(row)) return 'foreign';
  if (isTagged(FUND)) return 'fund';
  if (isTagged(OTHER_ASSET)) return 'otherAsset';

  const security = readOption(row, name, ownTags) ?? readStockSymbol(name);
  const isHeld = cellOf(row, 'shares') || /[1-9]/.test(cellOf(row, 'value'));
  if ('reason' in security) return isHeld ? security.reason : 'note';
  if (!isHeld) return 'noShares';
  checkWidth(row);
  const written = readQuantity(row, numbers);
  if (written === null && 'root' in security) {
    return { row, quantity: 0, isLot: false, root: security.root, terms: 'unreadOption' };
  }
  if (written === null) return 'badShares';
  if (written === 0) return 'noShares';

  const isShort = isTagged(SHORT);
  const quantity = isShort || SELL.test(trade) ? -Math.abs(written) : written;
  if ('symbol' in security && quantity < 0 && (isShort || !inLedger)) return 'short';
  return { row, quantity, isLot: isTagged(LOT) || LOT.test(description), ...security };
}
