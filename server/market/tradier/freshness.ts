import { MINUTE_MS } from '@/common/dates';
import { marketOpensAt } from '@/common/market-calendar';

const FRESH_WHILE_OPEN_MS = MINUTE_MS;
const FRESH_WHILE_CLOSED_MS = 10 * MINUTE_MS;

/** Options for an LRU cache whose entries age by the given clock. */
export const agingBy = (
  now: () => number,
): { perf: { now(): number }; ttlResolution: number; ttl: number } => ({
  perf: { now },
  ttlResolution: 0,
  ttl: FRESH_WHILE_OPEN_MS,
});

/** How long to keep what was just fetched. Nothing from a closed market outlives its opening. */
export function lifetimeAt(nowMs: number, whileOpenMs = FRESH_WHILE_OPEN_MS): { ttl: number } {
  const opensAtMs = marketOpensAt(nowMs);
  return {
    ttl: opensAtMs ? Math.min(FRESH_WHILE_CLOSED_MS, Math.ceil(opensAtMs - nowMs)) : whileOpenMs,
  };
}
