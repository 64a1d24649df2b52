import type { DonePlan, Plan, PlanReport, WayName } from '@/common/api/plans';
import { countOf, formatCount, formatDate, formatMoney } from '@/common/format';
import { readingOf } from '../scan/expiry';
import { lossInDollars } from '../scan/phrases';
import { ageNote } from '../scan/price-notes';
import type { Failure } from '../scan/scan-wording';
import { describeWay, type OrderState, WAY_TITLES } from './describe-way';
import { REASONS, symbolList, titleOf, worthOf } from './phrases';
import type { PlanWording, ProblemList } from './plan-wording';

/** "Fetching prices: 3 of 9 positions" */
export const describeProgress = ({ done, total }: Plan['progress']): string =>
  done < total
    ? `Fetching prices: ${formatCount(done)} of ${countOf(total, 'position')}`
    : 'Comparing the puts';

export const PLAN_FAILED: Failure = {
  heading: 'The plan could not be finished',
  explanation: 'Something went wrong on our side. Nothing has changed, and you can try again.',
};

const CHANGED =
  'Your positions have changed since this plan was made, so its figures no longer hold.';

/** A finished plan in plain words. The app and the command only lay them out. */
export function describePlan(
  plan: PlanReport & Partial<Pick<DonePlan, 'changedPositionIds' | 'recorded'>>,
  nowMs: number,
): PlanWording {
  const { changedPositionIds = [], recorded = { each: [], together: [] } } = plan;
  const { source, asOf, delayed, marketOpensAt, months, thresholdPct } = plan;
  const reading = readingOf(plan, nowMs);
  const hasChanged = changedPositionIds.length > 0;
  const begunWay = (['together', 'each'] as const).find((name) => recorded[name].length > 0);

  function orderStateIn(name: WayName): OrderState {
    const bought = new Set(recorded[name]);
    // Orders of the two ways, mixed, would keep the promise of neither.
    const isOpen = reading.prices === 'current' && !hasChanged && (begunWay ?? name) === name;
    return ({ positionId, legs }) =>
      bought.has(positionId) ? 'recorded' : isOpen && legs.length > 0 ? 'open' : null;
  }

  return {
    subject: `${worthOf(plan.value)} in shares, for ${countOf(months, 'month')}, until ${formatDate(plan.until)}`,
    stamp: { source, asOf, delayed, marketOpensAt },
    alerts: [
      ageNote(plan, reading),
      hasChanged && CHANGED,
      !plan.isCheapest &&
        `Prices were missing for ${symbolList(plan.symbolsWithoutPrices)}, so there may be a better plan. Try again later.`,
      begunWay && unboughtNote(plan, begunWay, recorded[begunWay].length),
    ].filter((alert) => typeof alert === 'string'),
    isOutOfDate: reading.prices === 'too_old' || hasChanged,
    rerun: { months, thresholdPct },
    ways: [
      describeWay(plan, 'together', orderStateIn('together')),
      describeWay(plan, 'each', orderStateIn('each')),
    ],
    firstChoice:
      begunWay ??
      (plan.together.status === 'none' && plan.each.status === 'found' ? 'each' : 'together'),
    comparison: comparisonOf(plan),
    problems: problemsOf(plan),
    smallPrint: [
      'Losses are counted from the prices when the plan was made, and hold only if every order is filled at its limit price or less.',
      'A put gives you the right to sell 100 shares at its strike until it ends. If it ends below that, it normally sells them.',
      "No order has been placed, and the plan closes nothing that you hold. Costs exclude your broker's fees.",
      'Hedging can affect your tax. This is information, not advice.',
    ],
  };
}

function unboughtNote(plan: PlanReport, name: WayName, bought: number): string | null {
  const orders = plan[name].items.filter(({ legs }) => legs.length > 0).length;
  return bought < orders
    ? `You have recorded ${formatCount(bought)} of the ${formatCount(orders)} orders. The plan's figures hold only once you have bought them all.`
    : null;
}

function comparisonOf({ together, each }: PlanReport): string | null {
  if (together.status === 'none' || each.status === 'none') return null;
  const extraCost = together.totalCost - each.totalCost;
  const extraLoss = Math.ceil(together.worstLoss) - Math.ceil(each.worstLoss);
  if (extraCost === 0 && extraLoss === 0) return 'Both ways come to the same.';
  const cost =
    extraCost === 0
      ? 'the same'
      : `${formatMoney(Math.abs(extraCost))} ${extraCost < 0 ? 'less' : 'more'}`;
  const loss =
    extraLoss === 0
      ? 'the same'
      : `${lossInDollars(Math.abs(extraLoss))} ${extraLoss < 0 ? 'lower' : 'higher'}`;
  return `${WAY_TITLES.together} costs ${cost}, and its worst loss is ${loss}.`;
}

function problemsOf({ unprotectable, leftOut }: PlanReport): ProblemList[] {
  const rowsOf = (positions: typeof unprotectable | typeof leftOut): ProblemList['positions'] =>
    positions.map((position) => ({
      positionId: position.positionId,
      title: titleOf(position),
      account: position.account,
      value: position.value === null ? null : worthOf(position.value),
      reason: REASONS[position.reason],
    }));
  return [
    {
      heading: 'Cannot be protected',
      explanation: 'Both ways count these shares as falling to zero.',
      positions: rowsOf(unprotectable),
    },
    {
      heading: 'Left out',
      explanation: 'These are in none of the figures, and the plan does not protect them.',
      positions: rowsOf(leftOut),
    },
  ].filter(({ positions }) => positions.length > 0);
}
