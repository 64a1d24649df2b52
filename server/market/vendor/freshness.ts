import { midnightAfter, MINUTE_MS, newYorkDate } from '@/common/dates';
import { marketOpensAt } from '@/common/market-calendar';

const FRESH_WHILE_OPEN_MS = MINUTE_MS;
const FRESH_WHILE_CLOSED_MS = 10 * MINUTE_MS;

/** Until when a price fetched now is kept. Nothing from a closed market outlives its opening. */
export function freshUntil(nowMs: number): number {
  const opensAtMs = marketOpensAt(nowMs);
  return opensAtMs
    ? Math.min(nowMs + FRESH_WHILE_CLOSED_MS, opensAtMs)
    : nowMs + FRESH_WHILE_OPEN_MS;
}

/** Midnight in New York, or the open if that comes first: new expiries are listed by then. */
export function endOfDay(nowMs: number): number {
  const midnightMs = midnightAfter(newYorkDate(nowMs));
  return Math.min(midnightMs, marketOpensAt(nowMs) ?? Infinity);
}
