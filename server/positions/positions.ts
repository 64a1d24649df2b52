import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type * as z from 'zod';
import type { newPositionSchema, Position, PositionChange } from '@/common/api/positions';
import type { Quote } from '@/common/api/quotes';
import { hedgeCalendarAt } from '@/common/hedge-calendar';
import { toBasisPoints, toUnits } from '@/common/money';
import { withUserLocked } from '../auth/users';
import { ApiError } from '../http/api-error';
import { leaveHedgesBehind } from '../protection/hedges';
import { latestQuotes, requireQuote } from '../quotes/latest-quotes';
import type { Services } from '../services';
import { watchFrom } from '../share-checks/price-watch';
import { pricePosition, pricePositions } from './priced-positions';
import {
  findPosition,
  getPosition,
  insertPosition,
  listPositions,
  type PositionRow,
  updatePosition,
} from './queries';

/** Only a symbol that is new to a position is checked, so a delisted one can still be edited. */
async function quoteFor(
  services: Services,
  userId: string,
  symbol: string,
  current: PositionRow | undefined,
): Promise<Quote | undefined> {
  if (symbol !== current?.symbol) return requireQuote(services, userId, symbol);
  return (await latestQuotes(services, userId, [symbol])).get(symbol);
}

export const readPositions = async (services: Services, userId: string): Promise<Position[]> =>
  pricePositions(services, userId, await listPositions(services.db, userId), 'list');

/** A repeat of a request gets the position that the first one made. */
export async function addPosition(
  services: Services,
  userId: string,
  {
    id = randomUUID(),
    symbol,
    shares,
    thresholdPct,
    costBasis,
    months = null,
    account = null,
  }: z.output<typeof newPositionSchema>,
): Promise<Position> {
  const { db, now } = services;
  const terms = {
    symbol,
    shares,
    threshold_bp: toBasisPoints(thresholdPct),
    cost_basis: typeof costBasis === 'number' ? toUnits(costBasis) : null,
    months,
    account,
  };
  const quote = await quoteFor(services, userId, symbol, await findPosition(db, userId, id));
  const nowMs = now();
  const row = await insertPosition(db, {
    id,
    user_id: userId,
    ...terms,
    price_watch: watchFrom(quote, services.market),
    created_at: nowMs,
    updated_at: nowMs,
  });
  // Answering 201 to other figures would lose them in silence.
  if (!isDeepStrictEqual({ ...row }, { ...row, ...terms })) {
    throw new ApiError('id_in_use', 'This position is already saved, with other figures.');
  }
  return pricePosition(services, row, quote, 'list');
}

export async function changePosition(
  services: Services,
  userId: string,
  id: string,
  { symbol, shares, thresholdPct, costBasis, months, account }: PositionChange,
): Promise<Position> {
  const { db, now } = services;
  const current = await getPosition(db, userId, id);
  const quote = await quoteFor(services, userId, symbol ?? current.symbol, current);
  // A split is noticed first, or shares that the user has corrected would be multiplied again.
  if (quote?.symbol === current.symbol) await pricePosition(services, current, quote, 'list');
  const row = await withUserLocked(db, userId, async (trx) => {
    const locked = await getPosition(trx, userId, id);
    const isOtherStock = symbol !== undefined && symbol !== locked.symbol;
    if (isOtherStock) await leaveHedgesBehind(trx, locked, hedgeCalendarAt(now()));
    return updatePosition(trx, userId, id, {
      symbol,
      shares,
      threshold_bp: thresholdPct && toBasisPoints(thresholdPct),
      cost_basis: costBasis && toUnits(costBasis),
      months,
      account,
      updated_at: now(),
      ...(isOtherStock && { price_watch: watchFrom(quote, services.market), share_check: null }),
    });
  });
  return pricePosition(services, row, quote, 'list');
}
