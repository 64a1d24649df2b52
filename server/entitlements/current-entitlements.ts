import { setTimeout as sleep } from 'node:timers/promises';
import type { Product } from '@/common/api/entitlements';
import { MARKET_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from '@/common/limits';
import type { EntitlementRow } from '../db/tables/entitlements';
import type { Services } from '../services';
import { findBuyer, findEntitlements, updateIfUnchanged } from './queries';
import { answeredStanding, endedStanding, isDueForCheck, unansweredSchedule } from './rules';
import { askStore, logStoreFailure, settleWithStore } from './store-calls';

/** What a collar scan can spare and still answer a second before the app gives up. */
const RECHECK_WAIT_MS = REQUEST_TIMEOUT_MS - MARKET_TIMEOUT_MS - 1_000;

async function recheck(services: Services, due: EntitlementRow): Promise<void> {
  const { db, now } = services;
  // Written first: it is what holds if no answer comes, and only one request can write it.
  const row = await updateIfUnchanged(db, due, unansweredSchedule(due, now()));
  if (!row || row.source === 'grant') return;

  const purchase = { store: row.source, product: row.product, transactionId: row.transaction_id };
  const answer = await askStore(services, purchase, row);
  if (!answer) {
    await updateIfUnchanged(db, row, endedStanding(row.expires_at, now()));
    return;
  }
  const owner = (await findBuyer(db, answer.buyerId)) ?? row.user_id;
  await updateIfUnchanged(db, row, { ...answeredStanding(answer, now()), user_id: owner });
  await settleWithStore(services, row.source, answer);
}

/**
 * A user's subscriptions, after asking the stores about those that are due. A slow store is not
 * waited for: its answer is recorded when it comes.
 */
export async function currentEntitlements(
  services: Services,
  userId: string,
  products: readonly Product[],
): Promise<EntitlementRow[]> {
  const rows = await findEntitlements(services.db, userId, products);
  const due = rows.filter((row) => isDueForCheck(row, services.now()));
  if (due.length === 0) return rows;

  const rechecks = due.map((row) =>
    recheck(services, row).catch((error) => logStoreFailure(services, row.source, error)),
  );
  await Promise.race([Promise.all(rechecks), sleep(RECHECK_WAIT_MS, null, { ref: false })]);
  return findEntitlements(services.db, userId, products);
}
