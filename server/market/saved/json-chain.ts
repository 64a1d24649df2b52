import * as z from 'zod';
import { MAX_PRICE_DOLLARS } from '@/common/limits';
import type { OptionContract } from '@/server/hedge/contract';
import {
  A_SHARE_PRICE,
  checkContractCount,
  COUNT,
  isDate,
  MAX_OPEN_INTEREST,
  PRICE,
  refuse,
  sharePrice,
  stockSymbol,
} from '../chain-values';
import type { Chain, MarketQuote } from '../market-data';

// Each message is what belongs in the field.

const NUMBER_AS_TEXT = /^\s*\d+(\.\d+)?\s*$/;
const INSTANT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)$/i;
const AN_INSTANT = 'a time with its zone, such as 2026-07-14T19:56:09Z';

function instantOf(text: string): number {
  const [, date = '', time, zone = ''] = INSTANT.exec(text.trim()) ?? [];
  return isDate(date) ? Date.parse(`${date}T${time}${zone.toUpperCase()}`) : NaN;
}

/** Takes the spellings that people and other programs use for a number, or for none. */
function respelled(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return NUMBER_AS_TEXT.test(value) ? Number(value) : value || null;
}
const lenient = <Value>(rule: z.ZodType<Value>): z.ZodType<Value> => z.preprocess(respelled, rule);

const price = z.number(PRICE.expected).min(0).max(MAX_PRICE_DOLLARS);
const count = z.int(COUNT.expected).min(0).max(MAX_OPEN_INTEREST);
// A garbled name would pass for another company's, and its row would drop out unnoticed.
const symbol = z.string('a symbol').regex(/^[ -~]*$/);

const quoteSchema = z.object(
  {
    symbol: z.unknown().transform((written) => stockSymbol('quote.symbol', written)),
    name: z.string().trim().catch(''),
    price: lenient(z.unknown().transform(sharePrice).pipe(z.number(A_SHARE_PRICE))),
    prevClose: lenient(price.nullish()).transform(sharePrice),
    asOf: z.string(AN_INSTANT).transform(instantOf).pipe(z.number(AN_INSTANT).positive()),
  },
  'an object with symbol, price and asOf',
);

const contractSchema = z.object(
  {
    symbol: symbol.min(1),
    type: z.preprocess(
      (type) => String(type).trim().toLowerCase(),
      z.enum(['put', 'call'], '"put" or "call"'),
    ),
    strike: lenient(price),
    expiry: z.preprocess((date) => String(date).trim(), z.iso.date('a date written as YYYY-MM-DD')),
    bid: lenient(price.nullable().default(null)),
    ask: lenient(price.nullable().default(null)),
    openInterest: lenient(count.nullable().default(null)),
    root: symbol.nullish().transform((root) => root || undefined),
    contractSize: lenient(count.nullish()).transform((size) => size ?? undefined),
  },
  'an object',
);

const fileSchema = z.looseObject({}, 'an object with quote and contracts');

function read<Value>(place: string, schema: z.ZodType<Value>, written: unknown): Value {
  const { data, error } = schema.safeParse(written);
  if (!error) return data;
  const { path, message } = error.issues[0]!;
  const found = path.length > 0 ? (written as Record<PropertyKey, unknown>)[path[0]!] : written;
  return refuse([place, ...path].join('.'), found, message);
}

export function readJsonQuote(written: unknown): MarketQuote {
  const { asOf, name, ...quote } = read('quote', quoteSchema, written);
  return { ...quote, name: name || null, asOfMs: asOf };
}

/** Row by row, since zod would list every fault of a long file before we could name the first. */
function readContracts(rows: unknown): OptionContract[] {
  if (!Array.isArray(rows)) refuse('contracts', rows, 'a list');
  checkContractCount(rows.length);
  return rows.map((row, index) => read(`contracts[${index}]`, contractSchema, row));
}

export function readJsonChain(json: unknown): Chain {
  const { quote, contracts } = read('The JSON', fileSchema, json);
  return { quote: readJsonQuote(quote), contracts: readContracts(contracts) };
}
