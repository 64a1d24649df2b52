import type { ScanReport } from '@/common/api/scans';
import { formatInstant } from '@/common/format';
import { describeFound } from '../hedge/describe-found';
import { describeFailure } from './describe-failure';
import { describeNone } from './describe-none';
import { isOpenToScan, readingOf } from './expiry';
import { choiceOf, subjectOf } from './phrases';
import type { Answer, Failure, ScanWording } from './scan-wording';

/** Puts a scan into words, for the app and the command line alike. `nowMs` is when it is read. */
export function describeScan(scan: ScanReport, nowMs: number): ScanWording {
  const isDateOpen = scan.expiry !== null && isOpenToScan(scan, nowMs)(scan.expiry);
  const answer: Answer = {
    subject: subjectOf(scan),
    scannedAt: `Scanned ${formatInstant(scan.createdAt)}`,
    rerun: choiceOf(scan, isDateOpen ? {} : { expiry: null }),
  };
  if (scan.status === 'error') {
    const failure = scan.noLongerQuoted
      ? noLongerQuoted(scan.symbol)
      : describeFailure(scan.errorCode, scan.symbol);
    return { status: 'error', ...answer, ...failure };
  }
  const reading = readingOf(scan, nowMs);
  const { source, asOf, delayed, marketOpensAt } = scan;
  const priced = { ...answer, stamp: { source, asOf, delayed, marketOpensAt } };
  return scan.status === 'found'
    ? { ...priced, ...describeFound(scan, priced.stamp, reading) }
    : { ...priced, ...describeNone(scan, reading) };
}

const noLongerQuoted = (symbol: string): Failure => ({
  heading: `${symbol} is no longer quoted`,
  explanation:
    'The price source does not know this symbol any more. The company may have changed its symbol, been bought or left the exchange.',
});
