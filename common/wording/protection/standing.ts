import { protectionSchema, type ProtectionState } from '@/common/api/hedges';
import { type Position, positionSchema } from '@/common/api/positions';
import { type HedgeCalendar, isLive } from '@/common/hedge-calendar';
import { countingPuts, sharesUnder, soldCalls } from './held-legs';

/**
 * A position's state as it stands by the device's clock. `part_ended`: a leg has expired since the
 * server worked out the floor. `unknown`: a later server sent a name that this app lacks.
 */
export type Standing = ProtectionState | 'none' | 'part_ended' | 'unknown';

const KNOWN_STATES = protectionSchema.shape.state.options;
const KNOWN_REASONS = positionSchema.shape.shareCheck.unwrap().shape.reason.options;

const WITH_FLOOR: Standing[] = [
  'ending',
  'below_floor',
  'above_ceiling',
  'slipped',
  'partial',
  'protected',
];

/** Whether the position's `coveredShares` and `floorValue` can be relied on. */
export const hasFloor = (standing: Standing): boolean => WITH_FLOOR.includes(standing);

export const needsAttention = (standing: Standing): boolean =>
  standing !== 'none' && standing !== 'protected' && standing !== 'partial';

/** The position may have been cached for weeks. */
export function standingOf(
  { shares, protection, shareCheck }: Position,
  calendar: HedgeCalendar,
): Standing {
  if (shareCheck) return KNOWN_REASONS.includes(shareCheck.reason) ? 'check_shares' : 'unknown';
  if (!protection) return 'none';
  const { state, legs, endsOn } = protection;
  if (!KNOWN_STATES.includes(state)) return 'unknown';

  const live = legs.filter((leg) => isLive(leg, calendar));
  if (live.length === legs.length) {
    return hasFloor(state) && endsOn && endsOn <= calendar.endingThrough ? 'ending' : state;
  }
  if (live.length === 0) return 'ended';
  if (sharesUnder(soldCalls(live)) > shares) return 'uncovered_call';
  return countingPuts(live).length > 0 ? 'part_ended' : 'no_put';
}
