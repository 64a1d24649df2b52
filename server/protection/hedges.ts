import { isDeepStrictEqual } from 'node:util';
import type { Hedge, HedgeChange, NewHedges } from '@/common/api/hedges';
import type { Position } from '@/common/api/positions';
import { type HedgeCalendar, hedgeCalendarAt, lastExpiryOf } from '@/common/hedge-calendar';
import { toUnits } from '@/common/money';
import { withUserLocked } from '../auth/users';
import type { Db } from '../db/tables';
import type { HedgeRow } from '../db/tables/hedges';
import { type OwnedLeg } from '../hedge/owned-legs';
import { liveLegsOf } from '../hedge/protection';
import { pricePositions } from '../positions/priced-positions';
import {
  getPosition,
  getPositions,
  type PositionRow,
  requireCheckedShares,
} from '../positions/queries';
import type { Services } from '../services';
import {
  getHedgeRow,
  legsIn,
  listHedgeRows,
  markHedgesChanged,
  openHedgesOf,
  toHedge,
  updateHedge,
} from './queries';
import {
  checkPurchaseDate,
  invalid,
  isInFuture,
  legsOn,
  lossWith,
  insertHedges,
  type RecordingTime,
} from './record-hedge';

/** Reviews the positions' shares, so that new legs are never taken for ones from before a split. */
async function prepareToRecord(
  services: Services,
  userId: string,
  positionIds: string[],
): Promise<(positionId: string) => RecordingTime> {
  const rows = await getPositions(services.db, userId, positionIds);
  const positions = await pricePositions(services, userId, rows, 'action');
  const spotOf = ({ quote }: Position): number | null => quote && toUnits(quote.price);
  const spots = new Map(positions.map((position) => [position.id, spotOf(position)]));
  const nowMs = services.now();
  const calendar = hedgeCalendarAt(nowMs);
  return (positionId) => ({ nowMs, calendar, spot: spots.get(positionId) ?? null });
}

/** Records all of them or none. */
export async function recordHedges(
  services: Services,
  userId: string,
  requests: NewHedges['hedges'],
): Promise<Hedge[]> {
  const timeFor = await prepareToRecord(
    services,
    userId,
    requests.map(({ positionId }) => positionId),
  );
  return withUserLocked(services.db, userId, async (trx) => {
    return insertHedges(trx, userId, requests, timeFor);
  });
}

/** Newest first. */
export async function listHedges(db: Db, userId: string, positionId: string): Promise<Hedge[]> {
  const { id } = await getPosition(db, userId, positionId);
  return (await listHedgeRows(db, [id])).reverse().map(toHedge);
}

const contractsIn = (legs: OwnedLeg[]): OwnedLeg[] => legs.map((leg) => ({ ...leg, price: null }));

/** Other contracts make it a new record. A corrected price does not. */
function columnsForLegs(
  position: PositionRow,
  row: HedgeRow,
  legs: OwnedLeg[],
  time: RecordingTime,
): Partial<HedgeRow> {
  if (isDeepStrictEqual(contractsIn(legs), contractsIn(legsIn(row))))
    return { legs: JSON.stringify(legs) };
  requireCheckedShares(position);
  const open = openHedgesOf(position);
  const otherLegs = open.flatMap((hedge) => (hedge.id === row.id ? [] : hedge.legs));
  return {
    legs: JSON.stringify(legs),
    entered_version: position.hedge_version,
    recorded_loss_bp: lossWith([...otherLegs, ...legs], position.shares, time),
    settled_through: null,
  };
}

function closingColumns(
  row: HedgeRow,
  { openedOn = row.opened_on, closedOn = row.closed_on, closingAmount }: HedgeChange,
  calendar: HedgeCalendar,
): Partial<HedgeRow> {
  if (closedOn === null) {
    if (typeof closingAmount === 'number')
      throw invalid('Give the date on which the hedge was closed.');
    return { closed_on: null, closing_amount_cents: null };
  }
  if (closedOn < openedOn) throw invalid('The closing date is before the purchase.');
  if (isInFuture(closedOn, calendar)) throw invalid('The closing date is in the future.');
  return {
    closed_on: closedOn,
    closing_amount_cents: closingAmount && Math.round(closingAmount * 100),
  };
}

export async function changeHedge(
  services: Services,
  userId: string,
  id: string,
  change: HedgeChange,
): Promise<Hedge> {
  const { position_id: positionId } = await getHedgeRow(services.db, userId, id);
  const time = (await prepareToRecord(services, userId, [positionId]))(positionId);
  return withUserLocked(services.db, userId, async (trx) => {
    const row = await getHedgeRow(trx, userId, id);
    const position = await getPosition(trx, userId, positionId);
    if (change.closedOn === null && row.symbol !== position.symbol) {
      throw invalid(`This hedge was on ${row.symbol}, but the position is ${position.symbol}.`);
    }
    const legs = change.legs && legsOn(row.symbol, change.legs);
    const { openedOn = row.opened_on } = change;
    if (legs || change.openedOn) checkPurchaseDate(legs ?? legsIn(row), openedOn, time.calendar);
    await updateHedge(trx, id, {
      opened_on: openedOn,
      ...closingColumns(row, change, time.calendar),
      ...(legs && columnsForLegs(position, row, legs, time)),
    });
    await markHedgesChanged(trx, [positionId]);
    return toHedge(await getHedgeRow(trx, userId, id));
  });
}

export const deleteHedge = (db: Db, userId: string, id: string): Promise<void> =>
  withUserLocked(db, userId, async (trx) => {
    const row = await getHedgeRow(trx, userId, id);
    await trx.deleteFrom('hedges').where('id', '=', id).execute();
    await markHedgesChanged(trx, [row.position_id]);
  });

/** Before a position takes another symbol. Ended hedges are closed, and a live one refuses. */
export async function leaveHedgesBehind(
  trx: Db,
  position: PositionRow,
  calendar: HedgeCalendar,
): Promise<void> {
  const open = openHedgesOf(position);
  if (liveLegsOf(open, calendar).length > 0) {
    throw invalid(
      `This position has a hedge on ${position.symbol}. Close or delete it before changing the symbol.`,
    );
  }
  for (const { id, legs } of open) await updateHedge(trx, id, { closed_on: lastExpiryOf(legs) });
  if (open.length > 0) await markHedgesChanged(trx, [position.id]);
}
