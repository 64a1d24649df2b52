import type { ExpiryResult, ScanReport } from '@/common/api/scans';
import { addDays, type CalendarDate, daysBetween } from '@/common/dates';
import { formatDate, formatMoney, formatPercent } from '@/common/format';
import { isOpenToScan } from './expiry';
import { choiceOf, costOrCredit, DAYS_PER_MONTH, termOf } from './phrases';
import type { EndDate, EndDates } from './scan-wording';

const HIGHLIGHT_MONTHS = [1, 3, 6, 12];
/** By the average month, "$36 for 30 days" would be "$37 a month". */
const DAYS_PER_COSTED_MONTH = 30;

/** Every end date of the chain, or null if there is no other to offer. */
export function endDatesOf(scan: ScanReport, nowMs: number): EndDates | null {
  const [first] = scan.byExpiry;
  const expiries = [
    ...scan.byExpiry.map(({ expiry }) => expiry),
    ...scan.expiriesWithoutHedge,
  ].sort();
  const current = scan.legs[0]?.expiry ?? scan.expiry;
  if (!first || expiries.every((expiry) => expiry === current)) return null;

  const scanDate = addDays(first.expiry, -first.days);
  const daysTo = (expiry: CalendarDate): number => daysBetween(scanDate, expiry);
  const highlights = HIGHLIGHT_MONTHS.map((months) => {
    const distance = (expiry: CalendarDate): number =>
      Math.abs(daysTo(expiry) - months * DAYS_PER_MONTH);
    return expiries.reduce((a, b) => (distance(b) < distance(a) ? b : a));
  });
  const results = new Map(scan.byExpiry.map((result) => [result.expiry, result]));
  const isOpen = isOpenToScan(scan, nowMs);

  const allLonger = scan.kind === 'put' && highlights.every((expiry) => expiry >= (current ?? ''));
  return {
    heading: allLonger && scan.status === 'found' ? 'Protect for longer' : 'Other end dates',
    dates: expiries.map((expiry) => ({
      date: formatDate(expiry),
      term: termOf(daysTo(expiry)),
      ...costOf(results.get(expiry), scan.thresholdPct),
      hasHedge: results.has(expiry),
      isHighlight: highlights.includes(expiry),
      isCurrent: expiry === current,
      isOpen: isOpen(expiry),
      choice: choiceOf(scan, { expiry }),
    })),
  };
}

function costOf(
  result: ExpiryResult | undefined,
  thresholdPct: number,
): Pick<EndDate, 'cost' | 'costPerMonth'> {
  if (!result) return { cost: `No hedge at ${formatPercent(thresholdPct)}`, costPerMonth: null };
  const { totalCost, days } = result;
  const monthly = Math.ceil((totalCost * DAYS_PER_COSTED_MONTH) / days);
  return {
    cost: costOrCredit(totalCost),
    costPerMonth: monthly > 0 ? `${formatMoney(monthly)} a month` : null,
  };
}
