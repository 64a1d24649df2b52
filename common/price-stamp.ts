import type { PriceSource, PriceStamp } from './api/quotes';
import { MINUTE_MS } from './dates';
import { marketOpensAt } from './market-calendar';

const DELAYED_AFTER_MS = 15 * MINUTE_MS;

export interface Freshness {
  delayed: boolean;
  /** Null while the market is open. */
  opensAtMs: number | null;
}

export function freshnessAt(asOfMs: number, nowMs: number): Freshness {
  const opensAtMs = marketOpensAt(nowMs);
  return { delayed: opensAtMs === null && nowMs - asOfMs > DELAYED_AFTER_MS, opensAtMs };
}

export const toPriceStamp = (
  source: PriceSource,
  asOfMs: number,
  { delayed, opensAtMs }: Freshness,
): PriceStamp => ({
  source,
  asOf: new Date(asOfMs).toISOString(),
  delayed,
  marketOpensAt: opensAtMs === null ? null : new Date(opensAtMs).toISOString(),
});

/** What a price's label needs to know, as seen at `nowMs`. */
export const priceStamp = (source: PriceSource, asOfMs: number, nowMs: number): PriceStamp =>
  toPriceStamp(source, asOfMs, freshnessAt(asOfMs, nowMs));
