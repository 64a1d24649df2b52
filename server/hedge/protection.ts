import type { Protection, ProtectionState } from '@/common/api/hedges';
import type { CalendarDate } from '@/common/dates';
import { type HedgeCalendar, isLive, lastExpiryOf } from '@/common/hedge-calendar';
import { SHARES_PER_CONTRACT } from '@/common/limits';
import { type BasisPoints, fromHundredths, toPercent, type Units } from '@/common/money';
import { basisPointsUp, centsDown, centsUp, times } from './figures';
import {
  isStandard,
  mergeLegs,
  netPremium,
  type OpenHedge,
  type OwnedLeg,
  sharesUnder,
  strikePerShare,
  toHeldLeg,
} from './owned-legs';

const SLIPPED_BEYOND: BasisPoints = 500;

export interface Floor {
  coveredShares: number;
  /** In units. */
  value: bigint;
  endsOn: CalendarDate | null;
  /** Those that make up the value, highest strike first, with the shares that each covers. */
  lots: { put: OwnedLeg; shares: number }[];
}

export interface HedgedPosition {
  shares: number;
  threshold: BasisPoints;
  hedges: readonly OpenHedge[];
  hasShareCheck: boolean;
}

export function liveLegsOf(hedges: readonly OpenHedge[], calendar: HedgeCalendar): OwnedLeg[] {
  const live: OwnedLeg[] = [];
  for (const { legs } of hedges) for (const leg of legs) if (isLive(leg, calendar)) live.push(leg);
  return live;
}

const isCall = (leg: OwnedLeg): boolean => leg.type === 'call';
export const isCountingPut = (leg: OwnedLeg): boolean => leg.type === 'put' && isStandard(leg);

const bestPutFirst = (a: OwnedLeg, b: OwnedLeg): number =>
  b.strike - a.strike || b.expiry.localeCompare(a.expiry);

export const hasUncoveredCall = (shares: number, live: readonly OwnedLeg[]): boolean =>
  Math.floor(live.reduce((sum, leg) => sum + (isCall(leg) ? sharesUnder(leg) : 0), 0)) > shares;

/** The lowest calls are set against the lowest puts: any pairing is safe, and this gives up least. */
function lostToCalls(lots: Floor['lots'], live: readonly OwnedLeg[]): bigint {
  const calls = live.filter(isCall).sort((a, b) => strikePerShare(a) - strikePerShare(b));
  let lost = 0n;
  let index = lots.length - 1;
  let takenOfLot = 0;
  for (const call of calls) {
    let left = Math.ceil(sharesUnder(call));
    while (left > 0 && index >= 0) {
      const { put, shares } = lots[index]!;
      const taken = Math.min(left, shares - takenOfLot);
      if (put.strike > strikePerShare(call))
        lost += times(taken, put.strike - strikePerShare(call));
      left -= taken;
      takenOfLot += taken;
      if (takenOfLot === shares) [index, takenOfLot] = [index - 1, 0];
    }
  }
  return lost;
}

/** What the live legs guarantee for the shares that they cover. */
export function floorOf(shares: number, live: readonly OwnedLeg[]): Floor {
  const floor: Floor = { coveredShares: 0, value: 0n, endsOn: null, lots: [] };
  for (const put of live.filter(isCountingPut).sort(bestPutFirst)) {
    const covered = Math.min(sharesUnder(put), shares - floor.coveredShares);
    if (covered === 0) break;
    floor.lots.push({ put, shares: covered });
    floor.coveredShares += covered;
    floor.value += times(covered, put.strike);
    if (floor.endsOn === null || put.expiry < floor.endsOn) floor.endsOn = put.expiry;
  }
  const highestPut = floor.lots[0]?.put.strike ?? 0;
  if (live.some((leg) => isCall(leg) && strikePerShare(leg) < highestPut))
    floor.value -= lostToCalls(floor.lots, live);
  return floor;
}

export const lossToFloor = (
  { coveredShares, value }: Floor,
  spot: Units | null,
): BasisPoints | null =>
  spot && coveredShares > 0
    ? basisPointsUp(times(coveredShares, spot) - value, coveredShares, spot)
    : null;

const isWellBeyond = (loss: BasisPoints, limit: BasisPoints | null): boolean =>
  loss > (limit ?? 0) + SLIPPED_BEYOND;

/** A floor that the user knowingly set far down has not slipped. */
const hasSlipped = (
  { hedges, threshold }: HedgedPosition,
  { lots }: Floor,
  loss: BasisPoints,
): boolean =>
  isWellBeyond(loss, threshold) &&
  hedges.every(
    ({ legs, recordedLoss }) =>
      isWellBeyond(loss, recordedLoss) || !lots.some(({ put }) => legs.includes(put)),
  );

interface Cover {
  live: readonly OwnedLeg[];
  floor: Floor;
  spot: Units | null;
  loss: BasisPoints | null;
}

function stateOf(
  position: HedgedPosition,
  { live, floor, spot, loss }: Cover,
  calendar: HedgeCalendar,
): ProtectionState {
  if (position.hasShareCheck) return 'check_shares';
  if (hasUncoveredCall(position.shares, live)) return 'uncovered_call';
  if (live.length === 0) return 'ended';
  if (floor.endsOn === null) return 'no_put';
  if (floor.endsOn <= calendar.endingThrough) return 'ending';
  if (spot !== null && loss !== null) {
    if (spot < floor.lots[0]!.put.strike) return 'below_floor';
    if (live.some((leg) => isCall(leg) && spot > strikePerShare(leg))) return 'above_ceiling';
    if (hasSlipped(position, floor, loss)) return 'slipped';
  }
  return position.shares - floor.coveredShares >= SHARES_PER_CONTRACT ? 'partial' : 'protected';
}

/** Null with no open hedge. `spot` is null where the share has no quote. */
export function protectionOf(
  position: HedgedPosition,
  spot: Units | null,
  calendar: HedgeCalendar,
): Protection | null {
  const { shares, hedges, hasShareCheck } = position;
  if (hedges.length === 0) return null;
  const live = liveLegsOf(hedges, calendar);
  const floor = floorOf(shares, live);
  const loss = hasShareCheck ? null : lossToFloor(floor, spot);
  const paid = netPremium(live);
  return {
    state: stateOf(position, { live, floor, spot, loss }, calendar),
    coveredShares: floor.coveredShares,
    floorValue: fromHundredths(centsDown(floor.value)),
    lossToFloorPct: loss && toPercent(loss),
    endsOn: floor.endsOn,
    endedOn: live.length > 0 ? null : lastExpiryOf(hedges.flatMap(({ legs }) => legs)),
    paid: paid === null ? null : fromHundredths(centsUp(paid)),
    legs: mergeLegs(live).map(toHeldLeg),
  };
}
