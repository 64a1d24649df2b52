import type { CalendarDate } from '@/common/dates';
import type { OptionContract } from '@/server/hedge/contract';
import {
  A_SHARE_PRICE,
  checkContractCount,
  COUNT,
  isCount,
  isDate,
  isPrice,
  PRICE,
  refuse,
  type Rule,
  sharePrice,
  stockSymbol,
} from '../chain-values';
import type { Chain, MarketQuote } from '../market-data';

// Checked without zod: in a process that has just started, it takes longer than the scan itself.

type Fields = Record<string, unknown>;

const NUMBER_AS_TEXT = /^\s*\d+(\.\d+)?\s*$/;
const INSTANT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)$/i;

// A garbled name would pass for another company's, and its row would drop out unnoticed.
const NAME: Rule<string> = {
  accepts: (value): value is string => typeof value === 'string' && /^[ -~]+$/.test(value),
  expected: 'a symbol',
};
const TYPE: Rule<OptionContract['type']> = {
  accepts: (value) => value === 'put' || value === 'call',
  expected: '"put" or "call"',
};
const EXPIRY: Rule<CalendarDate> = {
  accepts: (value): value is CalendarDate => isDate(String(value)),
  expected: 'a date written as YYYY-MM-DD',
};

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const numeric = (value: unknown): unknown =>
  typeof value === 'string' && NUMBER_AS_TEXT.test(value) ? Number(value) : value;

const isAbsent = (value: unknown): boolean => value === null || value === undefined || value === '';

function readInstant(value: unknown): number {
  const [, date = '', time, zone = ''] = INSTANT.exec(String(value).trim()) ?? [];
  const instantMs = isDate(date) ? Date.parse(`${date}T${time}${zone.toUpperCase()}`) : NaN;
  return instantMs > 0
    ? instantMs
    : refuse('quote.asOf', value, 'a time with its zone, such as 2026-07-14T19:56:09Z');
}

function readQuote(quote: unknown): MarketQuote {
  if (!isFields(quote)) refuse('quote', quote, 'an object with symbol, price and asOf');
  const prevClose = isAbsent(quote.prevClose) ? 0 : numeric(quote.prevClose);
  if (!isPrice(prevClose)) refuse('quote.prevClose', prevClose, PRICE.expected);
  return {
    symbol: stockSymbol('quote.symbol', quote.symbol),
    name: (typeof quote.name === 'string' && quote.name.trim()) || null,
    price: sharePrice(numeric(quote.price)) ?? refuse('quote.price', quote.price, A_SHARE_PRICE),
    prevClose: sharePrice(prevClose),
    asOfMs: readInstant(quote.asOf),
  };
}

/** Takes the spellings that people and other programs use, and names what it cannot take. */
function readContract(row: unknown, place: string): OptionContract {
  if (!isFields(row)) refuse(place, row, 'an object');
  const field = <Value>(key: string, value: unknown, rule: Rule<Value>): Value =>
    rule.accepts(value) ? value : refuse(`${place}.${key}`, row[key], rule.expected);
  const optional = <Value>(key: string, value: unknown, rule: Rule<Value>): Value | undefined =>
    isAbsent(value) ? undefined : field(key, value, rule);
  return {
    symbol: field('symbol', row.symbol, NAME),
    type: field('type', String(row.type).trim().toLowerCase(), TYPE),
    strike: field('strike', numeric(row.strike), PRICE),
    expiry: field('expiry', String(row.expiry).trim(), EXPIRY),
    bid: optional('bid', numeric(row.bid), PRICE) ?? null,
    ask: optional('ask', numeric(row.ask), PRICE) ?? null,
    openInterest: optional('openInterest', numeric(row.openInterest), COUNT) ?? null,
    root: optional('root', row.root, NAME),
    contractSize: optional('contractSize', numeric(row.contractSize), COUNT),
  };
}

/** Most rows differ from the one before only in type and numbers, and need no more than this. */
function followOn(row: unknown, before: OptionContract): OptionContract | null {
  const { symbol, type, strike, expiry, bid, ask, openInterest, root, contractSize } = (row ??
    {}) as Fields;
  const isPlain =
    symbol === before.symbol &&
    expiry === before.expiry &&
    root === before.root &&
    contractSize === before.contractSize &&
    (type === 'put' || type === 'call') &&
    isPrice(strike) &&
    (bid === null || isPrice(bid)) &&
    (ask === null || isPrice(ask)) &&
    (openInterest === null || isCount(openInterest));
  if (!isPlain) return null;
  return {
    symbol,
    type,
    strike,
    expiry,
    bid,
    ask,
    openInterest,
    root,
    contractSize,
  } as OptionContract;
}

function readContracts(rows: unknown): OptionContract[] {
  if (!Array.isArray(rows)) refuse('contracts', rows, 'a list');
  checkContractCount(rows.length);
  let last: OptionContract | undefined;
  return rows.map((row: unknown, index) => {
    last = (last && followOn(row, last)) ?? readContract(row, `contracts[${index}]`);
    return last;
  });
}

export function parseJsonChain(text: string): Chain {
  let file: unknown;
  try {
    file = JSON.parse(text);
  } catch (cause) {
    throw new Error(`The file is not valid JSON: ${(cause as Error).message}.`, { cause });
  }
  if (!isFields(file)) refuse('The JSON', file, 'an object with quote and contracts');
  return { quote: readQuote(file.quote), contracts: readContracts(file.contracts) };
}
