import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type * as z from 'zod';
import type { newPositionSchema, Position, PositionChange } from '@/common/api/positions';
import type { Quote } from '@/common/api/quotes';
import { toBasisPoints, toDollars, toPercent, toUnits } from '@/common/money';
import { ApiError } from '../http/api-error';
import { latestQuotes, requireQuote } from '../quotes/latest-quotes';
import type { Services } from '../services';
import {
  findPosition,
  getPosition,
  insertPosition,
  listPositions,
  type PositionRow,
  updatePosition,
} from './queries';

const toPosition = (row: PositionRow, quote: Quote | undefined): Position => ({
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
  protection: null,
  shareCheck: null,
});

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

export async function readPositions(services: Services, userId: string): Promise<Position[]> {
  const rows = await listPositions(services.db, userId);
  const symbols = rows.map((row) => row.symbol);
  const quotes = await latestQuotes(services, userId, symbols);
  return rows.map((row) => toPosition(row, quotes.get(row.symbol)));
}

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
    created_at: nowMs,
    updated_at: nowMs,
  });
  // Answering 201 to other figures would lose them in silence.
  if (!isDeepStrictEqual({ ...row }, { ...row, ...terms })) {
    throw new ApiError('id_in_use', 'This position is already saved, with other figures.');
  }
  return toPosition(row, quote);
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
  const row = await updatePosition(db, userId, id, {
    symbol,
    shares,
    threshold_bp: thresholdPct && toBasisPoints(thresholdPct),
    cost_basis: costBasis && toUnits(costBasis),
    months,
    account,
    updated_at: now(),
  });
  // Another request may have changed the symbol in the meantime.
  return toPosition(row, quote?.symbol === row.symbol ? quote : undefined);
}
