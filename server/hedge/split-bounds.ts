import type { Budget } from './budget';
import type { Put } from './index-chain';

/** Costs are contracts × ask. They only rule pairs out: the exact search picks among the rest. */
interface SplitBounds {
  /** No split costs less than this, plus the surcharge of each of its contracts. */
  lowest: number;
  /** Some split costs no more than this. */
  highest: number;
  surcharge: (put: Put) => number;
}

/** Well above a double's relative error. Allowing for it only ever widens the search. */
const ROUNDING = 1e-14;

/**
 * If contracts could be cut into fractions, the best pair would be the one whose line of ask against
 * loss has no put below it. A put's surcharge is its height above that line.
 */
export function boundsOnSplit(
  frontier: readonly Put[],
  single: Put,
  { contracts, maxLossPerShare }: Budget,
  roomLeftBy: (dear: Put) => number,
): SplitBounds {
  const tolerance = frontier.at(-1)!.ask * ROUNDING;
  let dear = single;
  let cheap = frontier[0]!;
  for (;;) {
    const { ask, loss } = dear;
    const slope = (ask - cheap.ask) / (cheap.loss - loss);
    const surcharge = (put: Put): number => put.ask - ask + slope * (put.loss - loss);
    const furthestBelow = frontier.reduce((a, b) => (surcharge(b) < surcharge(a) ? b : a));

    if (surcharge(furthestBelow) >= -tolerance) {
      const room = roomLeftBy(dear);
      return {
        lowest: contracts * ask - slope * room - 2 * contracts * tolerance,
        highest: contracts * ask - Math.floor(room / (cheap.loss - loss)) * (ask - cheap.ask),
        surcharge,
      };
    }
    if (furthestBelow.loss <= maxLossPerShare) dear = furthestBelow;
    else cheap = furthestBelow;
  }
}
