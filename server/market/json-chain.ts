import type { CalendarDate } from '../../common/dates';
import type { OptionContract } from '../hedge/contract';
import {
  A_COUNT,
  A_PRICE,
  A_SHARE_PRICE,
  checkContractCount,
  isCount,
  isDate,
  isPrice,
  refuse,
  sharePrice,
  stockSymbol,
} from './chain-values';
import type { Chain, MarketQuote } from './market-data';

// Checked without zod, which takes longer to load than a whole `scan --chain` takes to run.

type Fields = Record<string, unknown>;

const NUMBER_AS_TEXT = /^\s*\d+(\.\d+)?\s*$/;
const INSTANT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)$/i;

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
  if (!isPrice(prevClose)) refuse('quote.prevClose', prevClose, A_PRICE);
  return {
    symbol: stockSymbol('quote.symbol', quote.symbol),
    name: (typeof quote.name === 'string' && quote.name.trim()) || null,
    price: sharePrice(numeric(quote.price)) ?? refuse('quote.price', quote.price, A_SHARE_PRICE),
    prevClose: sharePrice(prevClose),
    asOfMs: readInstant(quote.asOf),
  };
}

function readContracts(rows: unknown): OptionContract[] {
  if (!Array.isArray(rows)) refuse('contracts', rows, 'a list');
  checkContractCount(rows.length);
  const knownDates = new Set<unknown>();
  let index = 0;

  const wrong = (field: string, value: unknown, expected: string): never =>
    refuse(`contracts[${index}].${field}`, value, expected);

  function price(field: string, value: unknown): number {
    const number = numeric(value);
    return isPrice(number) ? number : wrong(field, value, A_PRICE);
  }

  function count(field: string, value: unknown): number {
    const number = numeric(value);
    return isCount(number) ? number : wrong(field, value, A_COUNT);
  }

  // A garbled name would pass for another company's, and its row would drop out unnoticed.
  const name = (field: string, value: unknown): string =>
    typeof value === 'string' && /^[ -~]+$/.test(value) ? value : wrong(field, value, 'a symbol');

  function type(value: unknown): OptionContract['type'] {
    if (value === 'put' || value === 'call') return value;
    const word = String(value).trim().toLowerCase();
    return word === 'put' || word === 'call' ? word : wrong('type', value, '"put" or "call"');
  }

  function expiry(value: unknown): CalendarDate {
    if (knownDates.has(value)) return value as CalendarDate;
    const date = typeof value === 'string' ? value.trim() : '';
    if (!isDate(date)) wrong('expiry', value, 'a date written as YYYY-MM-DD');
    knownDates.add(date);
    return date;
  }

  return rows.map((row: unknown, position) => {
    index = position;
    if (!isFields(row)) refuse(`contracts[${index}]`, row, 'an object');
    const { bid, ask, openInterest, root, contractSize } = row;
    return {
      symbol: name('symbol', row.symbol),
      type: type(row.type),
      strike: price('strike', row.strike),
      expiry: expiry(row.expiry),
      bid: isAbsent(bid) ? null : price('bid', bid),
      ask: isAbsent(ask) ? null : price('ask', ask),
      openInterest: isAbsent(openInterest) ? null : count('openInterest', openInterest),
      root: isAbsent(root) ? undefined : name('root', root),
      contractSize: isAbsent(contractSize) ? undefined : count('contractSize', contractSize),
    };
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
  return { quote: readQuote(file.quote), contracts: readContracts(file.contracts), isReplay: true };
}
