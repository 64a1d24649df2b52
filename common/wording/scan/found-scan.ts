import type { HedgeLeg, ScanReport } from '@/common/api/scans';

type Figures =
  | 'spot'
  | 'totalCost'
  | 'costPct'
  | 'worstLoss'
  | 'worstLossPct'
  | 'wholePositionLossPct'
  | 'unhedgedShares';

/** A scan with the status `found`, which has every figure and at least one put. */
export type FoundScan = ScanReport & Record<Figures, number> & { legs: [HedgeLeg, ...HedgeLeg[]] };

export const isFound = (scan: ScanReport): scan is FoundScan => scan.status === 'found';

export const callOf = (scan: ScanReport): HedgeLeg | undefined =>
  scan.legs.find((leg) => leg.type === 'call');

export const coveredSharesOf = (scan: FoundScan): number => scan.shares - scan.unhedgedShares;
