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
    const below = furthestBelow(frontier, dear, slopeBetween(dear, cheap), tolerance);
    if (!below) break;
    if (below.loss <= maxLossPerShare) dear = below;
    else cheap = below;
  }

  const slope = slopeBetween(dear, cheap);
  const room = roomLeftBy(dear);
  const cheapCount = Math.floor(room / (cheap.loss - dear.loss));
  return {
    lowest: contracts * dear.ask - slope * room - 2 * contracts * tolerance,
    highest: contracts * dear.ask - cheapCount * (dear.ask - cheap.ask),
    surcharge: (put) => heightOf(put, dear, slope),
  };
}

const slopeBetween = (dear: Put, cheap: Put): number =>
  (dear.ask - cheap.ask) / (cheap.loss - dear.loss);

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
