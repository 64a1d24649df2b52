import type { FoundScan, HedgeLeg } from '@/common/api/scans';
import {
  countOf,
  formatCount,
  formatDate,
  formatMoney,
  formatPercent,
  formatStrike,
} from '@/common/format';
import { callOf, coveredSharesOf } from '../scan/found-scan';
import { gainInDollars, lossInDollars, termOf } from '../scan/phrases';
import type { Fact } from '../scan/scan-wording';

const paymentOf = ({ totalCost }: FoundScan): Fact => ({
  label: totalCost < 0 ? 'You receive' : 'You pay',
  value: formatMoney(Math.abs(totalCost)),
});

/** A credit never stands alone, where it would read as profit. */
export function headlineOf(scan: FoundScan): Fact {
  const call = callOf(scan);
  if (!call) return paymentOf(scan);
  const link = scan.totalCost < 0 ? 'for giving up' : 'and give up';
  return {
    ...paymentOf(scan),
    detail: `${link} any rise past ${formatStrike(call.strike)} a share`,
  };
}

/** `daysLeft` is null once the contracts have expired. */
export function keyFiguresOf(scan: FoundScan, daysLeft: number | null): Fact[] {
  const { worstLoss, bestGain } = scan;
  const detail = `on ${countOf(coveredSharesOf(scan), 'share')}`;
  const worst =
    worstLoss < 0
      ? { label: 'Worst case: a gain of', value: gainInDollars(-worstLoss), detail }
      : { label: 'Most you can lose', value: lossInDollars(worstLoss), detail };
  const date = formatDate(scan.legs[0].expiry);
  const until =
    daysLeft === null
      ? { label: 'Ended', value: date }
      : {
          label: 'Until',
          value: date,
          detail: daysLeft === 0 ? 'today' : `${termOf(daysLeft)} from now`,
        };
  if (bestGain === null) return [worst, until];
  const best =
    bestGain < 0
      ? { label: 'Best case: a loss of', value: lossInDollars(-bestGain), detail }
      : { label: 'Most you can gain', value: gainInDollars(bestGain), detail };
  return [worst, best, until];
}

export function outcomeOf(scan: FoundScan): string {
  const call = callOf(scan);
  if (call) return collarOutcome(scan, call);
  const whyBelowCost =
    Math.ceil(scan.worstLoss) < scan.totalCost
      ? " That is less than you pay, because you can sell at more than today's price."
      : '';
  return (
    `Pay ${formatMoney(scan.totalCost)}, and until ${formatDate(scan.legs[0].expiry)} the most you can lose on ` +
    `${countOf(coveredSharesOf(scan), 'share')} is ${lossInDollars(scan.worstLoss)}, including this cost.` +
    whyBelowCost
  );
}

function collarOutcome(scan: FoundScan, call: HedgeLeg): string {
  const [put] = scan.legs;
  const shares =
    scan.unhedgedShares > 0
      ? `${formatCount(coveredSharesOf(scan))} of your ${countOf(scan.shares, 'share')}`
      : `these ${countOf(scan.shares, 'share')}`;
  const band =
    put.strike === call.strike
      ? `at ${formatStrike(put.strike)}`
      : `between ${formatStrike(put.strike)} and ${formatStrike(call.strike)}`;
  const { label, value } = paymentOf(scan);
  const payment =
    scan.totalCost === 0
      ? 'It costs nothing now. From there,'
      : `${label} ${value} now. Counting that ${scan.totalCost < 0 ? 'money' : 'cost'},`;
  return `Until ${formatDate(put.expiry)}, ${shares} are held ${band} each. ${payment} ${rangeOf(scan)}.`;
}

function rangeOf({ worstLoss, bestGain }: FoundScan): string {
  const best = bestGain ?? 0;
  if (worstLoss < 0) {
    return `even the worst case is a gain of ${gainInDollars(-worstLoss)}, and you can gain at most ${gainInDollars(best)}`;
  }
  if (best < 0) {
    return `even the best case is a loss of ${lossInDollars(-best)}, and you could lose ${lossInDollars(worstLoss)}`;
  }
  return `you could still lose ${lossInDollars(worstLoss)}, or gain at most ${gainInDollars(best)}`;
}

export function givenUpBy(scan: FoundScan): string | null {
  const call = callOf(scan);
  if (!call) return null;
  const risePct = Math.round((call.strike / scan.spot - 1) * 1000) / 10;
  return (
    `On ${countOf(coveredSharesOf(scan), 'share')} you give up any rise past ${formatStrike(call.strike)} a share ` +
    `(${formatPercent(risePct)} above today). They can be called away at that price, even early, most likely ` +
    'just before a dividend, and that may be taxed as a sale.'
  );
}
