import type { NoneScan } from '@/common/api/scans';
import { formatDate, formatPercent } from '@/common/format';
import { CAP_PCT, THRESHOLD_PCT } from '@/common/limits';
import { endDatesOf } from './end-dates';
import type { Reading } from './expiry';
import { choiceOf } from './phrases';
import { describePriceProblem, priceNotesOf } from './price-notes';
import type { Answer, FollowUp, NoneWording } from './scan-wording';

export function describeNone(
  scan: NoneScan,
  reading: Reading,
): Omit<NoneWording, keyof Answer | 'stamp'> {
  const words = scan.priceProblem
    ? describePriceProblem(scan, scan.priceProblem, reading)
    : {
        heading: 'No optimal protection available at this threshold',
        explanation: explanationOf(scan),
        advice: adviceOf(scan),
      };
  return {
    status: 'none',
    ...words,
    explanation: [...priceNotesOf(scan, reading), words.explanation].join(' '),
    needsLowerCap: scan.noneReason === 'no_call_to_sell' && (scan.capPct ?? 0) > CAP_PCT.min,
    followUps: scan.priceProblem ? [] : followUpsOf(scan),
    endDates: endDatesOf(scan, reading.nowMs),
  };
}

function explanationOf(scan: NoneScan): string {
  const threshold = formatPercent(scan.thresholdPct);
  const until = scan.expiry ? ` until ${formatDate(scan.expiry)}` : '';
  const forDate = scan.expiry ? ` for ${formatDate(scan.expiry)}` : '';
  switch (scan.noneReason) {
    case 'no_expiry_that_far':
      return `No put on ${scan.symbol} lasts that long.`;
    case 'no_call_to_sell':
      return `Nobody is bidding for calls that far above today's price${forDate}.`;
    case 'costs_more_than_it_protects':
      return `Protection${until} would cost more than the ${threshold} you are willing to lose.`;
    default:
      return `No ${scan.kind} keeps your loss${scan.coverAll ? ' on all your shares' : ''} within ${threshold}${until || ' today'}.`;
  }
}

function adviceOf(scan: NoneScan): string | null {
  if (scan.noneReason === 'no_call_to_sell' || scan.noneReason === 'no_expiry_that_far')
    return null;
  return scan.suggestedThresholdPct === null
    ? `Not even a ${THRESHOLD_PCT.max}% threshold works ${scan.expiry ? 'for this date' : 'today'}.`
    : `The lowest threshold that works is ${formatPercent(scan.suggestedThresholdPct)}.`;
}

function followUpsOf(scan: NoneScan): FollowUp[] {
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
