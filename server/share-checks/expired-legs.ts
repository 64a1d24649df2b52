import { addDays, type CalendarDate, newYorkDate } from '@/common/dates';
import { type HedgeCalendar, isLive } from '@/common/hedge-calendar';
import { closeOf, tradingDayFrom } from '@/common/market-calendar';
import type { Units } from '@/common/money';
import { type OwnedLeg, strikePerShare } from '../hedge/owned-legs';
import type { StoredOpenHedge } from '../protection/queries';
import type { Closes, SeenPrice } from './price-watch';

/** The legs that have expired since the shares were last known to be there. */
export function newlyExpiredLegs(
  hedges: readonly StoredOpenHedge[],
  calendar: HedgeCalendar,
): OwnedLeg[] {
  const expired: OwnedLeg[] = [];
  for (const { legs, settledThrough } of hedges) {
    for (const leg of legs) {
      if (!isLive(leg, calendar) && leg.expiry > (settledThrough ?? '')) expired.push(leg);
    }
  }
  return expired;
}

/** A quote holds a day's close from that close until the next, which spares a look at history. */
export function closeInQuote(date: CalendarDate, seen: SeenPrice | undefined): Units | undefined {
  if (!seen || seen.asOfMs < closeOf(date)) return undefined;
  const quotedOn = newYorkDate(seen.asOfMs);
  if (quotedOn === date) return seen.price;
  const nextSession = tradingDayFrom(addDays(date, 1), 1);
  // After the next close, some sources have moved their previous close on already.
  const isDuringNext = quotedOn === nextSession && seen.asOfMs < closeOf(nextSession);
  return (isDuringNext && seen.prevClose) || undefined;
}

/** In the money at its expiry, or at a price that we do not know. */
export function mayHaveBeenExercised(
  leg: OwnedLeg,
  seen: SeenPrice | undefined,
  closes: Closes | undefined,
): boolean {
  const close = closeInQuote(leg.expiry, seen) ?? closes?.byDate.get(leg.expiry);
  if (close === undefined) return true;
  return leg.type === 'put' ? close < strikePerShare(leg) : close > strikePerShare(leg);
}
