import { SHARES_PER_CONTRACT } from '../../common/limits';
import type { Budget } from './budget';
import type { Candidate } from './cheapest';
import { firstIndex } from './first-index';
import type { Put } from './index-chain';

export interface PutLot {
  put: Put;
  contracts: number;
}

/** Far above the rounding error of `surcharge`, far below a unit. It only ever keeps more puts. */
const TOLERANCE = 1e-3;

/**
 * The cheapest spread of the contracts over at most two strikes, the higher first.
 *
 * A dear put that meets the threshold leaves room for some cheap ones that do not. Every amount that
 * can win is at most contracts × spot × 50%, so it is a whole number that a double holds exactly.
 */
export function cheapestSplit({ expiry, put: single }: Candidate, budget: Budget): PutLot[] {
  const { contracts, maxLossPerShare } = budget;
  const maxLoss = Number(budget.maxLoss / BigInt(SHARES_PER_CONTRACT));
  const roomLeftBy = (dear: Put): number => maxLoss - contracts * dear.loss;

  let best: PutLot[] = [{ put: single, contracts }];
  if (contracts === 1 || single === expiry.frontier[0]) return best;
  let bestCost = contracts * single.ask;

  // By falling strike, so that the first of equal costs is the one that the tie rule wants.
  const contenders = contendersIn(expiry.frontier, single, budget, roomLeftBy).reverse();
  const cheapPuts = contenders.filter((put) => put.loss > maxLossPerShare);
  for (const dear of contenders.filter((put) => put.loss <= maxLossPerShare)) {
    const room = roomLeftBy(dear);
    const howManyFit = (cheap: Put): number => Math.floor(room / (cheap.loss - dear.loss));
    for (let at = 0; at < cheapPuts.length; at++) {
      const count = howManyFit(cheapPuts[at]!);
      if (count === 0) break;
      // Of the puts that fit this many times, only the last and cheapest can win.
      at = firstIndex(cheapPuts, (put) => howManyFit(put) < count) - 1;
      const cheap = cheapPuts[at]!;
      const cost = (contracts - count) * dear.ask + count * cheap.ask;
      if (cost < bestCost) {
        bestCost = cost;
        best = [
          { put: dear, contracts: contracts - count },
          { put: cheap, contracts: count },
        ];
      }
    }
  }
  return best;
}

/**
 * The puts that could be in the cheapest split, which spares trying every pair.
 *
 * If contracts could be cut into fractions, the best pair would be the one whose line of ask against
 * loss has no put below it. Whole contracts cost that pair a little more. A put that stands further
 * above the line than that cannot be in a better split.
 */
function contendersIn(
  frontier: readonly Put[],
  single: Put,
  { contracts, maxLossPerShare }: Budget,
  roomLeftBy: (dear: Put) => number,
): Put[] {
  let dear = single;
  let cheap = frontier[0]!;
  for (;;) {
    const { ask, loss } = dear;
    const slope = (ask - cheap.ask) / (cheap.loss - loss);
    const surcharge = (put: Put): number => put.ask - ask + slope * (put.loss - loss);
    const lowest = frontier.reduce((a, b) => (surcharge(b) < surcharge(a) ? b : a));

    if (surcharge(lowest) >= -TOLERANCE) {
      const roundingCost = slope * (roomLeftBy(dear) % (cheap.loss - loss));
      return frontier.filter((put) => surcharge(put) <= roundingCost + (contracts + 1) * TOLERANCE);
    }
    if (lowest.loss <= maxLossPerShare) dear = lowest;
    else cheap = lowest;
  }
}
