import { createHash, randomUUID } from 'node:crypto';
import type { Hedge, NewHedge, NewHedges, NewLeg } from '@/common/api/hedges';
import { addDays, type CalendarDate } from '@/common/dates';
import { formatDate } from '@/common/format';
import { type HedgeCalendar, lastExpiryOf } from '@/common/hedge-calendar';
import { MAX_HEDGES_PER_POSITION } from '@/common/limits';
import type { Units } from '@/common/money';
import { optionRoot, parseOptionSymbol } from '@/common/symbol';
import type { Db } from '../db/tables';
import type { HedgeRow } from '../db/tables/hedges';
import { centsDown } from '../hedge/figures';
import { netPremium, type OwnedLeg, toOwnedLeg } from '../hedge/owned-legs';
import { floorOf, liveLegsOf, lossToFloor } from '../hedge/protection';
import { applyReplacement } from '../hedge/trades';
import { ApiError } from '../http/api-error';
import { getPositions, type PositionRow, requireCheckedShares } from '../positions/queries';
import {
  hedgeNotFound,
  legsIn,
  listHedgeRows,
  markHedgesChanged,
  toHedge,
  updateHedge,
} from './queries';

export interface RecordingTime {
  nowMs: number;
  calendar: HedgeCalendar;
  /** The share's price, against which the floor may later slip. Null if there is none. */
  spot: Units | null;
}

export const invalid = (message: string): ApiError => new ApiError('invalid_request', message);

/** A user east of New York may be in tomorrow already. */
export const isInFuture = (date: CalendarDate, { today }: HedgeCalendar): boolean =>
  date > addDays(today, 1);

export function checkPurchaseDate(
  legs: readonly OwnedLeg[],
  openedOn: CalendarDate,
  calendar: HedgeCalendar,
): void {
  if (isInFuture(openedOn, calendar)) throw invalid('The purchase date is in the future.');
  const early = legs.find(({ expiry }) => expiry < openedOn);
  if (early) {
    throw invalid(
      `The expiry, ${formatDate(early.expiry)}, is before the purchase on ${formatDate(openedOn)}.`,
    );
  }
}

/** Refuses the legs of a scan that was made when the position had another symbol. */
export function legsOn(symbol: string, legs: readonly NewLeg[]): OwnedLeg[] {
  for (const { optionSymbol } of legs) {
    const root = parseOptionSymbol(optionSymbol ?? '')?.root;
    if (root && root !== optionRoot(symbol)) {
      throw invalid(`That contract is on ${root}, but this position is ${symbol}.`);
    }
  }
  return legs.map(toOwnedLeg);
}

/** The position's loss to its floor with these legs in open hedges. */
export const lossWith = (
  legs: OwnedLeg[],
  shares: number,
  { calendar, spot }: RecordingTime,
): number | null =>
  lossToFloor(floorOf(shares, liveLegsOf([{ legs, recordedLoss: null }], calendar)), spot);

/** An ended hedge is closed once the user moves on, unless it may still have been exercised. */
async function closeEnded(trx: Db, open: HedgeRow[]): Promise<HedgeRow[]> {
  const others: HedgeRow[] = [];
  for (const row of open) {
    const lastExpiry = lastExpiryOf(legsIn(row));
    if (lastExpiry > (row.settled_through ?? '')) others.push(row);
    else await updateHedge(trx, row.id, { closed_on: lastExpiry });
  }
  return others;
}

/** Closes what the order closed. A hedge that is closed in part becomes two: one open, one closed. */
async function replaceHeld(
  trx: Db,
  open: HedgeRow[],
  closes: OwnedLeg[],
  wanted: OwnedLeg[],
  day: CalendarDate,
): Promise<{ legs: OwnedLeg[]; stillHeld: OwnedLeg[] }> {
  const replaced = applyReplacement(open.map(legsIn), closes, wanted);
  if (!replaced) {
    throw invalid('This order closes contracts that the position does not hold. Scan again.');
  }
  for (const [index, { kept, closed, closedAt }] of replaced.hedges.entries()) {
    const row = open[index]!;
    if (kept.length > 0) await updateHedge(trx, row.id, { legs: JSON.stringify(kept) });
    else await trx.deleteFrom('hedges').where('id', '=', row.id).execute();
    if (closed.length === 0) continue;
    const received = netPremium(closedAt);
    await trx
      .insertInto('hedges')
      .values({
        ...row,
        id: kept.length > 0 ? randomUUID() : row.id,
        legs: JSON.stringify(closed),
        closed_on: day > row.opened_on ? day : row.opened_on,
        closing_amount_cents: received === null ? null : centsDown(received),
      })
      .execute();
  }
  return { legs: replaced.legs, stillHeld: replaced.hedges.flatMap(({ kept }) => kept) };
}

/** The row to insert, once what it replaces is closed; or the one that a repeated request made. */
async function rowFor(
  trx: Db,
  position: PositionRow,
  rows: HedgeRow[],
  { id = randomUUID(), ...request }: NewHedge,
  time: RecordingTime,
): Promise<{ row: HedgeRow; isNew: boolean }> {
  const wanted = legsOn(position.symbol, request.legs);
  const closes = request.closes?.map(toOwnedLeg);
  const hash = createHash('sha256')
    .update(JSON.stringify([wanted, closes, request.openedOn]))
    .digest('base64url');

  const earlier = rows.find((row) => row.id === id);
  if (earlier?.request_hash === hash) return { row: earlier, isNew: false };
  if (earlier) throw new ApiError('id_in_use', 'This hedge is already saved, with other figures.');

  const { openedOn = time.calendar.today } = request;
  checkPurchaseDate(wanted, openedOn, time.calendar);
  requireCheckedShares(position);

  const open = await closeEnded(
    trx,
    rows.filter((row) => row.closed_on === null),
  );
  const { legs, stillHeld } = closes
    ? await replaceHeld(trx, open, closes, wanted, openedOn)
    : { legs: wanted, stillHeld: open.flatMap(legsIn) };
  const { length: count } = closes ? await listHedgeRows(trx, [position.id]) : rows;
  if (count >= MAX_HEDGES_PER_POSITION) {
    throw new ApiError(
      'too_many_hedges',
      `A position keeps ${MAX_HEDGES_PER_POSITION} hedges at most. Delete an old one first.`,
    );
  }

  const row = {
    id,
    position_id: position.id,
    symbol: position.symbol,
    legs: JSON.stringify(legs),
    entered_version: position.hedge_version,
    opened_on: openedOn,
    closed_on: null,
    closing_amount_cents: null,
    recorded_loss_bp: lossWith([...stillHeld, ...legs], position.shares, time),
    settled_through: null,
    request_hash: hash,
    created_at: time.nowMs,
  };
  return { row, isNew: true };
}

/** The requests up to the first that names a position again, and so must see the ones before it. */
function firstRound(requests: NewHedges['hedges']): NewHedges['hedges'] {
  const named = new Set<string>();
  const end = requests.findIndex(({ positionId }) => named.size === named.add(positionId).size);
  return end === -1 ? requests : requests.slice(0, end);
}

/**
 * Records up to 1,000 hedges in a few statements, in a transaction that has locked the user.
 * A repeat of a request gets the hedge that the first one made, and changes nothing.
 */
export async function insertHedges(
  trx: Db,
  userId: string,
  requests: NewHedges['hedges'],
  timeFor: (positionId: string) => RecordingTime,
): Promise<Hedge[]> {
  if (requests.length === 0) return [];
  const round = firstRound(requests);
  const ids = round.map(({ positionId }) => positionId);
  const positions = new Map((await getPositions(trx, userId, ids)).map((row) => [row.id, row]));
  const held = new Map(ids.map((id): [string, HedgeRow[]] => [id, []]));
  for (const row of await listHedgeRows(trx, ids)) held.get(row.position_id)!.push(row);

  const hedges: Hedge[] = [];
  const added: HedgeRow[] = [];
  for (const { positionId: id, ...request } of round) {
    const { row, isNew } = await rowFor(
      trx,
      positions.get(id)!,
      held.get(id)!,
      request,
      timeFor(id),
    );
    hedges.push(toHedge(row));
    if (isNew) added.push(row);
  }
  if (added.length > 0) {
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('hedges')
      .values(added)
      .onConflict((conflict) => conflict.column('id').doNothing())
      .executeTakeFirstOrThrow();
    // An id belongs to a hedge of another position.
    if (Number(numInsertedOrUpdatedRows) < added.length) throw hedgeNotFound();
    await markHedgesChanged(
      trx,
      added.map((row) => row.position_id),
    );
  }
  return [...hedges, ...(await insertHedges(trx, userId, requests.slice(round.length), timeFor))];
}
