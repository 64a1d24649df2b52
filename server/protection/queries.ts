import type { Hedge } from '@/common/api/hedges';
import type { CalendarDate } from '@/common/dates';
import { fromHundredths } from '@/common/money';
import { formatOptionSymbol, optionRoot } from '@/common/symbol';
import type { Db } from '../db/tables';
import type { HedgeRow } from '../db/tables/hedges';
import { isStandard, type OpenHedge, type OwnedLeg, toHeldLeg } from '../hedge/owned-legs';
import { ApiError } from '../http/api-error';
import type { PositionRow } from '../positions/queries';

export interface StoredOpenHedge extends OpenHedge {
  id: string;
  settledThrough: CalendarDate | null;
}

/** Also the answer for another user's hedge. */
export const hedgeNotFound = (): ApiError => new ApiError('not_found', 'Hedge not found.');

export const legsIn = (row: Pick<HedgeRow, 'legs'>): OwnedLeg[] => JSON.parse(row.legs);

export const toHedge = (row: HedgeRow): Hedge => ({
  id: row.id,
  positionId: row.position_id,
  symbol: row.symbol,
  legs: legsIn(row)
    .map(toHeldLeg)
    .map((leg) => ({
      ...leg,
      optionSymbol: isStandard(leg)
        ? formatOptionSymbol({ ...leg, root: optionRoot(row.symbol) })
        : null,
    })),
  openedOn: row.opened_on,
  closedOn: row.closed_on,
  closingAmount: row.closing_amount_cents && fromHundredths(row.closing_amount_cents),
});

/** By position id, in one query; or in none, if no position ever had a hedge. */
export async function readOpenHedges(
  db: Db,
  positions: readonly Pick<PositionRow, 'id' | 'hedge_version'>[],
): Promise<Map<string, StoredOpenHedge[]>> {
  const byPosition = new Map<string, StoredOpenHedge[]>();
  const ids = positions.filter((row) => row.hedge_version > 0).map((row) => row.id);
  if (ids.length === 0) return byPosition;
  const rows = await db
    .selectFrom('hedges')
    .select(['id', 'position_id', 'legs', 'recorded_loss_bp', 'settled_through'])
    .where('position_id', 'in', ids)
    .where('closed_on', 'is', null)
    .execute();
  for (const row of rows) {
    const hedge = {
      id: row.id,
      legs: legsIn(row),
      recordedLoss: row.recorded_loss_bp,
      settledThrough: row.settled_through,
    };
    const others = byPosition.get(row.position_id);
    if (others) others.push(hedge);
    else byPosition.set(row.position_id, [hedge]);
  }
  return byPosition;
}

/** Open and closed, oldest first. */
export const listHedgeRows = (db: Db, positionIds: string[]): Promise<HedgeRow[]> =>
  db
    .selectFrom('hedges')
    .selectAll()
    .where('position_id', 'in', positionIds)
    .orderBy('opened_on')
    .orderBy('created_at')
    .orderBy('id')
    .execute();

export const getHedgeRow = (db: Db, userId: string, id: string): Promise<HedgeRow> =>
  db
    .selectFrom('hedges')
    .innerJoin('positions', 'positions.id', 'hedges.position_id')
    .selectAll('hedges')
    .where('hedges.id', '=', id)
    .where('positions.user_id', '=', userId)
    .executeTakeFirstOrThrow(() => hedgeNotFound());

export async function updateHedge(trx: Db, id: string, columns: Partial<HedgeRow>): Promise<void> {
  await trx.updateTable('hedges').set(columns).where('id', '=', id).execute();
}

/** Every change to a position's hedges ends with this, which withdraws its earlier scans' orders. */
export async function markHedgesChanged(trx: Db, positionIds: string[]): Promise<void> {
  await trx
    .updateTable('positions')
    .set((eb) => ({ hedge_version: eb('hedge_version', '+', 1) }))
    .where('id', 'in', positionIds)
    .execute();
}
