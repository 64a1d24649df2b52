import type { Units } from '@/common/money';
import type { CleanExpiry, PricedOption } from './clean-chain';

// A share, a bought put and a sold call struck no lower are worth at least the put's strike at expiry.
// If they cost much less than that today, one of the three prices cannot be traded.

const FEWEST_STRIKES = 3;
const STRIKES_COMPARED = 7;

/** More than interest could explain: over 2% of the share's price, plus 8% a year. */
const isFreeMoney = (gain: Units, spot: Units, days: number): boolean =>
  gain * 36_500 > spot * (730 + 8 * days);

/** The sure gain at each strike that has both a put and a call. */
function gainsByStrike(
  { puts, calls }: CleanExpiry,
  spot: Units,
): { strike: Units; gain: Units }[] {
  const asks = new Map<Units, Units>();
  for (const { strike, ask } of puts) asks.set(strike, Math.min(ask, asks.get(strike) ?? ask));
  const bids = new Map<Units, Units>();
  for (const { strike, bid } of calls) bids.set(strike, Math.max(bid, bids.get(strike) ?? bid));
  return [...bids].flatMap(([strike, bid]) => {
    const ask = asks.get(strike);
    return ask === undefined ? [] : { strike, gain: strike + bid - ask - spot };
  });
}

/** Whether the options are priced for a dearer share, as after a fall in the evening. */
export function spotDisagrees(inDateOrder: readonly CleanExpiry[], spot: Units): boolean {
  for (const expiry of inDateOrder) {
    const nearest = gainsByStrike(expiry, spot)
      .sort((a, b) => Math.abs(a.strike - spot) - Math.abs(b.strike - spot) || a.strike - b.strike)
      .slice(0, STRIKES_COMPARED);
    if (nearest.length < FEWEST_STRIKES) continue;
    const free = nearest.filter(({ gain }) => isFreeMoney(gain, spot, expiry.days)).length;
    return free >= FEWEST_STRIKES && 2 * free > nearest.length;
  }
  return false;
}

/** The calls that are free money with no put at or below their strike. */
export function withoutFreeMoney({ puts, calls, days }: CleanExpiry, spot: Units): PricedOption[] {
  let bestFloor = -Infinity;
  let next = 0;
  return calls.filter((call) => {
    for (; next < puts.length && puts[next]!.strike <= call.strike; next++) {
      bestFloor = Math.max(bestFloor, puts[next]!.strike - puts[next]!.ask);
    }
    return !isFreeMoney(bestFloor + call.bid - spot, spot, days);
  });
}
