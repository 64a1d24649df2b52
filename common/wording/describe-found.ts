import { daysBetween, newYorkTime } from '../dates';
import { formatDate, formatMoney, formatPercent, formatPrice } from '../format';
import { cautionsOf } from './cautions';
import { endDatesOf } from './end-dates';
import type { FoundScan } from './found-scan';
import { brokerOrderOf, orderOf } from './orders';
import { factsOf, givenUpBy, headlineOf, outcomeOf } from './outcome';
import { choiceOf, lossInDollars, termOf } from './phrases';
import type { PriceLabel } from './price-label';
import type { FoundWording } from './scan-wording';

const MARKET_CLOSE_MINUTE = 16 * 60;
const LONG_COLLAR_DAYS = 365;
const MIN_SAVING = { dollars: 10, percent: 2 };

export function describeFound(
  scan: FoundScan,
  prices: PriceLabel,
  nowMs: number,
): Omit<FoundWording, 'subject' | 'scannedAt'> {
  const { expiry } = scan.legs[0];
  const daysLeft = daysLeftUntil(expiry, nowMs);
  // An expired result is read as it was made, so its length of cover is that of its own day.
  const daysOfCover =
    daysLeft ?? scan.byExpiry.find((result) => result.expiry === expiry)?.days ?? 0;
  return {
    status: 'found',
    prices,
    alert: alertOf(scan, daysLeft),
    headline: headlineOf(scan),
    outcome: outcomeOf(scan),
    givenUp: givenUpBy(scan),
    orders: scan.legs.map(orderOf),
    facts: factsOf(scan, daysLeft),
    cautions: cautionsOf(scan, daysOfCover),
    comparison: scan.kind === 'collar' ? comparisonOf(scan) : null,
    endDates: endDatesOf(scan),
    payLess: payLessOf(scan),
    brokerOrder: daysLeft === null ? null : brokerOrderOf(scan, prices),
    smallPrint: [
      `Losses are counted from the price when scanned, ${formatPrice(scan.spot)} a share.`,
      "No order has been placed. Costs exclude your broker's fees.",
      'A put that ends below its strike is normally exercised, which sells your shares.',
      'Hedging can affect your tax. This is information, not advice.',
    ],
  };
}

/** Null once trading has ended on the expiry date. */
function daysLeftUntil(expiry: string, nowMs: number): number | null {
  const { date, minuteOfDay } = newYorkTime(nowMs);
  const days = daysBetween(date, expiry);
  return days > 0 || (days === 0 && minuteOfDay < MARKET_CLOSE_MINUTE) ? days : null;
}

function alertOf({ kind, legs }: FoundScan, daysLeft: number | null): string | null {
  const date = formatDate(legs[0].expiry);
  if (daysLeft === null) {
    return `${legs.length > 1 ? 'These contracts' : 'This put'} expired on ${date} and can no longer be traded.`;
  }
  return kind === 'collar' && daysLeft > LONG_COLLAR_DAYS
    ? `This collar lasts ${termOf(daysLeft)}. It limits your gains until ${date}.`
    : null;
}

const comparisonOf = ({ putAloneCost, thresholdPct }: FoundScan): string =>
  putAloneCost === null
    ? `There is no optimal put alone for this date at ${formatPercent(thresholdPct)}.`
    : `A put alone for this date costs ${formatMoney(putAloneCost)}.`;

function payLessOf(scan: FoundScan): FoundWording['payLess'] {
  const { totalCost, splitCost, worstLoss, splitWorstLoss } = scan;
  if (splitCost === null || splitWorstLoss === null) return null;
  const savedCents = Math.round((totalCost - splitCost) * 100);
  if (savedCents < MIN_SAVING.dollars * 100 || savedCents < totalCost * MIN_SAVING.percent)
    return null;
  const saving = formatMoney(savedCents / 100);
  return {
    text:
      `Two strikes instead of one save ${saving}. In return, the most you can lose goes from ` +
      `${lossInDollars(worstLoss)} to ${lossInDollars(splitWorstLoss)}, still within ${formatPercent(scan.thresholdPct)}.`,
    label: `Pay ${saving} less`,
    choice: choiceOf(scan, { split: true, expiry: scan.legs[0].expiry }),
  };
}
