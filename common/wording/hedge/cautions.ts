import type { FoundScan } from '@/common/api/scans';
import {
  countOf,
  formatCount,
  formatDay,
  formatMoney,
  formatPercent,
  formatStrike,
} from '@/common/format';
import { SHARES_PER_CONTRACT } from '@/common/limits';
import { valueOfShares } from '@/common/money';
import { choiceOf } from '../scan/phrases';
import type { Caution } from '../scan/scan-wording';

const SHORT_COVER_DAYS = 30;

/** What the hedge does not do. Each appears only where it applies. */
export const cautionsOf = (scan: FoundScan, daysToExpiry: number): Caution[] =>
  [
    unhedgedShares(scan),
    spareCover(scan),
    shortCover(scan, daysToExpiry),
    strikeAboveToday(scan),
    thinMarket(scan),
    leavingEarly(scan),
  ].filter((caution) => caution !== null);

function unhedgedShares(scan: FoundScan): Caution | null {
  const count = scan.unhedgedShares;
  if (count === 0) return null;
  const worth = formatMoney(Math.round(valueOfShares(count, scan.spot)));
  const lossPct = scan.wholePositionLossPct;
  const result =
    lossPct < 0 ? `still gain ${formatPercent(-lossPct)}` : `lose ${formatPercent(lossPct)}`;
  const text =
    `${countOf(count, 'share')}, worth ${worth}, ${count === 1 ? 'is' : 'are'} not protected. ` +
    `If ${scan.symbol} fell to zero, the whole position would ${result}.`;
  if (scan.kind === 'collar') return { topic: 'unhedged', text };
  return {
    topic: 'unhedged',
    text,
    remedy: {
      label: `Protect all ${countOf(scan.shares, 'share')}`,
      choice: choiceOf(scan, { coverAll: true, split: false }),
    },
  };
}

function spareCover({ symbol, shares, legs: [put] }: FoundScan): Caution | null {
  const spare = put.contracts * SHARES_PER_CONTRACT - shares;
  if (spare <= 0) return null;
  return {
    topic: 'spare',
    text:
      `These puts cover ${formatCount(spare)} more ${spare === 1 ? 'share' : 'shares'} than you own. If ${symbol} is below ` +
      `${formatStrike(put.strike)} near ${formatDay(put.expiry)}, sell the extra contract, or you could end up owing shares.`,
  };
}

const shortCover = ({ legs: [put] }: FoundScan, days: number): Caution | null =>
  days < SHORT_COVER_DAYS
    ? { topic: 'short', text: `After ${formatDay(put.expiry)} your shares are unprotected again.` }
    : null;

function strikeAboveToday({ legs, spot }: FoundScan): Caution | null {
  const puts = legs.filter((leg) => leg.type === 'put');
  if (legs[0].strike <= spot) return null;
  return {
    topic: 'strike',
    text: puts.every((put) => put.strike > spot)
      ? `At today's price, ${puts.length > 1 ? 'these puts' : 'this put'} would sell your shares on that date.`
      : `At today's price, the ${formatStrike(legs[0].strike)} put would sell its shares on that date.`,
  };
}

function thinMarket({ legs }: FoundScan): Caution | null {
  const thin = legs.filter((leg) => leg.thinMarket);
  if (thin.length === 0) return null;
  const names = thin.map((leg) => `the ${formatStrike(leg.strike)} ${leg.type}`).join(' or ');
  return {
    topic: 'thin',
    text: `Few people trade ${legs.length === 1 ? 'this contract' : names}. Use a limit order.`,
  };
}

const leavingEarly = ({ kind }: FoundScan): Caution | null =>
  kind === 'collar'
    ? {
        topic: 'early',
        text: 'These figures hold if you keep the collar to the end. Leaving early can cost more.',
      }
    : null;
