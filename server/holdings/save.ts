import { randomUUID } from 'node:crypto';
import { SYMBOL_NOT_FOUND } from '@/common/api/errors';
import type { Import, ImportedPosition, ImportResult } from '@/common/api/holdings';
import { type HedgeCalendar, hedgeCalendarAt } from '@/common/hedge-calendar';
import { MAX_POSITIONS_PER_USER } from '@/common/limits';
import { positionName } from '@/common/wording/import';
import { withUserLocked } from '../auth/users';
import { groupBy } from '../group-by';
import { ApiError } from '../http/api-error';
import { erasePositions } from '../positions/deletion';
import { requireCheckedShares } from '../positions/queries';
import { invalid, legsOn } from '../protection/record-hedge';
import type { Services } from '../services';
import {
  differenceOf,
  type Held,
  isAnyDifference,
  matchKey,
  quoteAndReview,
  readHeld,
  tooManyPositions,
  versionOf,
} from './held-positions';
import { type Change, writeChanges } from './write-changes';

const changedSince = (name: string): ApiError =>
  new ApiError(
    'position_changed',
    `${name} has changed since the preview, so nothing was saved. Preview the file again.`,
  );

function checkRequest({ positions, remove = [] }: Import): void {
  const keys = positions.map(matchKey);
  const ids = [...positions.flatMap(({ held }) => held ?? []), ...remove].map(({ id }) => id);
  if (new Set(keys).size < keys.length || new Set(ids).size < ids.length) {
    throw invalid('The import names one position twice.');
  }
  for (const { symbol, legs } of positions) legsOn(symbol, legs);
}

/** A position that is already as the file has it is passed over, so a repeat changes nothing. */
function changesFor(
  positions: ImportedPosition[],
  held: Held[],
  calendar: HedgeCalendar,
): Change[] {
  const byId = new Map(held.map((one) => [one.row.id, one]));
  const byKey = groupBy(held, ({ row }) => matchKey(row));
  return positions.flatMap((wanted) => {
    const name = positionName(wanted);
    const twins = byKey.get(matchKey(wanted)) ?? [];
    const current = wanted.held ? byId.get(wanted.held.id) : twins[0];
    if (wanted.held && !current) {
      throw new ApiError(
        'not_found',
        `${name} has been deleted since the preview, so nothing was saved.`,
      );
    }
    const difference = differenceOf(wanted, current, calendar);
    if (!isAnyDifference(difference)) return [];
    if (current) {
      const { row } = current;
      const wouldDouble = twins.length > 0 && !twins.includes(current);
      const isAsSeen = versionOf(row) === wanted.held?.version && row.symbol === wanted.symbol;
      if (!isAsSeen || wouldDouble) throw changedSince(name);
      requireCheckedShares(row);
    }
    return { ...wanted, ...difference, id: current?.row.id ?? randomUUID(), isNew: !current };
  });
}

/** One that is gone already is passed over. */
function idsToRemove(remove: NonNullable<Import['remove']>, held: Held[]): string[] {
  const versions = new Map(remove.map(({ id, version }) => [id, version]));
  const rows = held.map(({ row }) => row).filter(({ id }) => versions.has(id));
  const changed = rows.find((row) => versionOf(row) !== versions.get(row.id));
  if (changed) throw changedSince(positionName(changed));
  return rows.map(({ id }) => id);
}

/** Saves all of it or nothing. */
export async function saveImport(
  services: Services,
  userId: string,
  request: Import,
): Promise<ImportResult> {
  checkRequest(request);
  const symbols = request.positions.map(({ symbol }) => symbol);
  const quotes = await quoteAndReview(services, userId, symbols);
  const unknown = symbols.find((symbol) => !quotes.has(symbol));
  if (unknown) throw new ApiError('symbol_not_found', `${SYMBOL_NOT_FOUND}: ${unknown}.`);

  const nowMs = services.now();
  const calendar = hedgeCalendarAt(nowMs);
  const { removedIds, ...counts } = await withUserLocked(services.db, userId, async (trx) => {
    const held = await readHeld(trx, userId, calendar);
    const changes = changesFor(request.positions, held, calendar);
    const removedIds = idsToRemove(request.remove ?? [], held);
    const added = changes.filter(({ isNew }) => isNew).length;
    const count = held.length + added - removedIds.length;
    if (count > MAX_POSITIONS_PER_USER) throw tooManyPositions(count);
    const { market } = services;
    await writeChanges({ trx, userId, nowMs, calendar, quotes, market }, changes, removedIds);
    return { added, changed: changes.length - added, removedIds };
  });
  await erasePositions(services, removedIds);
  return { ...counts, removed: removedIds.length };
}
