import { SYMBOL_NOT_FOUND } from '@/common/api/errors';
import type { Quote } from '@/common/api/quotes';
import { ApiError } from '../http/api-error';
import { messageOf } from '../log';
import { MarketError, type MarketQuote } from '../market/market-data';
import type { Services } from '../services';
import {
  isWorthStoring,
  type QuoteRow,
  readQuotes,
  storeQuotes,
  toQuote,
  toQuoteRow,
} from './stored-quotes';

/** How long a user waits for the source when stored quotes could be shown instead. */
const PATIENCE_MS = 2_000;

/** The source's answer, or the fallback if the source is down or slow. A late answer runs on. */
function promptly<Answer>(answer: Promise<Answer>, fallback: Answer): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, PATIENCE_MS, fallback);
    answer
      .then(resolve, (error: unknown) => {
        const isOutage = error instanceof MarketError && error.code !== 'unsupported_symbol';
        return isOutage ? resolve(fallback) : reject(error);
      })
      .finally(() => clearTimeout(timer));
  });
}

async function remember(
  { db, market, log }: Services,
  quotes: MarketQuote[],
  stored: Map<string, QuoteRow>,
): Promise<QuoteRow[]> {
  const rows = quotes.map((quote) => toQuoteRow(quote, market.source));
  const changed = rows.filter((row) => isWorthStoring(row, stored.get(row.symbol)));
  // Prices can still be shown on a full disk.
  await storeQuotes(db, changed).catch((error: unknown) =>
    log.warn(`Quotes were not stored: ${messageOf(error)}`),
  );
  return rows;
}

/** One batch from the source. A symbol that it lacks gets its stored quote, if there is one. */
export async function latestQuotes(
  services: Services,
  userId: string,
  symbols: string[],
): Promise<Map<string, Quote>> {
  const distinct = [...new Set(symbols)];
  if (distinct.length === 0) return new Map();

  const stored = await readQuotes(services.db, distinct);
  const answer = services.market
    .getQuotes(distinct, { userId })
    .then((quotes) => remember(services, [...quotes.values()], stored));
  const rows = new Map(stored);
  for (const row of await promptly(answer, [])) rows.set(row.symbol, row);

  const nowMs = services.now();
  return new Map([...rows].map(([symbol, row]) => [symbol, toQuote(row, nowMs)]));
}

/** Checks a symbol with the source. While that is down, only a stored quote can vouch for one. */
export async function requireQuote(
  services: Services,
  userId: string,
  symbol: string,
): Promise<Quote> {
  const stored = await readQuotes(services.db, [symbol]);
  const answer = services.market
    .getQuote(symbol, { userId })
    .then((quote) => remember(services, quote ? [quote] : [], stored));
  const [row] = await (stored.size > 0 ? promptly(answer, [...stored.values()]) : answer);
  if (!row) throw new ApiError('symbol_not_found', SYMBOL_NOT_FOUND);
  return toQuote(row, services.now());
}
