import type { ScanReport } from '@/common/api/scans';
import { type CalendarDate, daysBetween, newYorkDate, newYorkTime } from '@/common/dates';
import { MIN_DAYS_TO_EXPIRY } from '@/common/limits';

const MARKET_CLOSE_MINUTE = 16 * 60;

/** Null once trading has ended on the expiry date. */
export function daysLeftUntil(expiry: CalendarDate, nowMs: number): number | null {
  const { date, minuteOfDay } = newYorkTime(nowMs);
  const days = daysBetween(date, expiry);
  return days > 0 || (days === 0 && minuteOfDay < MARKET_CLOSE_MINUTE) ? days : null;
}

/** Tells whether a new scan could still name one of this scan's dates. */
export function isOpenToScan(scan: ScanReport, nowMs: number): (expiry: CalendarDate) => boolean {
  // Saved prices are replayed on their own day, so their dates never draw nearer.
  if (scan.source === 'saved') return () => true;
  const today = newYorkDate(nowMs);
  return (expiry) => daysBetween(today, expiry) >= MIN_DAYS_TO_EXPIRY;
}
