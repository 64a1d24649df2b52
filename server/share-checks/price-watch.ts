// Each position keeps a price that its owner's shares are known to belong to. It is the position's
// own, so it waits for an owner who stays away, whatever other holders of the symbol see or answer.
import type { ShareCheck } from '@/common/api/positions';
import type { PriceSource, Quote } from '@/common/api/quotes';
import { addDays, type CalendarDate, DAY_MS, HOUR_MS, newYorkDate } from '@/common/dates';
import { tradingDayFrom } from '@/common/market-calendar';
import { toUnits, type Units } from '@/common/money';
import { isWholeSplit, splitSince } from '../hedge/stock-splits';
import type { MarketData, MarketQuote } from '../market/market-data';
import type { PositionRow } from '../positions/queries';

/** New price over old. The smallest split that counts moves a price by more than this. */
const ORDINARY_MOVE = { min: 0.92, max: 1.09 };
/** New price over old, where no history can tell a split from a crash. */
export const BELIEVABLE_MOVE = { min: 0.7, max: 1.9 };
export const SESSIONS_WATCHED = 5;
/** Over a longer absence, a rise may have hidden a split. */
const LONG_ABSENCE_MS = 30 * DAY_MS;
/** So that reading positions writes about once a day. */
const RENEW_AFTER_MS = 12 * HOUR_MS;

export interface SeenPrice {
  source: PriceSource;
  name: string | null;
  /** The vendor that gave the name. Another may word it wholly differently. */
  vendor?: string | undefined;
  price: Units;
  prevClose: Units | null;
  asOfMs: number;
}

/** The position when its price was first seen to jump. Later edits are in the new shares already. */
export interface BeforeJump {
  shares: number;
  costBasis: Units | null;
  hedgeVersion: number;
}

interface Jump {
  to: Units;
  /** Of the largest jump so far, which is the one that a split would have made. */
  size: number;
  before: BeforeJump;
  /** Null until the source has answered. */
  lookedOn: CalendarDate | null;
  until: CalendarDate;
}

export interface PriceWatch extends SeenPrice {
  /** While a source may yet adjust its history for a jump, the price from before it is kept. */
  jump?: Jump;
}

export interface PriceCheck {
  reason: 'split' | 'price_jump';
  ratio: number;
  before: BeforeJump;
}

export type PendingCheck =
  | PriceCheck
  | { reason: 'exercised'; expiredOn: CalendarDate }
  | { reason: 'renamed'; formerName: string | null };

export interface Closes {
  byDate: ReadonlyMap<CalendarDate, Units>;
  isSplitAdjusted: boolean;
}

export type Origin = Pick<MarketData, 'source' | 'vendor'>;

export const seenInMarket = (quote: MarketQuote, { source, vendor }: Origin): SeenPrice => ({
  source,
  name: quote.name,
  vendor: vendor?.name,
  price: toUnits(quote.price),
  prevClose: quote.prevClose && toUnits(quote.prevClose),
  asOfMs: quote.asOfMs,
});

export const seenIn = (quote: Quote, market: Origin): SeenPrice =>
  seenInMarket({ ...quote, asOfMs: Date.parse(quote.asOf) }, market);

/** The `price_watch` of a position whose shares are right at this quote. */
export const watchFrom = (quote: Quote | undefined, market: Origin): string | null =>
  quote ? JSON.stringify(seenIn(quote, market)) : null;

export const pendingCheckOf = ({ share_check }: PositionRow): PendingCheck | null =>
  share_check === null ? null : JSON.parse(share_check);

export const watchOf = ({ price_watch }: PositionRow): PriceWatch | null =>
  price_watch === null ? null : JSON.parse(price_watch);

/** A wrong number that takes one tap is worse than none, so it is given only where it is sure. */
function sharesAfterSplit(
  { ratio, before }: PriceCheck,
  shares: number,
  hasExpiredLegs: boolean,
): number | null {
  const after = before.shares * ratio;
  const isSure = !hasExpiredLegs && (shares === before.shares || shares === after);
  return isSure && isWholeSplit(ratio) ? after : null;
}

/** `hasExpiredLegs`: some that are not accounted for, and so may have sold shares. */
export function toShareCheck(
  check: PendingCheck,
  shares: number,
  hasExpiredLegs: boolean,
): ShareCheck {
  const split = check.reason === 'split' ? check : null;
  return {
    reason: check.reason,
    ratio: split && split.ratio,
    suggestedShares: split && sharesAfterSplit(split, shares, hasExpiredLegs),
    formerName: check.reason === 'renamed' ? check.formerName : null,
    expiredOn: check.reason === 'exercised' ? check.expiredOn : null,
  };
}

export const sessionOn = (instantMs: number): CalendarDate =>
  tradingDayFrom(newYorkDate(instantMs), -1);

const sessionsAfter = (date: CalendarDate, count: number): CalendarDate =>
  count === 0 ? date : sessionsAfter(tradingDayFrom(addDays(date, 1), 1), count - 1);

const isOutside = (move: number, { min, max }: typeof ORDINARY_MOVE): boolean =>
  move < min || move > max;

const latestMove = (watch: PriceWatch, seen: SeenPrice): number =>
  seen.price / (watch.jump?.to ?? watch.price);

const hasJumped = (watch: PriceWatch, seen: SeenPrice): boolean =>
  isOutside(latestMove(watch, seen), ORDINARY_MOVE);

export function needsHistory(watch: PriceWatch, seen: SeenPrice, nowMs: number): boolean {
  if (hasJumped(watch, seen)) return true;
  if (watch.jump) return watch.jump.lookedOn !== sessionOn(nowMs);
  return seen.asOfMs - watch.asOfMs > LONG_ABSENCE_MS && seen.price !== watch.price;
}

export const needsRenewing = (watch: PriceWatch, seen: SeenPrice): boolean =>
  !watch.jump && seen.asOfMs - watch.asOfMs > RENEW_AFTER_MS;

export const renewed = (watch: PriceWatch, seen: SeenPrice): PriceWatch => ({
  ...seen,
  ...(seen.name === null && { name: watch.name, vendor: watch.vendor }),
});

const asItStands = (row: PositionRow): BeforeJump => ({
  shares: row.shares,
  costBasis: row.cost_basis,
  hedgeVersion: row.hedge_version,
});

/** The watch, with any new jump noted as not yet looked into. */
export function withJump(
  row: PositionRow,
  watch: PriceWatch,
  seen: SeenPrice,
  nowMs: number,
): PriceWatch {
  if (!hasJumped(watch, seen)) return watch;
  const size = Math.abs(Math.log(latestMove(watch, seen)));
  const largest =
    watch.jump && watch.jump.size > size ? watch.jump : { size, before: asItStands(row) };
  const until = sessionsAfter(sessionOn(nowMs), SESSIONS_WATCHED);
  return { ...watch, jump: { ...largest, to: seen.price, lookedOn: null, until } };
}

const priceJump = (watch: PriceWatch, seen: SeenPrice, before: BeforeJump): PriceCheck => ({
  reason: 'price_jump',
  ratio: watch.price / seen.price,
  before,
});

/** What a look at the history shows. Without `closes`, the source did not answer. */
export function judgeHistory(
  row: PositionRow,
  recorded: PriceWatch,
  seen: SeenPrice,
  closes: Closes | undefined,
  nowMs: number,
): { watch: PriceWatch } | { check: PendingCheck } {
  const watch = withJump(row, recorded, seen, nowMs);
  if (!closes) return { watch };

  const { jump } = watch;
  const before = jump?.before ?? asItStands(row);
  if (!closes.isSplitAdjusted || closes.byDate.size === 0) {
    return isOutside(seen.price / watch.price, BELIEVABLE_MOVE)
      ? { check: priceJump(watch, seen, before) }
      : { watch: renewed(watch, seen) };
  }
  const ratio = splitSince({ ...watch, date: sessionOn(watch.asOfMs) }, closes.byDate);
  if (ratio) return { check: { reason: 'split', ratio, before } };
  const session = sessionOn(nowMs);
  return jump && session < jump.until
    ? { watch: { ...watch, jump: { ...jump, lookedOn: session } } }
    : { watch: renewed(watch, seen) };
}

/** A steep rise for which the source's history is down, or may yet be adjusted. */
export const possibleReverseSplit = (
  watch: PriceWatch | null,
  seen: SeenPrice,
): PriceCheck | null =>
  watch?.jump && seen.price / watch.price > BELIEVABLE_MOVE.max
    ? priceJump(watch, seen, watch.jump.before)
    : null;
