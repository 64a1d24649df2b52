import { sql } from 'kysely';
import type { Hedge } from '@/common/api/hedges';
import type { CalendarDate } from '@/common/dates';
import type { HedgeCalendar } from '@/common/hedge-calendar';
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

export const openHedgesOf = (position: Pick<PositionRow, 'open_hedges'>): StoredOpenHedge[] =>
  position.open_hedges === null ? [] : JSON.parse(position.open_hedges);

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

/** A position's `open_hedges`. Joined as text, since the two databases share no JSON function. */
const OPEN_HEDGES = sql<string | null>`(
  select '[' || string_agg(
    '{"id":"' || id || '","legs":' || legs ||
    ',"recordedLoss":' || coalesce(cast(recorded_loss_bp as text), 'null') ||
    ',"settledThrough":' || coalesce('"' || settled_through || '"', 'null') || '}',
    ',' order by created_at, id) || ']'
  from hedges where position_id = positions.id and closed_on is null)`;

/** Marks the legs of a position's hedges that have expired as accounted for. */
export async function settleExpiredLegs(
  trx: Db,
  positionId: string,
  calendar: HedgeCalendar,
): Promise<void> {
  await trx
    .updateTable('hedges')
    .set({ settled_through: calendar.expiredThrough })
    .where('position_id', '=', positionId)
    .execute();
  await trx
    .updateTable('positions')
    .set({ open_hedges: OPEN_HEDGES })
    .where('id', '=', positionId)
    .execute();
}

/** Every change to hedges ends with this. It copies them to their positions, and withdraws earlier orders. */
export async function markHedgesChanged(trx: Db, positionIds: string[]): Promise<void> {
  await trx
    .updateTable('positions')
    .set((eb) => ({ hedge_version: eb('hedge_version', '+', 1), open_hedges: OPEN_HEDGES }))
    .where('id', 'in', positionIds)
    .execute();
}
