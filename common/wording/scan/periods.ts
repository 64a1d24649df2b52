import type { FoundScan, NoneScan, PeriodResult } from '@/common/api/scans';
import { daysBetween, newYorkDate } from '@/common/dates';
import { formatMoney } from '@/common/format';
import { choiceOf, costOrCredit, periodOf, termOf } from './phrases';
import type { Period, Periods } from './scan-wording';

const CHEAPEST = 'Cheapest';

export const periodName = (months: number | null): string =>
  months === null ? CHEAPEST : periodOf(months);

/** The periods in their order, with the user's own among them if it is another. */
export const withOwnPeriod = <Choice extends { months: number | null }>(
  usual: readonly Choice[],
  own: Choice,
): Choice[] =>
  [...usual.filter(({ months }) => months !== own.months), own].sort(
    (a, b) => (a.months ?? 0) - (b.months ?? 0),
  );

/** Null if no period has a hedge, or the scan priced none. */
export function periodsOf(scan: FoundScan | NoneScan, nowMs: number): Periods | null {
  if (scan.byPeriod.every(({ expiry }) => expiry === null)) return null;
  const own = { months: scan.months, expiry: scan.legs[0]?.expiry ?? null };
  const results = scan.expiry ? scan.byPeriod : withOwnPeriod(scan.byPeriod, own);

  function describe({ months, expiry }: PeriodResult): Period {
    const result = scan.byExpiry.find((priced) => priced.expiry === expiry);
    const isCheapest = months === null && result !== undefined;
    const term = isCheapest
      ? termOf(daysBetween(newYorkDate(nowMs), result.expiry))
      : periodName(months);
    return {
      months,
      name: isCheapest ? `${CHEAPEST}, ${term}` : term,
      term,
      tag: isCheapest ? CHEAPEST : null,
      amount: result ? formatMoney(Math.abs(result.totalCost)) : null,
      isCredit: result !== undefined && result.totalCost < 0,
      cost: result ? costOrCredit(result.totalCost) : 'no hedge',
      isCurrent: !scan.expiry && months === scan.months,
      choice: choiceOf(scan, { months, expiry: null }),
    };
  }

  return {
    choices: results.map(describe),
    note: scan.trades ? 'These prices are for the new hedge alone.' : null,
  };
}
