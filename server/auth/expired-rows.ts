import type { Db } from '../db/tables';

/** Expired rows already count for nothing. This frees their space and forgets their addresses. */
export async function deleteExpiredRows(db: Db, nowMs: number): Promise<void> {
  await db.deleteFrom('sessions').where('expires_at', '<=', nowMs).execute();
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', nowMs).execute();
  await db.deleteFrom('sign_in_counts').where('resets_at', '<=', nowMs).execute();
}
