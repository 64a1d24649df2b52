import type { PriceStamp } from '@/common/api/quotes';
import type { ScanReport } from '@/common/api/scans';
import { formatDate, formatInstant, formatPercent } from '@/common/format';
import { CAP_PCT, THRESHOLD_PCT } from '@/common/limits';
import { endDatesOf } from './end-dates';
import { choiceOf } from './phrases';
import type { Answer, FollowUp, NoneWording } from './scan-wording';

export function describeNone(
  scan: ScanReport,
  stamp: PriceStamp,
  nowMs: number,
): Omit<NoneWording, keyof Answer> {
  return {
    status: 'none',
    stamp,
    heading: 'No optimal protection available at this threshold',
    explanation: explanationOf(scan),
    advice: adviceOf(scan, nowMs),
    needsLowerCap: scan.noneReason === 'no_call_to_sell' && (scan.capPct ?? 0) > CAP_PCT.min,
    followUps: followUpsOf(scan),
    endDates: endDatesOf(scan, nowMs),
  };
}

function explanationOf(scan: ScanReport): string {
  const threshold = formatPercent(scan.thresholdPct);
  const until = scan.expiry ? ` until ${formatDate(scan.expiry)}` : '';
  const forDate = scan.expiry ? ` for ${formatDate(scan.expiry)}` : '';
  switch (scan.noneReason) {
    case 'no_prices':
      return `There are no usable option prices${forDate} right now.`;
    case 'no_call_to_sell':
      return `Nobody is bidding for calls that far above today's price${forDate}.`;
    case 'costs_more_than_it_protects':
      return `Protection${until} would cost more than the ${threshold} you are willing to lose.`;
    default:
      return `No ${scan.kind} keeps your loss${scan.coverAll ? ' on all your shares' : ''} within ${threshold}${until || ' today'}.`;
  }
}

function adviceOf(scan: ScanReport, nowMs: number): string | null {
  if (scan.noneReason === 'no_call_to_sell') return null;
  if (scan.noneReason === 'no_prices') {
    return scan.marketOpensAt && Date.parse(scan.marketOpensAt) > nowMs
      ? `The market is closed. It next opens ${formatInstant(scan.marketOpensAt)}.`
      : null;
  }
  return scan.suggestedThresholdPct === null
    ? `Not even a ${THRESHOLD_PCT.max}% threshold works ${scan.expiry ? 'for this date' : 'today'}.`
    : `The lowest threshold that works is ${formatPercent(scan.suggestedThresholdPct)}.`;
}

function followUpsOf(scan: ScanReport): FollowUp[] {
  const followUps: FollowUp[] = [];
  const thresholdPct = scan.suggestedThresholdPct;
  if (thresholdPct !== null) {
    followUps.push({
      label: `Scan at ${formatPercent(thresholdPct)}`,
      choice: choiceOf(scan, { thresholdPct }),
    });
  }
  if (scan.kind === 'collar') {
    followUps.push({
      label: 'Find cheapest puts',
      choice: choiceOf(scan, { kind: 'put', capPct: null }),
    });
  }
  return followUps;
}
