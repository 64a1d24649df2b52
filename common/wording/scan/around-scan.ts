import type { Position } from '@/common/api/positions';
import type { ScanKind, ScanReport } from '@/common/api/scans';
import { countOf, formatCount, formatPercent, formatPrice } from '@/common/format';
import { priceAtCap, toBasisPoints, toDollars, toUnits } from '@/common/money';

// What the app says before a scan has an answer, and about an answer beside the position of today.

export function describeCap(capPct: number, spot: number | null): string {
  if (spot === null) return `You keep any rise up to at least ${formatPercent(capPct)}`;
  const price = toDollars(priceAtCap(toUnits(spot), toBasisPoints(capPct)));
  return `You keep any rise up to at least ${formatPrice(price)} a share`;
}

export const describeProgress = (kind: ScanKind, symbol: string): string =>
  `Checking every ${kind} on ${symbol}…`;

export const describeWait = (
  symbol: string,
  seconds: number,
): { label: string; detail: string } => ({
  label: `Waiting for ${symbol}'s option prices…`,
  detail: `Prices are in demand, so your scan is in line. Stay here, and it carries on by itself. Checking again within ${countOf(seconds, 'second')}.`,
});

/** Null while the position is still the one that was scanned. */
export function describeChangeSince(scan: ScanReport, position: Position): string | null {
  // The scan is the newer of the two when the position was edited on another device.
  if (position.updatedAt < scan.createdAt) return null;
  if (scan.symbol === position.symbol && scan.shares === position.shares) return null;
  return `Your position is now ${formatCount(position.shares)} ${position.symbol}, so this result no longer fits it.`;
}

export function describeNewThreshold(
  scanPct: number,
  positionPct: number,
): { text: string; label: string; confirmation: string } {
  const threshold = formatPercent(scanPct);
  return {
    text: `This scan used ${threshold}. Your position's threshold is still ${formatPercent(positionPct)}.`,
    label: `Keep ${threshold} for this position`,
    confirmation: `The threshold is now ${threshold}.`,
  };
}
