import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import { addDays, type CalendarDate } from '@/common/dates';
import type { HedgeCalendar } from '@/common/hedge-calendar';
import { toUnits } from '@/common/money';
import { withUserLocked } from '../auth/users';
import type { Db } from '../db/tables';
import { areDifferentCompanies } from '../hedge/company-names';
import type { OwnedLeg } from '../hedge/owned-legs';
import { messageOf } from '../log';
import { MarketError } from '../market/market-data';
import type { PositionRow } from '../positions/queries';
import { settleExpiredLegs, type StoredOpenHedge } from '../protection/queries';
import type { Services } from '../services';
import { closeInQuote, mayHaveBeenExercised, newlyExpiredLegs } from './expired-legs';
import {
  type Closes,
  judgeHistory,
  needsHistory,
  needsRenewing,
  type PendingCheck,
  type PriceWatch,
  renewed,
  type SeenPrice,
  sessionOn,
  watchOf,
} from './price-watch';

/** The rest wait for the next request, so that one list cannot use up a user's share of the quota. */
const HISTORIES_PER_REQUEST = 20;
const HISTORY_TIMEOUT_MS = 2_500;
/** How long a list waits for what it found to be stored, as behind another process's write lock. */
const STORE_TIMEOUT_MS = 100;
/** Reaches the close before a recorded day, across any holiday. */
const DAYS_BEFORE = 7;

/** A position with its open hedges and its share's price. */
export interface PricedPosition {
  row: PositionRow;
  hedges: readonly StoredOpenHedge[];
  seen: SeenPrice | undefined;
}

/** A list may leave a question for later. Before an order or an edit, doubt raises a check. */
export type ReviewPurpose = 'list' | 'action';

interface Finding {
  watch?: PriceWatch;
  check?: PendingCheck;
  /** Its newly expired legs were all worthless. */
  isSettled?: boolean;
}

/** A position that needs more than a glance. */
interface Case {
  position: PricedPosition;
  finding: Finding;
  /** Set if its price gives cause to look at history. */
  doubted?: { watch: PriceWatch; seen: SeenPrice };
  expired: OwnedLeg[];
}

function glanceAtPrice(
  { row, seen }: PricedPosition,
  nowMs: number,
): Pick<Case, 'finding' | 'doubted'> | null {
  if (!seen) return null;
  const watch = watchOf(row);
  // Another kind of source has other prices and names, which say nothing about the shares.
  if (watch?.source !== seen.source) return { finding: { watch: seen } };
  const isSameVendor = watch.vendor === seen.vendor;
  if (isSameVendor && areDifferentCompanies(row.symbol, watch.name, seen.name)) {
    return { finding: { check: { reason: 'renamed', formerName: watch.name } } };
  }
  if (needsHistory(watch, seen, nowMs)) return { finding: {}, doubted: { watch, seen } };
  const hasGainedName = !(watch.name && isSameVendor) && seen.name && !watch.jump;
  return hasGainedName || needsRenewing(watch, seen)
    ? { finding: { watch: renewed(watch, seen) } }
    : null;
}

/** The days whose closes would decide a case. */
function daysInQuestion({ position, doubted, expired }: Case): CalendarDate[] {
  const days = expired.map((leg) => leg.expiry).filter((day) => !closeInQuote(day, position.seen));
  if (!doubted) return days;
  const recordedOn = sessionOn(doubted.watch.asOfMs);
  return [...days, addDays(recordedOn, -DAYS_BEFORE), recordedOn];
}

const moveOf = ({ doubted }: Case): number =>
  doubted ? Math.abs(Math.log(doubted.seen.price / doubted.watch.price)) : 0;

/** One request a symbol, the largest moves first. A symbol is left out if the source did not answer. */
async function fetchCloses(
  { market }: Services,
  userId: string,
  cases: Case[],
): Promise<Map<string, Closes>> {
  const wanted = new Map<string, CalendarDate[]>();
  for (const one of [...cases].sort((a, b) => moveOf(b) - moveOf(a))) {
    const { symbol } = one.position.row;
    if (wanted.size === HISTORIES_PER_REQUEST && !wanted.has(symbol)) continue;
    const days = [...(wanted.get(symbol) ?? []), ...daysInQuestion(one)].sort();
    if (days.length > 0) wanted.set(symbol, [days[0]!, days.at(-1)!]);
  }

  const fetched = new Map<string, Closes>();
  const fetching = [...wanted].map(async ([symbol, [from = '', to]]) => {
    try {
      const { closes, isSplitAdjusted } = await market.getCloses(symbol, { from, to }, { userId });
      const byDate = new Map(closes.map(({ date, close }) => [date, toUnits(close)]));
      fetched.set(symbol, { byDate, isSplitAdjusted });
    } catch (error) {
      if (!(error instanceof MarketError)) throw error;
    }
  });
  await pTimeout(Promise.all(fetching), { milliseconds: HISTORY_TIMEOUT_MS, message: false });
  return fetched;
}

function decide(
  { position: { row, seen }, finding, doubted, expired }: Case,
  closes: Closes | undefined,
  purpose: ReviewPurpose,
  nowMs: number,
): Finding {
  const found: Finding = doubted
    ? judgeHistory(row, doubted.watch, doubted.seen, closes, nowMs)
    : finding;
  if (found.check || expired.length === 0) return found;
  const suspect = expired.find((leg) => mayHaveBeenExercised(leg, seen, closes));
  if (!suspect) return { ...found, isSettled: true };
  const canWait = purpose === 'list' && !closes && !closeInQuote(suspect.expiry, seen);
  return canWait ? found : { ...found, check: { reason: 'exercised', expiredOn: suspect.expiry } };
}

const rowWith = (row: PositionRow, { watch, check }: Finding): PositionRow => ({
  ...row,
  price_watch: watch ? JSON.stringify(watch) : row.price_watch,
  share_check: check ? JSON.stringify(check) : null,
  split_count: row.split_count + Number(check?.reason === 'split'),
});

interface Change {
  from: PositionRow;
  to: PositionRow;
  isSettled: boolean;
}

/** Leaves alone a position that another request has reviewed or changed in the meantime. */
const store = (db: Db, userId: string, changes: Change[], calendar: HedgeCalendar): Promise<void> =>
  withUserLocked(db, userId, async (trx) => {
    for (const { from, to, isSettled } of changes) {
      const { numAffectedRows } = await sql`update positions
        set price_watch = ${to.price_watch}, share_check = ${to.share_check},
          split_count = ${to.split_count}
        where id = ${from.id} and symbol = ${from.symbol} and share_check is null
          and hedge_version = ${from.hedge_version}
          and coalesce(price_watch, '') = ${from.price_watch ?? ''}`.execute(trx);
      if (numAffectedRows && isSettled) await settleExpiredLegs(trx, from.id, calendar);
    }
  });

export const raiseShareCheck = (
  db: Db,
  row: PositionRow,
  check: PendingCheck,
  calendar: HedgeCalendar,
): Promise<void> =>
  store(db, row.user_id, [{ from: row, to: rowWith(row, { check }), isSettled: false }], calendar);

/**
 * Raises a share check wherever the shares may have changed, and brings each `row` up to date.
 * Without cause, it asks nothing of the source or the database.
 */
export async function reviewShares(
  services: Services,
  userId: string,
  positions: readonly PricedPosition[],
  calendar: HedgeCalendar,
  purpose: ReviewPurpose,
): Promise<void> {
  const nowMs = services.now();
  const cases: Case[] = [];
  for (const position of positions) {
    if (position.row.share_check !== null) continue;
    const glance = glanceAtPrice(position, nowMs);
    const expired = newlyExpiredLegs(position.hedges, calendar);
    if (glance || expired.length > 0) cases.push({ position, finding: {}, ...glance, expired });
  }
  if (cases.length === 0) return;

  const closes = await fetchCloses(services, userId, cases);
  const changes: Change[] = [];
  for (const one of cases) {
    const from = one.position.row;
    const { isSettled = false, ...finding } = decide(one, closes.get(from.symbol), purpose, nowMs);
    const to = (one.position.row = rowWith(from, finding));
    if (isSettled || finding.check || to.price_watch !== from.price_watch)
      changes.push({ from, to, isSettled });
  }
  if (changes.length === 0) return;

  const storing = store(services.db, userId, changes, calendar);
  if (purpose === 'action') return storing;
  // Positions can still be shown on a full disk.
  await pTimeout(
    storing.catch((error: unknown) =>
      services.log.warn(`Share checks were not stored: ${messageOf(error)}`),
    ),
    { milliseconds: STORE_TIMEOUT_MS, message: false },
  );
}
