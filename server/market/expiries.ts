import { type CalendarDate, daysBetween } from '@/common/dates';
import type { DateRange } from './market-data';

export const isWithin = ({ from, to }: DateRange, date: CalendarDate): boolean =>
  date >= from && (to === undefined || date <= to);

/** Expiries by their distance from a date; of two as near, the later comes first. */
export function nearestFirst(expiries: Iterable<CalendarDate>, date: CalendarDate): CalendarDate[] {
  const distance = (expiry: CalendarDate): number => Math.abs(daysBetween(date, expiry));
  return [...expiries].sort((a, b) => distance(a) - distance(b) || daysBetween(a, b));
}
