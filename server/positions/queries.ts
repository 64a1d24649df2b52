import { type Insertable, type Selectable, sql } from 'kysely';
import { formatCount } from '@/common/format';
import { MAX_POSITIONS_PER_USER } from '@/common/limits';
import { withUserLocked } from '../auth/users';
import type { Db } from '../db/tables';
import type { PositionTables } from '../db/tables/positions';
import { ApiError } from '../http/api-error';

export type PositionRow = Selectable<PositionTables['positions']>;
export type NewPositionRow = Insertable<PositionTables['positions']>;

/** Also the answer for another user's position. */
export const positionNotFound = (): ApiError => new ApiError('not_found', 'Position not found.');

export const sharesInDoubt = (symbol: string): ApiError =>
  new ApiError('check_shares', `Your ${symbol} shares may have changed. Confirm them first.`);

export function requireCheckedShares({ symbol, share_check }: PositionRow): void {
  if (share_check !== null) throw sharesInDoubt(symbol);
}

export const listPositions = (db: Db, userId: string): Promise<PositionRow[]> =>
  db
    .selectFrom('positions')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .orderBy('id')
    .execute();

/** In plain SQL, which costs every scan less than the query builder does. */
export async function findPosition(
  db: Db,
  userId: string,
  id: string,
): Promise<PositionRow | undefined> {
  const { rows } =
    await sql<PositionRow>`select * from positions where id = ${id} and user_id = ${userId}`.execute(
      db,
    );
  return rows[0];
}

export async function getPosition(db: Db, userId: string, id: string): Promise<PositionRow> {
  const row = await findPosition(db, userId, id);
  if (!row) throw positionNotFound();
  return row;
}

/** Refuses unless every one is the user's. */
export async function getPositions(db: Db, userId: string, ids: string[]): Promise<PositionRow[]> {
  const rows = await db.selectFrom('positions').selectAll().where('id', 'in', ids).execute();
  const isComplete =
    rows.length === new Set(ids).size && rows.every((row) => row.user_id === userId);
  if (!isComplete) throw positionNotFound();
  return rows;
}

/** Stores the row, or returns the one that the user already has under its id. */
export const insertPosition = (db: Db, row: NewPositionRow): Promise<PositionRow> =>
  withUserLocked(db, row.user_id, async (trx) => {
    const earlier = await findPosition(trx, row.user_id, row.id);
    if (earlier) return earlier;

    const { held } = await trx
      .selectFrom('positions')
      .select((eb) => eb.fn.countAll<number>().as('held'))
      .where('user_id', '=', row.user_id)
      .executeTakeFirstOrThrow();
    if (held >= MAX_POSITIONS_PER_USER) {
      throw new ApiError(
        'too_many_positions',
        `An account holds ${formatCount(MAX_POSITIONS_PER_USER)} positions at most. Delete one first.`,
      );
    }
    return trx
      .insertInto('positions')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => positionNotFound());
  });

/** Leaves alone the columns that are undefined. */
export const updatePosition = (
  db: Db,
  userId: string,
  id: string,
  columns: Partial<PositionRow>,
): Promise<PositionRow> =>
  db
    .updateTable('positions')
    .set(columns)
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => positionNotFound());
