import type { Position } from '@/common/api/positions';
import { type HedgeCalendar, hedgeCalendarAt, isLive } from '@/common/hedge-calendar';
import { withUserLocked } from '../auth/users';
import type { Db } from '../db/tables';
import { canHaveHedged, isWholeSplit, legAfterSplit, splitImpliedBy } from '../hedge/stock-splits';
import { ApiError } from '../http/api-error';
import { pricePosition, pricePositions } from '../positions/priced-positions';
import { getPosition, type PositionRow, updatePosition } from '../positions/queries';
import {
  legsIn,
  listHedgeRows,
  markHedgesChanged,
  settleExpiredLegs,
  updateHedge,
} from '../protection/queries';
import type { Services } from '../services';
import {
  pendingCheckOf,
  type PriceCheck,
  seenIn,
  type SeenPrice,
  watchFrom,
  watchOf,
  withJump,
} from './price-watch';

/** History's ratio stands, unless it was rough and the answer shows the whole number near it. */
function confirmedRatio({ reason, ratio, before }: PriceCheck, shares: number): number | null {
  if (reason === 'price_jump') return splitImpliedBy(before.shares, shares, ratio);
  const isRough = !Number.isInteger(ratio * 4) && shares === before.shares * Math.round(ratio);
  return isRough && isWholeSplit(Math.round(ratio)) ? Math.round(ratio) : ratio;
}

/** Adjusts the live legs, and returns the position's columns that change with them. */
async function applySplit(
  trx: Db,
  row: PositionRow,
  check: PriceCheck,
  shares: number,
  calendar: HedgeCalendar,
): Promise<Partial<PositionRow>> {
  const ratio = confirmedRatio(check, shares);
  if (!ratio) return {};
  const { before } = check;
  // Shares that stay as they were had been entered after the split, as a broker shows it before
  // the open. So had their cost, and any hedge that is too large for the old shares.
  const wereSharesNew = shares === before.shares;
  for (const hedge of await listHedgeRows(trx, [row.id])) {
    if (hedge.closed_on !== null || hedge.entered_version >= before.hedgeVersion) continue;
    if (wereSharesNew && !canHaveHedged(legsIn(hedge), shares / ratio)) continue;
    const legs = legsIn(hedge).map((leg) =>
      isLive(leg, calendar) ? legAfterSplit(leg, ratio) : leg,
    );
    await updateHedge(trx, hedge.id, { legs: JSON.stringify(legs) });
  }
  const isCostFromBefore = !wereSharesNew && row.cost_basis === before.costBasis;
  return {
    ...(isCostFromBefore && { cost_basis: row.cost_basis && Math.round(row.cost_basis / ratio) }),
    // A split that history showed was counted when it was noticed.
    split_count: row.split_count + Number(check.reason === 'price_jump'),
  };
}

/** An expiry says nothing about a split, which may be noticed next. The answer is in its new shares. */
function watchAfterExpiry(
  row: PositionRow,
  seen: SeenPrice | undefined,
  nowMs: number,
): string | null {
  const watch = watchOf(row);
  return watch && seen ? JSON.stringify(withJump(row, watch, seen, nowMs)) : row.price_watch;
}

/** Settles a share check, changing shares, cost and legs together. A repeat changes nothing. */
export async function answerShareCheck(
  services: Services,
  userId: string,
  id: string,
  shares: number,
): Promise<Position> {
  const { db, market, now } = services;
  const [reviewed] = await pricePositions(
    services,
    userId,
    [await getPosition(db, userId, id)],
    'action',
  );
  const quote = reviewed?.quote ?? undefined;
  const calendar = hedgeCalendarAt(now());
  const settled = await withUserLocked(db, userId, async (trx) => {
    const row = await getPosition(trx, userId, id);
    const check = pendingCheckOf(row);
    if (!check && row.shares === shares) return row;
    if (!check) {
      throw new ApiError(
        'invalid_request',
        'These shares need no confirming. Edit the position to change them.',
      );
    }
    const adjusted = 'ratio' in check && (await applySplit(trx, row, check, shares, calendar));
    await settleExpiredLegs(trx, id, calendar);
    await markHedgesChanged(trx, [id]);
    return updatePosition(trx, userId, id, {
      shares,
      share_check: null,
      updated_at: now(),
      price_watch:
        check.reason === 'exercised'
          ? watchAfterExpiry(row, quote && seenIn(quote, market), now())
          : watchFrom(quote, market),
      ...adjusted,
    });
  });
  return pricePosition(services, settled, quote, 'list');
}
