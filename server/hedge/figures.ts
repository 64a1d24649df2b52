import type { HedgeLeg } from '@/common/api/scans';
import { SHARES_PER_CONTRACT } from '@/common/limits';
import { BASIS_POINTS_IN_WHOLE, toDollars, toPercent, toUnits } from '@/common/money';
import { formatOptionSymbol } from '@/common/symbol';
import type { Budget } from './budget';
import type { PricedOption } from './clean-chain';
import type { IndexedExpiry } from './index-chain';
import type { PutLot } from './split';

export interface Hedge {
  expiry: IndexedExpiry;
  puts: PutLot[];
  call: PricedOption | null;
}

/** In units. With a large position these outgrow a double. */
interface Amounts {
  cost: bigint;
  worstLoss: bigint;
}

const UNITS_PER_CENT = 100n;
const WHOLE = BigInt(BASIS_POINTS_IN_WHOLE);
const THIN_SPREAD = toUnits(0.1);

const times = (count: number, price: number): bigint => BigInt(count) * BigInt(price);

/** Rounding up never understates a loss or a cost, and never overstates a credit. */
const divideUp = (amount: bigint, by: bigint): number =>
  Number(amount > 0n ? (amount + by - 1n) / by : amount / by);

export const dollarsUp = (amount: bigint): number => divideUp(amount, UNITS_PER_CENT) / 100;

const percentUp = (amount: bigint, shares: number, { spot }: Budget): number =>
  toPercent(divideUp(amount * WHOLE, times(shares, spot)));

export function amountsOf({ puts, call }: Hedge, budget: Budget): Amounts {
  let cost = call ? -times(budget.contracts * SHARES_PER_CONTRACT, call.bid) : 0n;
  let fall = 0n;
  for (const { put, contracts } of puts) {
    const shares = contracts * SHARES_PER_CONTRACT;
    cost += times(shares, put.ask);
    fall += times(Math.min(shares, budget.coveredShares), budget.spot - put.strike);
  }
  return { cost, worstLoss: fall + cost };
}

export const costPctOf = ({ cost }: Amounts, budget: Budget): number =>
  percentUp(cost, budget.shares, budget);

export const worstLossPctOf = ({ worstLoss }: Amounts, budget: Budget): number =>
  percentUp(worstLoss, budget.coveredShares, budget);

export function wholePositionLossPctOf({ worstLoss }: Amounts, budget: Budget): number {
  const unhedgedValue = times(budget.shares - budget.coveredShares, budget.spot);
  return percentUp(worstLoss + unhedgedValue, budget.shares, budget);
}

/** Rounded down, as the mirror of a loss. */
export const bestGainOf = (call: PricedOption, { cost }: Amounts, budget: Budget): number =>
  0 - dollarsUp(cost - times(budget.coveredShares, call.strike - budget.spot));

export function legsOf({ expiry, puts, call }: Hedge, budget: Budget, root: string): HedgeLeg[] {
  const leg = (type: 'put' | 'call', option: PricedOption, contracts: number): HedgeLeg => {
    const strike = toDollars(option.strike);
    return {
      side: type === 'put' ? 'buy' : 'sell',
      type,
      strike,
      expiry: expiry.date,
      price: toDollars(type === 'put' ? option.ask : option.bid),
      contracts,
      optionSymbol: formatOptionSymbol({ root, expiry: expiry.date, type, strike }),
      thinMarket: isThin(option),
    };
  };
  const legs = puts.map(({ put, contracts }) => leg('put', put, contracts));
  return call ? [...legs, leg('call', call, budget.contracts)] : legs;
}

const isThin = ({ bid, ask, openInterest }: PricedOption): boolean =>
  openInterest === 0 || (ask > 2 * bid && ask - bid > THIN_SPREAD);
