import { addDays, type CalendarDate, daysBetween } from '@/common/dates';
import { tradingDayFrom, WEEKDAY, weekdayOnOrAfter } from '@/common/market-calendar';
import type { OptionContract } from '@/server/hedge/contract';
import type { SampleCompany, SampleListing } from './sample-companies';

// A pricing formula makes these made-up quotes look believable. The scan never uses one.

const INTEREST_RATE = 0.03;
const WEEKLIES_FOR_DAYS = 45;
const MONTHLIES_FOR_DAYS = 200;

/** Fridays: each one at first, then the third of each month, then of January, March, June... */
function isListed(friday: CalendarDate, days: number, { market }: SampleListing): boolean {
  if (market === 'busy' && days <= WEEKLIES_FOR_DAYS) return true;
  const month = Number(friday.slice(5, 7));
  const isThirdFriday = Math.ceil(Number(friday.slice(8)) / 7) === 3;
  return isThirdFriday && (days <= MONTHLIES_FOR_DAYS || month === 1 || month % 3 === 0);
}

function expiriesOf(listing: SampleListing, today: CalendarDate): CalendarDate[] {
  const [nearest, farthest] = listing.dayRange;
  const expiries: CalendarDate[] = [];
  let friday = weekdayOnOrAfter(WEEKDAY.friday, addDays(today, nearest));
  for (; daysBetween(today, friday) <= farthest; friday = addDays(friday, 7)) {
    if (isListed(friday, daysBetween(today, friday), listing)) {
      expiries.push(tradingDayFrom(friday, -1));
    }
  }
  return expiries.filter((expiry) => expiry >= today);
}

function strikesOf({ strikeStep, strikeRange }: SampleListing, price: number): number[] {
  const first = Math.ceil((price * strikeRange[0]) / strikeStep);
  const last = Math.floor((price * strikeRange[1]) / strikeStep);
  return Array.from({ length: last - first + 1 }, (_, step) => (first + step) * strikeStep);
}

/** The logistic model: no price in it contradicts another, and its tails are as fat as real ones. */
function fairValues(
  price: number,
  strike: number,
  years: number,
  volatility: number,
): Record<OptionContract['type'], number> {
  const strikeToday = strike * Math.exp(-INTEREST_RATE * years);
  const atTheMoneyPremium = Math.tanh(0.4 * volatility * Math.sqrt(years));
  const width = Math.log2(1 + atTheMoneyPremium);
  const shareWithPut = price * (1 + (strikeToday / price) ** (1 / width)) ** width;
  return { call: shareWithPut - strikeToday, put: Math.max(shareWithPut, strike) - price };
}

/** A bid and an ask around a value, on the exchanges' ticks, which widen from $3. */
function quoteAround(value: number, { market }: SampleListing): { bid: number; ask: number } {
  if (market === 'dark') return { bid: 0, ask: 0 };
  const cents = value * 100;
  const [smallTick, largeTick] = market === 'busy' ? [1, 5] : [5, 10];
  const halfSpread = market === 'busy' ? 1 + cents * 0.015 : 30 + cents * 0.3;
  const onTick = (amount: number, round: (ticks: number) => number): number => {
    const tick = amount < 300 ? smallTick : largeTick;
    return (Math.max(0, round(amount / tick)) * tick) / 100;
  };
  return {
    bid: onTick(cents - halfSpread, Math.floor),
    ask: onTick(cents + halfSpread, Math.ceil),
  };
}

/** A company's chain as it stands on a date. */
export function sampleContracts(company: SampleCompany, today: CalendarDate): OptionContract[] {
  const { symbol, price, listing } = company;
  if (!listing) return [];
  const peakInterest = listing.market === 'busy' ? 4000 : 12;
  return expiriesOf(listing, today).flatMap((expiry) => {
    const years = (daysBetween(today, expiry) + 0.5) / 365;
    return strikesOf(listing, price).flatMap((strike) => {
      const values = fairValues(price, strike, years, listing.volatility);
      const openInterest = Math.round(
        peakInterest * Math.exp(-5 * Math.abs(Math.log(strike / price)) - years),
      );
      return (['call', 'put'] as const).map((type) => ({
        symbol,
        type,
        strike,
        expiry,
        ...quoteAround(values[type], listing),
        openInterest,
      }));
    });
  });
}
