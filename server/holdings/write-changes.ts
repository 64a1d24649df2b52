// On SQLite every other request waits for a transaction, so each step here is a few statements
// for all the positions together.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { ImportedPosition } from '@/common/api/holdings';
import type { Quote } from '@/common/api/quotes';
import type { HedgeCalendar } from '@/common/hedge-calendar';
import { MAX_LEGS_PER_HEDGE, THRESHOLD_PCT } from '@/common/limits';
import { toBasisPoints, toUnits } from '@/common/money';
import type { Db } from '../db/tables';
import type { HedgeRow } from '../db/tables/hedges';
import { groupBy } from '../group-by';
import { toHeldLeg } from '../hedge/owned-legs';
import { applyReplacement } from '../hedge/trades';
import { legsIn, listHedgeRows, markHedgesChanged } from '../protection/queries';
import { insertHedges, type RecordingTime } from '../protection/record-hedge';
import { type Origin, watchFrom } from '../share-checks/price-watch';
import type { Difference } from './held-positions';

export interface Change
  extends Difference, Pick<ImportedPosition, 'account' | 'symbol' | 'shares'> {
  id: string;
  isNew: boolean;
}

interface Writing {
  trx: Db;
  userId: string;
  nowMs: number;
  calendar: HedgeCalendar;
  quotes: ReadonlyMap<string, Quote | undefined>;
  market: Origin;
}

const ROWS_PER_STATEMENT = 250;

const chunksOf = <Item>(items: Item[], size = ROWS_PER_STATEMENT): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );

async function addPositions(
  { trx, userId, nowMs, quotes, market }: Writing,
  changes: Change[],
): Promise<void> {
  const rows = changes.map(({ id, account, symbol, shares, costBasis }) => ({
    id,
    user_id: userId,
    account,
    symbol,
    shares,
    cost_basis: costBasis,
    threshold_bp: toBasisPoints(THRESHOLD_PCT.default),
    price_watch: watchFrom(quotes.get(symbol), market),
    created_at: nowMs,
    updated_at: nowMs,
  }));
  for (const chunk of chunksOf(rows)) await trx.insertInto('positions').values(chunk).execute();
}

async function updatePositions({ trx, nowMs }: Writing, changes: Change[]): Promise<void> {
  for (const chunk of chunksOf(changes)) {
    const rows = chunk.map(
      ({ id, account, shares, costBasis }) =>
        sql`(${id}, ${account}, cast(${shares} as bigint), cast(${costBasis} as bigint))`,
    );
    await sql`with file (id, account, shares, cost_basis) as (values ${sql.join(rows)})
      update positions set account = file.account, shares = file.shares,
        cost_basis = file.cost_basis, updated_at = ${nowMs}
      from file where positions.id = file.id`.execute(trx);
  }
}

/** A hedge that is closed in part becomes two. The file does not say what closing brought in. */
function rowsAfterClosing(open: HedgeRow[], { closes }: Change, today: string): HedgeRow[] {
  return applyReplacement(open.map(legsIn), closes, [])!.hedges.flatMap(({ kept, closed }, at) => {
    const row = open[at]!;
    if (closed.length === 0) return [];
    const closedOn = today > row.opened_on ? today : row.opened_on;
    if (kept.length === 0) return { ...row, closed_on: closedOn };
    return [
      { ...row, legs: JSON.stringify(kept) },
      { ...row, id: randomUUID(), legs: JSON.stringify(closed), closed_on: closedOn },
    ];
  });
}

async function closeLegs({ trx, calendar }: Writing, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const ids = changes.map(({ id }) => id);
  const open = groupBy(
    (await listHedgeRows(trx, ids)).filter((row) => row.closed_on === null),
    (row) => row.position_id,
  );
  const rows = changes.flatMap((it) => rowsAfterClosing(open.get(it.id)!, it, calendar.today));
  for (const chunk of chunksOf(rows)) {
    await trx
      .insertInto('hedges')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          legs: ref('excluded.legs'),
          closed_on: ref('excluded.closed_on'),
        })),
      )
      .execute();
  }
  await markHedgesChanged(trx, ids);
}

async function openLegs(
  { trx, userId, nowMs, calendar, quotes }: Writing,
  changes: Change[],
): Promise<void> {
  const prices = new Map(changes.map(({ id, symbol }) => [id, quotes.get(symbol)?.price]));
  function timeFor(id: string): RecordingTime {
    const price = prices.get(id);
    return { nowMs, calendar, spot: price ? toUnits(price) : null };
  }
  const hedges = changes
    .flatMap(({ id, opens }) =>
      chunksOf(opens.map(toHeldLeg), MAX_LEGS_PER_HEDGE).map((legs, turn) => ({ id, legs, turn })),
    )
    // Each position's first hedge, then each one's second: a repeated position ends a batch.
    .sort((a, b) => a.turn - b.turn)
    .map(({ id, legs }) => ({ positionId: id, legs }));
  await insertHedges(trx, userId, hedges, timeFor);
}

/** In a transaction that has locked the user. Removed positions are left for `erasePositions`. */
export async function writeChanges(
  writing: Writing,
  changes: Change[],
  removedIds: string[],
): Promise<void> {
  const added = changes.filter(({ isNew }) => isNew);
  const updated = changes.filter(({ isNew, hasOtherFigures }) => !isNew && hasOtherFigures);
  const closing = changes.filter(({ closes }) => closes.length > 0);
  await addPositions(writing, added);
  await updatePositions(writing, updated);
  await closeLegs(writing, closing);
  await openLegs(writing, changes);
  if (removedIds.length === 0) return;
  await writing.trx
    .updateTable('positions')
    .set({ user_id: sql`null` })
    .where('id', 'in', removedIds)
    .execute();
}
