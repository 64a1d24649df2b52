import type { ScanReport } from '../api/scans';
import { formatCount, formatInstant, formatPercent } from '../format';
import { describeFailure } from './describe-failure';
import { describeFound } from './describe-found';
import { describeNone } from './describe-none';
import { isFound } from './found-scan';
import { describePrices } from './price-label';
import type { ScanWording } from './scan-wording';

/** Puts a scan into words, for the app and the command line alike. `nowMs` is when it is read. */
export function describeScan(scan: ScanReport, nowMs: number): ScanWording {
  const cap = scan.capPct === null ? '' : `, ${formatPercent(scan.capPct)} cap`;
  const answer = {
    subject: `${formatCount(scan.shares)} ${scan.symbol}, ${formatPercent(scan.thresholdPct)} threshold${cap}`,
    scannedAt: `Scanned ${formatInstant(scan.createdAt)}`,
  };
  if (scan.status === 'error' || scan.asOf === null) {
    const failure = describeFailure(scan.errorCode ?? 'unavailable', scan.symbol);
    return { status: 'error', ...answer, ...failure };
  }
  const prices = describePrices({ ...scan, asOf: scan.asOf });
  return {
    ...answer,
    ...(isFound(scan) ? describeFound(scan, prices, nowMs) : describeNone(scan, prices, nowMs)),
  };
}
