import type { Position } from './api/positions';
import { addMonths, newYorkDate } from './dates';
import { MONTHS } from './limits';
import { protectedUntil } from './wording/protection/held-legs';

/**
 * The `months` that a scan of this position asks for: its own, or more if it takes more to reach
 * the end of the protection that the scan would replace. With `extend`, it passes that end.
 */
export function monthsForScan(
  { months, protection, quote }: Pick<Position, 'months' | 'protection' | 'quote'>,
  nowMs: number,
  { extend = false } = {},
): number | null {
  // A saved chain is scanned as on its own day.
  const today = newYorkDate(quote?.source === 'saved' ? Date.parse(quote.asOf) : nowMs);
  const endsOn = protection && protectedUntil(protection);
  if (!endsOn || endsOn < today) return months;

  const isEnough = (count: number): boolean =>
    extend ? addMonths(today, count) > endsOn : addMonths(today, count) >= endsOn;
  let count = months ?? MONTHS.min;
  while (count < MONTHS.max && !isEnough(count)) count++;
  return count;
}
