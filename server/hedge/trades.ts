import type { Trade } from '@/common/api/hedges';
import type { ScanReport } from '@/common/api/scans';
import { coverLastsUntil } from '@/common/hedge-calendar';
import { fromHundredths, toDollars, toUnits, type Units } from '@/common/money';
import { type OptionContract, standardContractsOf } from './contract';
import { centsUp } from './figures';
import { isSameContract, isStandard, mergeLegs, netPremium, type OwnedLeg } from './owned-legs';
import { floorOf, isCountingPut } from './protection';

/** It is only ever shown, so it is in the API's form. */
export type Replacement = Pick<ScanReport, 'netCost' | 'heldEndsOn'> & { trades: Trade[] };

/** The contracts of `legs` beyond those in `others`. */
const beyond = (legs: readonly OwnedLeg[], others: readonly OwnedLeg[]): OwnedLeg[] =>
  legs.flatMap((leg) => {
    const shared = others.find((other) => isSameContract(other, leg))?.contracts ?? 0;
    return leg.contracts > shared ? [{ ...leg, contracts: leg.contracts - shared }] : [];
  });

/** A put's bid or a call's ask, from any standard row: also one that cleaning would drop. */
function closingPrice(
  leg: OwnedLeg,
  symbol: string,
  rows: readonly OptionContract[],
): Units | null {
  const isStandardRow = standardContractsOf(symbol);
  const row = rows.find(
    (row) =>
      row.expiry === leg.expiry &&
      row.type === leg.type &&
      toUnits(row.strike) === leg.strike &&
      isStandardRow(row),
  );
  const bid = toUnits(row?.bid ?? 0);
  const ask = toUnits(row?.ask ?? 0);
  const isCrossed = ask > 0 && bid > ask;
  return (!isCrossed && (leg.type === 'put' ? bid : ask)) || null;
}

const tradesOf = (action: Trade['action'], type: Trade['type'], legs: OwnedLeg[]): Trade[] =>
  legs
    .filter((leg) => leg.type === type)
    .map(({ strike, expiry, price, contracts }) => ({
      action,
      type,
      strike: toDollars(strike),
      expiry,
      price: price && toDollars(price),
      contracts,
    }));

/** The one order that turns the live legs into the wanted ones. */
export function replacementOf(
  { symbol, shares }: { symbol: string; shares: number },
  live: readonly OwnedLeg[],
  wanted: readonly OwnedLeg[],
  rows: readonly OptionContract[],
): Replacement {
  const held = mergeLegs(live.filter(isStandard));
  const opened = beyond(wanted, held);
  const closed = beyond(held, wanted)
    .map((leg) => ({ ...leg, price: closingPrice(leg, symbol, rows) }))
    // A put that nobody bids for is left to run out.
    .filter(({ type, price }) => type === 'call' || price !== null);
  const received = netPremium(closed);
  return {
    // Placed one by one in this order, no call is ever uncovered and no share loses its put.
    trades: [
      ...tradesOf('buy_to_close', 'call', closed),
      ...tradesOf('buy_to_open', 'put', opened),
      ...tradesOf('sell_to_close', 'put', closed),
      ...tradesOf('sell_to_open', 'call', opened),
    ],
    netCost: received === null ? null : fromHundredths(centsUp(netPremium(opened)! - received)),
    heldEndsOn: coverLastsUntil(live.filter(isCountingPut), floorOf(shares, live).coveredShares),
  };
}

export interface Replaced {
  /** For each hedge that was held: what stays in it, and what was closed, and for what price. */
  hedges: { kept: OwnedLeg[]; closed: OwnedLeg[]; closedAt: OwnedLeg[] }[];
  /** The new hedge. Contracts that were held already keep the price that was paid for them. */
  legs: OwnedLeg[];
}

/** What a filled replacement leaves. Null if it closes contracts that are not held. */
export function applyReplacement(
  held: readonly (readonly OwnedLeg[])[],
  closes: readonly OwnedLeg[],
  wanted: readonly OwnedLeg[],
): Replaced | null {
  const hedges: Replaced['hedges'] = held.map((legs) => ({
    kept: legs.map((leg) => ({ ...leg })),
    closed: [],
    closedAt: [],
  }));

  /** Takes the oldest first, and returns how many contracts were not there to take. */
  function take(
    asked: OwnedLeg,
    onTaken: (taken: OwnedLeg, from: Replaced['hedges'][number]) => void,
  ): number {
    let missing = asked.contracts;
    for (const hedge of hedges) {
      for (const leg of hedge.kept.filter((leg) => isSameContract(leg, asked))) {
        const contracts = Math.min(missing, leg.contracts);
        if (contracts > 0) onTaken({ ...leg, contracts }, hedge);
        leg.contracts -= contracts;
        missing -= contracts;
      }
    }
    return missing;
  }

  const putsFirst = [...closes].sort((a, b) => b.type.localeCompare(a.type));
  for (const trade of putsFirst) {
    const missing = take(trade, (taken, from) => {
      from.closed.push(taken);
      from.closedAt.push({ ...taken, price: trade.price });
    });
    if (missing > 0) return null;
  }
  const legs: OwnedLeg[] = [];
  for (const leg of wanted) {
    const contracts = take(leg, (taken) => legs.push(taken));
    if (contracts > 0) legs.push({ ...leg, contracts });
  }
  for (const hedge of hedges) hedge.kept = hedge.kept.filter((leg) => leg.contracts > 0);
  return { hedges, legs: mergeLegs(legs) };
}
