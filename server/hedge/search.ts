import type { ScanTerms } from '@/common/api/scans';
import type { CalendarDate } from '@/common/dates';
import { priceAtCap, toBasisPoints, type Units } from '@/common/money';
import { type Budget, budgetOf, coverOf } from './budget';
import { type Candidate, cheapestCollar, cheapestPut } from './cheapest';
import type { ChainIndex, IndexedExpiry } from './index-chain';

/** A request's limits, and the cheapest hedge within them at each of some expiries that has one. */
export interface Search {
  budget: Budget;
  /** Null for a put. */
  minCallStrike: Units | null;
  /** In date order. */
  candidates: Candidate[];
}

export function searchExpiries(expiries: IndexedExpiry[], spot: Units, terms: ScanTerms): Search {
  const cover = coverOf(terms.shares, terms.coverAll);
  const budget = budgetOf(cover, spot, toBasisPoints(terms.thresholdPct));
  const minCallStrike =
    terms.capPct === null ? null : priceAtCap(spot, toBasisPoints(terms.capPct));
  const candidates = expiries
    .map((expiry) =>
      minCallStrike === null
        ? cheapestPut(expiry, budget)
        : cheapestCollar(expiry, budget, minCallStrike),
    )
    .filter((candidate) => candidate !== null);
  return { budget, minCallStrike, candidates };
}

export const isWorthBuying = (candidate: Candidate, budget: Budget): boolean =>
  candidate.netPrice <= budget.maxNetPrice;

export const untilOf = (index: ChainIndex, months: number | null): CalendarDate | null =>
  months === null ? null : index.untilAfter(months);

/** The result among the candidates that last until a date, or among all of them. */
export function winnerOf(
  { budget, candidates }: Search,
  until: CalendarDate | null,
): Candidate | null {
  let winner: Candidate | null = null;
  for (const candidate of candidates) {
    if ((until && candidate.expiry.date < until) || !isWorthBuying(candidate, budget)) continue;
    // A later collar would cap gains for longer than was asked.
    if (until && candidate.call) return candidate;
    // The later expiry takes a tie.
    if (candidate.netPrice <= (winner?.netPrice ?? Infinity)) winner = candidate;
  }
  return winner;
}
