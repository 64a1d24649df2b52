import type { PriceStamp } from '@/common/api/quotes';
import type { FoundScan } from '@/common/api/scans';
import { formatDate, formatPrice } from '@/common/format';
import { describePrices } from '../prices';
import { endDatesOf } from '../scan/end-dates';
import { daysLeftUntil, type Reading } from '../scan/expiry';
import { termOf } from '../scan/phrases';
import { priceNotesOf } from '../scan/price-notes';
import type { Answer, FoundWording } from '../scan/scan-wording';
import { alternativeTo } from './alternative';
import { cautionsOf } from './cautions';
import { coverOf, factsOf } from './facts';
import { brokerOrderOf, orderOf, ticketOf } from './orders';
import { givenUpBy, headlineOf, keyFiguresOf, outcomeOf } from './outcome';

const LONG_COLLAR_DAYS = 365;

export function describeFound(
  scan: FoundScan,
  stamp: PriceStamp,
  reading: Reading,
): Omit<FoundWording, keyof Answer | 'stamp'> {
  const { nowMs } = reading;
  const { expiry } = scan.legs[0];
  const daysLeft = daysLeftUntil(expiry, nowMs);
  // An expired result is read as it was made, so its length of cover is that of its own day.
  const daysOfCover =
    daysLeft ?? scan.byExpiry.find((result) => result.expiry === expiry)?.days ?? 0;
  return {
    status: 'found',
    alert:
      [...priceNotesOf(scan, reading), alertOf(scan, daysLeft)].filter(Boolean).join(' ') || null,
    headline: headlineOf(scan),
    keyFigures: keyFiguresOf(scan, daysLeft),
    outcome: outcomeOf(scan),
    givenUp: givenUpBy(scan),
    ordersHeading: scan.kind === 'collar' ? 'What to buy and sell' : 'What to buy',
    orders: scan.legs.map(orderOf),
    ticket: ticketOf(scan),
    facts: factsOf(scan, daysLeft),
    cover: coverOf(scan),
    cautions: cautionsOf(scan, daysOfCover),
    endDates: endDatesOf(scan, nowMs),
    alternative: alternativeTo(scan),
    brokerOrder: reading.prices === 'current' ? brokerOrderOf(scan, describePrices(stamp)) : null,
    smallPrint: [
      `Losses are counted from the price when scanned, ${formatPrice(scan.spot)} a share.`,
      'Option prices are per share, and a contract covers 100 shares.',
      "No order has been placed. Costs exclude your broker's fees.",
      'A put that ends below its strike is normally exercised, which sells your shares.',
      'Hedging can affect your tax. This is information, not advice.',
    ],
  };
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
