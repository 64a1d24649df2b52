import type { ExpiryResult, NoneReason, ScanOutcome, ScanTerms } from '@/common/api/scans';
import { THRESHOLD_PCT } from '@/common/limits';
import { priceAtCap, toBasisPoints, type Units } from '@/common/money';
import { type Budget, budgetOf, coverOf } from './budget';
import { bestCallFrom, type Candidate, cheapestCollar, cheapestPut } from './cheapest';
import {
  amountsOf,
  bestGainOf,
  costPctOf,
  dollarsUp,
  type Hedge,
  legsOf,
  wholePositionLossPctOf,
  worstLossPctOf,
} from './figures';
import { firstIndex } from './first-index';
import type { ChainIndex, IndexedExpiry } from './index-chain';
import { cheapestSplit } from './split';

/** An outcome with no figures. Every outcome starts from it, so that all have the same fields. */
export const blankOutcome = (status: ScanOutcome['status']): ScanOutcome => ({
  status,
  legs: [],
  totalCost: null,
  costPct: null,
  worstLoss: null,
  worstLossPct: null,
  wholePositionLossPct: null,
  unhedgedShares: null,
  bestGain: null,
  putAloneCost: null,
  splitCost: null,
  splitWorstLoss: null,
  byExpiry: [],
  expiriesWithoutHedge: [],
  noneReason: null,
  suggestedThresholdPct: null,
});

const WHOLE_THRESHOLDS = Array.from({ length: THRESHOLD_PCT.max }, (_, index) => index + 1);

/** The cheapest hedge on these terms, which need 100 shares or more and no `conflictIn` them. */
export function scanChain(index: ChainIndex, terms: ScanTerms): ScanOutcome {
  const cover = coverOf(terms.shares, terms.coverAll);
  const budgetAt = (percent: number): Budget => budgetOf(cover, index.spot, toBasisPoints(percent));
  const minCallStrike =
    terms.capPct === null ? null : priceAtCap(index.spot, toBasisPoints(terms.capPct));
  const cheapestAt = (expiry: IndexedExpiry, budget: Budget): Candidate | null =>
    minCallStrike === null
      ? cheapestPut(expiry, budget)
      : cheapestCollar(expiry, budget, minCallStrike);
  const isAskedFor = ({ date }: IndexedExpiry): boolean => (terms.expiry ?? date) === date;

  const budget = budgetAt(terms.thresholdPct);
  const outcome = blankOutcome('none');
  let winner: Candidate | null = null;
  for (const expiry of index.expiries) {
    const candidate = cheapestAt(expiry, budget);
    if (candidate && isWorthBuying(candidate, budget)) {
      outcome.byExpiry.push(summarize(hedgeFrom(candidate, budget, terms.split), budget));
    } else {
      outcome.expiriesWithoutHedge.push(expiry.date);
    }
    // Expiries come in date order, so the later one takes a tie.
    if (candidate && isAskedFor(expiry) && candidate.netPrice <= (winner?.netPrice ?? Infinity)) {
      winner = candidate;
    }
  }
  if (winner && isWorthBuying(winner, budget)) {
    return Object.assign(outcome, figuresOf(winner, budget, terms, index.root));
  }

  const askedFor = index.expiries.filter(isAskedFor);
  // What works at one threshold works at every higher one, and so never at a lower one than this.
  const lowestThatWorks = firstIndex(WHOLE_THRESHOLDS, (percent) => {
    const wider = budgetAt(percent);
    return askedFor.some((expiry) => isWorthBuying(cheapestAt(expiry, wider), wider));
  });
  outcome.noneReason = winner ? 'costs_more_than_it_protects' : whyNone(askedFor, minCallStrike);
  outcome.suggestedThresholdPct = WHOLE_THRESHOLDS[lowestThatWorks] ?? null;
  return outcome;
}

const isWorthBuying = (candidate: Candidate | null, budget: Budget): boolean =>
  candidate !== null && candidate.netPrice <= budget.maxNetPrice;

function whyNone(expiries: IndexedExpiry[], minCallStrike: Units | null): NoneReason {
  if (expiries.length === 0) return 'no_prices';
  if (minCallStrike !== null && !expiries.some((expiry) => bestCallFrom(expiry, minCallStrike))) {
    return 'no_call_to_sell';
  }
  return 'none_qualifies';
}

const hedgeFrom = (candidate: Candidate, budget: Budget, split: boolean): Hedge => ({
  expiry: candidate.expiry,
  puts: split
    ? cheapestSplit(candidate, budget)
    : [{ put: candidate.put, contracts: budget.contracts }],
  call: candidate.call,
});

function summarize(hedge: Hedge, budget: Budget): ExpiryResult {
  const amounts = amountsOf(hedge, budget);
  return {
    expiry: hedge.expiry.date,
    days: hedge.expiry.days,
    totalCost: dollarsUp(amounts.cost),
    costPct: costPctOf(amounts, budget),
    worstLossPct: worstLossPctOf(amounts, budget),
  };
}

function figuresOf(
  winner: Candidate,
  budget: Budget,
  terms: ScanTerms,
  root: string,
): Partial<ScanOutcome> {
  const hedge = hedgeFrom(winner, budget, terms.split);
  const amounts = amountsOf(hedge, budget);
  const figures: Partial<ScanOutcome> = {
    status: 'found',
    legs: legsOf(hedge, budget, root),
    totalCost: dollarsUp(amounts.cost),
    costPct: costPctOf(amounts, budget),
    worstLoss: dollarsUp(amounts.worstLoss),
    worstLossPct: worstLossPctOf(amounts, budget),
    wholePositionLossPct: wholePositionLossPctOf(amounts, budget),
    unhedgedShares: budget.shares - budget.coveredShares,
  };

  if (winner.call) {
    figures.bestGain = bestGainOf(winner.call, amounts, budget);
    const putAlone = cheapestPut(winner.expiry, budget);
    if (putAlone && isWorthBuying(putAlone, budget)) {
      figures.putAloneCost = summarize(hedgeFrom(putAlone, budget, false), budget).totalCost;
    }
  } else if (!terms.coverAll && !terms.split) {
    const split = amountsOf(hedgeFrom(winner, budget, true), budget);
    figures.splitCost = dollarsUp(split.cost);
    figures.splitWorstLoss = dollarsUp(split.worstLoss);
  }
  return figures;
}
