import { SHARES_PER_CONTRACT } from '@/common/limits';
import type { Budget } from './budget';
import type { Candidate } from './cheapest';
import { firstIndex } from './first-index';
import type { Put } from './index-chain';
import { boundsOnSplit } from './split-bounds';

export interface PutLot {
  put: Put;
  contracts: number;
}

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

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

  const { lowest, highest, surcharge } = boundsOnSplit(expiry.frontier, single, budget, roomLeftBy);
  // By falling strike, so that the first of equal costs is the one that the tie rule wants.
  const contenders = expiry.frontier.filter((put) => lowest + surcharge(put) <= highest).reverse();
  const costStep = contenders.reduce((step, put) => gcd(step, Math.abs(put.ask - single.ask)), 0);
  const cheapPuts = contenders.filter((put) => put.loss > maxLossPerShare);
  // Each contract adds at least the smaller of a pair's surcharges, so one of the two must be slight.
  const isSlight = (put: Put): boolean =>
    lowest + contracts * surcharge(put) <= Math.min(highest, bestCost);
  let slightCheapPuts = cheapPuts.filter(isSlight);

  for (const dear of contenders.filter((put) => put.loss <= maxLossPerShare)) {
    if (bestCost - costStep < lowest) break;
    const partners = isSlight(dear) ? cheapPuts : slightCheapPuts;
    const room = roomLeftBy(dear);
    const howManyFit = (cheap: Put): number => Math.floor(room / (cheap.loss - dear.loss));
    for (let at = 0; at < partners.length; at++) {
      const count = howManyFit(partners[at]!);
      if (count === 0) break;
      // Of the puts that fit this many times, only the last and cheapest can win.
      at = firstIndex(partners, (put) => howManyFit(put) < count) - 1;
      const cheap = partners[at]!;
      const cost = (contracts - count) * dear.ask + count * cheap.ask;
      if (cost >= bestCost) continue;
      bestCost = cost;
      best = [
        { put: dear, contracts: contracts - count },
        { put: cheap, contracts: count },
      ];
      slightCheapPuts = slightCheapPuts.filter(isSlight);
    }
  }
  return best;
}
