import type { HeldLeg, Protection } from '@/common/api/hedges';
import type { Position } from '@/common/api/positions';
import type { HedgeCalendar } from '@/common/hedge-calendar';

/** A hedged position, as its sentences need it. */
export interface HeldPosition extends Position {
  protection: Protection;
  calendar: HedgeCalendar;
  /** The live puts that count, highest strike first, and the live calls, lowest first. */
  puts: HeldLeg[];
  calls: HeldLeg[];
}
