import type { ScanReport } from '@/common/api/scans';
import { formatInstant } from '@/common/format';
import { describeFound } from '../hedge/describe-found';
import { describeFailure } from './describe-failure';
import { describeNone } from './describe-none';
import { isOpenToScan } from './expiry';
import { isFound } from './found-scan';
import { choiceOf, subjectOf } from './phrases';
import type { Answer, ScanWording } from './scan-wording';

/** Puts a scan into words, for the app and the command line alike. `nowMs` is when it is read. */
export function describeScan(scan: ScanReport, nowMs: number): ScanWording {
  const isDateOpen = scan.expiry !== null && isOpenToScan(scan, nowMs)(scan.expiry);
  const answer: Answer = {
    subject: subjectOf(scan),
    scannedAt: `Scanned ${formatInstant(scan.createdAt)}`,
    rerun: choiceOf(scan, isDateOpen ? {} : { expiry: null }),
  };
  if (scan.status === 'error' || scan.asOf === null) {
    const failure = describeFailure(scan.errorCode ?? 'unavailable', scan.symbol);
    return { status: 'error', ...answer, ...failure };
  }
  const { source, asOf, delayed, marketOpensAt } = scan;
  const stamp = { source, asOf, delayed, marketOpensAt };
  return {
    ...answer,
    ...(isFound(scan) ? describeFound(scan, stamp, nowMs) : describeNone(scan, stamp, nowMs)),
  };
}
