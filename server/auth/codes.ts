import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@/common/dates';
import type { Db } from '../db/tables';
import { hashSecret, matchesSecret } from './secrets';

export const CODE_LIFE_MINUTES = 10;
const MAX_TRIES = 5;

/** Replaces the address's earlier code. */
export async function issueCode(db: Db, email: string, nowMs: number): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    code_hash: await hashSecret(code),
    tries: 0,
    expires_at: nowMs + CODE_LIFE_MINUTES * MINUTE_MS,
  };
  await db
    .insertInto('sign_in_codes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Whether the code was right and is now used up. Each step is one statement, so racing gains no try. */
export async function redeemCode(
  db: Db,
  email: string,
  typed: string,
  nowMs: number,
): Promise<boolean> {
  const live = await db
    .updateTable('sign_in_codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', MAX_TRIES)
    .where('expires_at', '>', nowMs)
    .returning('code_hash')
    .executeTakeFirst();
  if (!live || !(await matchesSecret(live.code_hash, typed))) return false;

  const { numDeletedRows } = await db
    .deleteFrom('sign_in_codes')
    .where('email', '=', email)
    .where('code_hash', '=', live.code_hash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}
