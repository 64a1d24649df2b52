import type { HeldLeg, Protection } from '@/common/api/hedges';
import type { CalendarDate } from '@/common/dates';
import { coverLastsUntil } from '@/common/hedge-calendar';
import { SHARES_PER_CONTRACT } from '@/common/limits';
import { valueOfShares } from '@/common/money';

export const sharesUnder = (legs: HeldLeg[]): number =>
  Math.floor(
    legs.reduce((sum, leg) => sum + leg.contracts * (leg.deliverable ?? SHARES_PER_CONTRACT), 0),
  );

/** What each share changes hands for, also under a contract that a split has adjusted. */
export const pricePerShare = ({ strike, deliverable }: HeldLeg): number =>
  deliverable === undefined ? strike : (strike * SHARES_PER_CONTRACT) / deliverable;

/** The puts that count, highest strike first. One that a split has adjusted does not. */
export const countingPuts = (legs: HeldLeg[]): HeldLeg[] =>
  legs
    .filter(({ type, deliverable }) => type === 'put' && deliverable === undefined)
    .sort((a, b) => b.strike - a.strike);

/** Later than `endsOn` where other puts take over then, as after an extension. */
export const protectedUntil = ({ legs, coveredShares }: Protection): CalendarDate | null =>
  coverLastsUntil(countingPuts(legs), coveredShares);

/** Lowest strike first. */
export const soldCalls = (legs: HeldLeg[]): HeldLeg[] =>
  legs.filter(({ type }) => type === 'call').sort((a, b) => pricePerShare(a) - pricePerShare(b));

export interface Sale {
  shares: number;
  /** Dollars. */
  proceeds: number;
  /** Null if the shares go at different prices. */
  price: number | null;
}

/** The sale of at most `heldShares` under these legs, taken in their order. */
export function saleUnder(legs: HeldLeg[], heldShares: number): Sale {
  const prices = new Set<number>();
  let shares = 0;
  let proceeds = 0;
  for (const leg of legs) {
    const sold = Math.min(sharesUnder([leg]), heldShares - shares);
    if (sold > 0) prices.add(pricePerShare(leg));
    shares += sold;
    proceeds += valueOfShares(sold, pricePerShare(leg));
  }
  const [price = null] = prices.size === 1 ? prices : [];
  return { shares, proceeds: Math.round(proceeds * 100) / 100, price };
}

/** What the puts that last until `protectedUntil` can sell. */
export function lastingSale(protection: Protection): Sale {
  const until = protectedUntil(protection) ?? '';
  const puts = countingPuts(protection.legs).filter(({ expiry }) => expiry >= until);
  return saleUnder(puts, protection.coveredShares);
}
