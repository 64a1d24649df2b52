import type { Position } from '@/common/api/positions';
import type { Quote } from '@/common/api/quotes';
import { valueOfShares } from '@/common/money';

/** A move in value, in dollars. */
export interface Move {
  from: number;
  to: number;
}

export interface Holdings {
  value: number;
  /** Null unless every price has a previous close: a part would pass for the whole. */
  sincePreviousClose: Move | null;
  /** Its label holds for the total. */
  oldestQuote: Quote;
  unpricedCount: number;
}

const sumDollars = (amounts: number[]): number =>
  amounts.reduce((cents, dollars) => cents + Math.round(dollars * 100), 0) / 100;

/** What the positions that have a price are worth together, or null if none has one. */
export function totalHoldings(positions: Position[]): Holdings | null {
  const priced = positions.flatMap(({ shares, quote }) => (quote ? { shares, quote } : []));
  if (priced.length === 0) return null;

  const value = sumDollars(priced.map(({ shares, quote }) => valueOfShares(shares, quote.price)));
  const closes = priced.flatMap(({ shares, quote }) =>
    quote.prevClose ? valueOfShares(shares, quote.prevClose) : [],
  );
  return {
    value,
    sincePreviousClose:
      closes.length === priced.length ? { from: sumDollars(closes), to: value } : null,
    oldestQuote: priced
      .map(({ quote }) => quote)
      .reduce((a, b) => (Date.parse(b.asOf) < Date.parse(a.asOf) ? b : a)),
    unpricedCount: positions.length - priced.length,
  };
}
