import type { CalendarDate } from '@/common/dates';
import type { DateRange } from './market-data';

export const isWithin = ({ from, to }: DateRange, date: CalendarDate): boolean =>
  date >= from && (to === undefined || date <= to);
