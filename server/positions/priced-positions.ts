import type { Position } from '@/common/api/positions';
import type { Quote } from '@/common/api/quotes';
import { type HedgeCalendar, hedgeCalendarAt } from '@/common/hedge-calendar';
import { toDollars, toPercent } from '@/common/money';
import { protectionOf } from '../hedge/protection';
import { openHedgesOf } from '../protection/queries';
import { latestQuotes } from '../quotes/latest-quotes';
import type { Services } from '../services';
import { newlyExpiredLegs } from '../share-checks/expired-legs';
import { pendingCheckOf, seenIn, toShareCheck } from '../share-checks/price-watch';
import {
  type PricedPosition,
  type ReviewPurpose,
  reviewShares,
} from '../share-checks/review-shares';
import type { PositionRow } from './queries';

function toPosition(
  { row, hedges, seen }: PricedPosition,
  quote: Quote | undefined,
  calendar: HedgeCalendar,
): Position {
  const check = pendingCheckOf(row);
  const hedged = {
    shares: row.shares,
    threshold: row.threshold_bp,
    hedges,
    hasShareCheck: check !== null,
  };
  return {
    id: row.id,
    userId: row.user_id,
    symbol: row.symbol,
    shares: row.shares,
    costBasis: row.cost_basis === null ? null : toDollars(row.cost_basis),
    thresholdPct: toPercent(row.threshold_bp),
    months: row.months,
    account: row.account,
    createdAt: new Date(row.created_at).toISOString(),
    updatedAt: new Date(row.updated_at).toISOString(),
    quote: quote ?? null,
    protection: protectionOf(hedged, seen?.price ?? null, calendar),
    shareCheck:
      check && toShareCheck(check, row.shares, newlyExpiredLegs(hedges, calendar).length > 0),
  };
}

/** A user's rows with their quotes and protection, once their shares have been reviewed. */
export async function pricePositions(
  services: Services,
  userId: string,
  rows: readonly PositionRow[],
  purpose: ReviewPurpose,
  quotesAtHand?: ReadonlyMap<string, Quote | undefined>,
): Promise<Position[]> {
  const quotes =
    quotesAtHand ??
    (await latestQuotes(
      services,
      userId,
      rows.map((row) => row.symbol),
    ));
  const calendar = hedgeCalendarAt(services.now());
  const priced = rows.map((row): PricedPosition => {
    const quote = quotes.get(row.symbol);
    return { row, hedges: openHedgesOf(row), seen: quote && seenIn(quote, services.market) };
  });
  await reviewShares(services, userId, priced, calendar, purpose);
  return priced.map((position) => toPosition(position, quotes.get(position.row.symbol), calendar));
}

/** One row, with its quote at hand. */
export async function pricePosition(
  services: Services,
  row: PositionRow,
  quote: Quote | undefined,
  purpose: ReviewPurpose,
): Promise<Position> {
  const quotes = new Map(quote && [[quote.symbol, quote]]);
  return (await pricePositions(services, row.user_id, [row], purpose, quotes))[0]!;
}
