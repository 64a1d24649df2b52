import type { FoundScan, HedgeLeg, ScanReport } from '@/common/api/scans';

export const callOf = (scan: ScanReport): HedgeLeg | undefined =>
  scan.legs.find((leg) => leg.type === 'call');

export const coveredSharesOf = (scan: FoundScan): number => scan.shares - scan.unhedgedShares;
