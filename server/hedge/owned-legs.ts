import type { HeldLeg } from '@/common/api/hedges';
import { SHARES_PER_CONTRACT } from '@/common/limits';
import { type BasisPoints, toDollars, toUnits, type Units } from '@/common/money';
import { times } from './figures';

/** A bought put or a sold call: the API's held leg, with its strike and price in `Units`. */
export type OwnedLeg = Omit<HeldLeg, 'side'>;

export interface OpenHedge {
  legs: OwnedLeg[];
  recordedLoss: BasisPoints | null;
}

type Contract = Pick<OwnedLeg, 'type' | 'strike' | 'expiry' | 'deliverable'>;

export const isSameContract = (a: Contract, b: Contract): boolean =>
  a.strike === b.strike &&
  a.expiry === b.expiry &&
  a.type === b.type &&
  a.deliverable === b.deliverable;

/** False for a contract that a split has adjusted, which no chain of ours prices. */
export const isStandard = (leg: Contract): boolean => leg.deliverable === undefined;

export const sharesUnder = (leg: OwnedLeg): number =>
  leg.contracts * (leg.deliverable ?? SHARES_PER_CONTRACT);

/** What each delivered share changes hands for. */
export const strikePerShare = ({ strike, deliverable }: Contract): Units =>
  deliverable === undefined ? strike : Math.floor((strike * SHARES_PER_CONTRACT) / deliverable);

/** What was paid for the puts, less what the calls brought in. Null if a price is unknown. */
export function netPremium(legs: readonly OwnedLeg[]): bigint | null {
  let total = 0n;
  for (const { type, price, contracts } of legs) {
    if (price === null) return null;
    total += times(contracts * SHARES_PER_CONTRACT, type === 'put' ? price : -price);
  }
  return total;
}

/** One leg for each contract, at its average price. */
export function mergeLegs(legs: readonly OwnedLeg[]): OwnedLeg[] {
  const merged: OwnedLeg[] = [];
  for (const leg of legs) {
    const index = merged.findIndex((other) => isSameContract(other, leg));
    if (index === -1) {
      merged.push(leg);
      continue;
    }
    const other = merged[index]!;
    const contracts = other.contracts + leg.contracts;
    const price =
      other.price === null || leg.price === null
        ? null
        : Math.round((other.price * other.contracts + leg.price * leg.contracts) / contracts);
    merged[index] = { ...leg, contracts, price };
  }
  return merged;
}

export const toOwnedLeg = (
  leg: Contract & { contracts: number; price?: number | null | undefined },
): OwnedLeg => ({
  type: leg.type,
  strike: toUnits(leg.strike),
  expiry: leg.expiry,
  price: typeof leg.price === 'number' ? toUnits(leg.price) : null,
  contracts: leg.contracts,
  ...(!isStandard(leg) && { deliverable: leg.deliverable }),
});

export function toHeldLeg({
  type,
  strike,
  expiry,
  price,
  contracts,
  deliverable,
}: OwnedLeg): HeldLeg {
  const leg: HeldLeg = {
    side: type === 'put' ? 'buy' : 'sell',
    type,
    strike: toDollars(strike),
    expiry,
    price: price && toDollars(price),
    contracts,
  };
  if (deliverable !== undefined) leg.deliverable = deliverable;
  return leg;
}
