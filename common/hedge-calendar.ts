import { addDays, type CalendarDate, newYorkDate } from './dates';
import { lastMarketClose } from './market-calendar';

const ENDING_WITHIN_DAYS = 7;

/** The dates against which held legs are judged. Slow to work out, so do it once for a list. */
export interface HedgeCalendar {
  today: CalendarDate;
  /** The day of the latest close: a leg that expires on or before it has expired. */
  expiredThrough: CalendarDate;
  /** Protection that lasts no longer than this is ending. */
  endingThrough: CalendarDate;
}

export function hedgeCalendarAt(nowMs: number): HedgeCalendar {
  const expiredThrough = newYorkDate(lastMarketClose(nowMs));
  const today = newYorkDate(nowMs);
  return { today, expiredThrough, endingThrough: addDays(today, ENDING_WITHIN_DAYS) };
}

export const isLive = (leg: { expiry: CalendarDate }, calendar: HedgeCalendar): boolean =>
  leg.expiry > calendar.expiredThrough;
