import type { PriceProblem } from '@/common/api/scans';
import { type CalendarDate, daysBetween } from '@/common/dates';
import { MIN_DAYS_TO_EXPIRY } from '@/common/limits';
import { toUnits, type Units } from '@/common/money';
import { type OptionContract, standardContractsOf } from './contract';
import { spotDisagrees, withoutFreeMoney } from './free-money';

export interface PricedOption {
  strike: Units;
  bid: Units;
  ask: Units;
  openInterest: number | null;
}

/** The contracts of one expiry that count, by rising strike. */
export interface CleanExpiry {
  date: CalendarDate;
  days: number;
  puts: PricedOption[];
  calls: PricedOption[];
}

const DARK_CHAIN_MIN_ROWS = 20;

/** The expiries that have a put that counts, in date order. With none, `priceProblem` may say why. */
export interface CleanChain {
  expiries: CleanExpiry[];
  priceProblem?: PriceProblem;
}

/** Null if no row is a standard contract. */
export function cleanChain(
  symbol: string,
  spot: Units,
  contracts: readonly OptionContract[],
  today: CalendarDate,
): CleanChain | null {
  const standard = contracts.filter(standardContractsOf(symbol));
  if (standard.length === 0) return null;
  if (isDark(standard)) return { expiries: [] };

  const quoted = groupQuotedByExpiry(standard, today)
    .filter(({ days }) => days >= MIN_DAYS_TO_EXPIRY)
    .sort((a, b) => a.days - b.days);
  if (spotDisagrees(quoted, spot)) return { expiries: [], priceProblem: 'disagree' };

  const expiries = quoted.map((expiry) => {
    const puts = putsThatCanBeBought(expiry.puts, spot);
    const calls = callsThatCanBeSold(expiry.calls, spot);
    return { ...expiry, puts, calls: withoutFreeMoney({ ...expiry, puts, calls }, spot) };
  });
  return { expiries: expiries.filter(({ puts }) => puts.length > 0) };
}

/** Some feeds zero their quotes overnight, and the few left standing are leftovers. */
function isDark(rows: readonly OptionContract[]): boolean {
  const withoutAsk = rows.filter((row) => toUnits(row.ask ?? 0) === 0).length;
  return rows.length >= DARK_CHAIN_MIN_ROWS && withoutAsk * 3 > rows.length * 2;
}

function groupQuotedByExpiry(rows: readonly OptionContract[], today: CalendarDate): CleanExpiry[] {
  const expiries = new Map<CalendarDate, CleanExpiry>();
  for (const row of rows) {
    const bid = toUnits(row.bid ?? 0);
    const ask = toUnits(row.ask ?? 0);
    if (ask === 0 || bid > ask) continue;
    let expiry = expiries.get(row.expiry);
    if (!expiry) {
      expiry = { date: row.expiry, days: daysBetween(today, row.expiry), puts: [], calls: [] };
      expiries.set(row.expiry, expiry);
    }
    const option = { strike: toUnits(row.strike), bid, ask, openInterest: row.openInterest };
    (row.type === 'put' ? expiry.puts : expiry.calls).push(option);
  }
  return [...expiries.values()];
}

function putsThatCanBeBought(puts: PricedOption[], spot: Units): PricedOption[] {
  return withoutOutbid(
    puts,
    (lower) => lower.bid,
    (put) => put.ask,
  ).filter((put) => put.ask >= put.strike - spot);
}

function callsThatCanBeSold(calls: PricedOption[], spot: Units): PricedOption[] {
  // Negated, "a bid above two lower strikes' asks" is the puts' rule again.
  return withoutOutbid(
    calls,
    (lower) => -lower.ask,
    (call) => -call.bid,
  ).filter((call) => call.bid > 0 && call.bid < spot);
}

/**
 * Sorts by strike and drops each option whose `price` is below the `evidence` of two or more lower
 * strikes. One is not enough, because that one may be the stale quote.
 */
function withoutOutbid(
  options: PricedOption[],
  evidence: (lowerStrike: PricedOption) => number,
  price: (option: PricedOption) => number,
): PricedOption[] {
  let highest = -Infinity;
  let secondHighest = -Infinity;
  let strike = -Infinity;
  let floor = -Infinity;
  return options
    .sort((a, b) => a.strike - b.strike)
    .filter((option) => {
      if (option.strike > strike) {
        strike = option.strike;
        floor = secondHighest;
      }
      secondHighest = Math.max(secondHighest, Math.min(highest, evidence(option)));
      highest = Math.max(highest, evidence(option));
      return price(option) >= floor;
    });
}
