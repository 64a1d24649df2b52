import { addDays, type CalendarDate, newYorkDate } from './dates';
import { SHARES_PER_CONTRACT } from './limits';
import { lastMarketClose } from './market-calendar';

const ENDING_WITHIN_DAYS = 7;

/** The dates against which held legs are judged. */
export interface HedgeCalendar {
  today: CalendarDate;
  /** The day of the latest close: a leg that expires on or before it has expired. */
  expiredThrough: CalendarDate;
  /** Protection that lasts no longer than this is ending. */
  endingThrough: CalendarDate;
}

// Every scan asks, and time zone lookups are slow, so the last answer is kept.
let kept: { lastCloseMs: number; calendar: HedgeCalendar } | undefined;

export function hedgeCalendarAt(nowMs: number): HedgeCalendar {
  const lastCloseMs = lastMarketClose(nowMs);
  const today = newYorkDate(nowMs);
  if (kept?.lastCloseMs !== lastCloseMs || kept.calendar.today !== today) {
    const endingThrough = addDays(today, ENDING_WITHIN_DAYS);
    kept = {
      lastCloseMs,
      calendar: { today, expiredThrough: newYorkDate(lastCloseMs), endingThrough },
    };
  }
  return kept.calendar;
}

export const isLive = (leg: { expiry: CalendarDate }, calendar: HedgeCalendar): boolean =>
  leg.expiry > calendar.expiredThrough;

export const lastExpiryOf = (legs: readonly { expiry: CalendarDate }[]): CalendarDate =>
  legs.reduce((last, { expiry }) => (expiry > last ? expiry : last), '');

/**
 * The day until which these puts keep as many round lots covered. It is later than `endsOn` where
 * spare puts end first, as after an extension that left the old ones to run out.
 */
export function coverLastsUntil(
  puts: readonly { expiry: CalendarDate; contracts: number }[],
  coveredShares: number,
): CalendarDate | null {
  let missing = Math.floor(coveredShares / SHARES_PER_CONTRACT);
  const latestFirst = [...puts].sort((a, b) => b.expiry.localeCompare(a.expiry));
  return latestFirst.find(({ contracts }) => (missing -= contracts) <= 0)?.expiry ?? null;
}
