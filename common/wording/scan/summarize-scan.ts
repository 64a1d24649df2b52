import type { ScanReport } from '@/common/api/scans';
import { formatDate, formatInstant } from '@/common/format';
import { daysLeftUntil, readingOf } from './expiry';
import { costOrCredit, subjectOf } from './phrases';

interface ScanSummary {
  /** "Put until Jul 24, 2026" */
  title: string;
  cost: string | null;
  subject: string;
  time: string;
  isExpired: boolean;
}

function nameOf({ kind, coverAll, legs }: ScanReport): string {
  if (kind === 'collar') return 'Collar';
  if (legs.length > 1) return 'Two puts';
  return coverAll ? 'Full cover' : 'Put';
}

/** A scan as one row of a list. `nowMs` is when it is read. */
export function summarizeScan(scan: ScanReport, nowMs: number): ScanSummary {
  const made = { subject: subjectOf(scan), time: formatInstant(scan.createdAt) };
  if (scan.status !== 'found') {
    const title = scan.status === 'none' ? `No optimal ${scan.kind}` : 'Scan failed';
    return { ...made, title, cost: null, isExpired: false };
  }
  const { expiry } = scan.legs[0];
  return {
    ...made,
    title: `${nameOf(scan)} until ${formatDate(expiry)}`,
    cost: costOrCredit(scan.totalCost),
    isExpired: daysLeftUntil(expiry, readingOf(scan, nowMs).nowMs) === null,
  };
}
