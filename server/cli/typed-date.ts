import { dateField } from '@/common/api/fields';
import type { CalendarDate } from '@/common/dates';

const SPELLINGS = [
  ['y-M-d', 'M-d-y', 'd-M-y'].map((order) => order.replace('y', 'yyyy')),
  ['MMM', 'MMMM'].flatMap((month) => [`${month}-d-yyyy`, `d-${month}-yyyy`]),
  'yyyyMMdd',
].flat();

/** A date as people type it: 2027-01-15, 1/15/2027, Jan 15, 2027. One with two readings is refused. */
export async function parseTypedDate(typed: string): Promise<CalendarDate> {
  if (dateField.safeParse(typed).success) return typed;

  // Slow to load, and the usual spelling does without it.
  const { DateTime } = await import('luxon');
  const dashed = typed.trim().replace(/[\s,./-]+/g, '-');
  const readings = SPELLINGS.map((spelling) =>
    DateTime.fromFormat(dashed, spelling, { locale: 'en-US', zone: 'utc' }).toISODate(),
  );
  const [date, otherDate] = new Set(readings.filter((reading) => reading !== null));
  if (!date) throw new Error(`"${typed}" is not a date. Write it as YYYY-MM-DD.`);
  if (otherDate)
    throw new Error(`"${typed}" could be ${date} or ${otherDate}. Write it as one of those.`);
  return date;
}
