import type { Budget } from './budget';
import type { Put } from './index-chain';

/** Costs are contracts × ask. They only rule pairs out: the exact search picks among the rest. */
interface CostBounds {
  /** No pair costs less than this, plus the surcharge of each of its contracts. */
  lowest: number;
  /** Some pair costs no more than this. */
  highest: number;
  surcharge: (put: Put) => number;
}

/** Well above a double's relative error. Allowing for it only ever widens the search. */
const ROUNDING = 1e-14;

/**
 * If contracts could be cut into fractions, the best pair would be the one whose line of ask against
 * loss has no put below it. A put's surcharge is its height above that line.
 */
export function boundsOnTwoStrikes(
  frontier: readonly Put[],
  single: Put,
  { contracts, maxLossPerShare }: Budget,
  roomLeftBy: (upper: Put) => number,
): CostBounds {
  const tolerance = frontier.at(-1)!.ask * ROUNDING;
  let upper = single;
  let lower = frontier[0]!;
  for (;;) {
    const below = furthestBelow(frontier, upper, slopeBetween(upper, lower), tolerance);
    if (!below) break;
    if (below.loss <= maxLossPerShare) upper = below;
    else lower = below;
  }

  const slope = slopeBetween(upper, lower);
  const room = roomLeftBy(upper);
  const lowerCount = Math.floor(room / (lower.loss - upper.loss));
  return {
    lowest: contracts * upper.ask - slope * room - 2 * contracts * tolerance,
    highest: contracts * upper.ask - lowerCount * (upper.ask - lower.ask),
    surcharge: (put) => heightOf(put, upper, slope),
  };
}

const slopeBetween = (upper: Put, lower: Put): number =>
  (upper.ask - lower.ask) / (lower.loss - upper.loss);

const heightOf = (put: Put, onLine: Put, slope: number): number =>
  put.ask - onLine.ask + slope * (put.loss - onLine.loss);

function furthestBelow(
  puts: readonly Put[],
  onLine: Put,
  slope: number,
  tolerance: number,
): Put | undefined {
  let furthest: Put | undefined;
  let leastHeight = -tolerance;
  for (const put of puts) {
    const height = heightOf(put, onLine, slope);
    if (height < leastHeight) {
      furthest = put;
      leastHeight = height;
    }
  }
  return furthest;
}
