import { hash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { DAY_MS } from '@/common/dates';
import type { Db } from '../db/tables';

const SESSION_LIFE_MS = 30 * DAY_MS;

/** A token has 256 random bits, so a fast hash is enough. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

export async function startSession(db: Db, userId: string, nowMs: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), user_id: userId, expires_at: nowMs + SESSION_LIFE_MS })
    .execute();
  return token;
}

/** Asks the database on every request, so that a sign-out holds at once on every server. */
export async function findSessionUserId(
  db: Db,
  tokenHash: string,
  nowMs: number,
): Promise<string | undefined> {
  const { rows } = await sql<{ user_id: string }>`
    select user_id from sessions where token_hash = ${tokenHash} and expires_at > ${nowMs}
  `.execute(db);
  return rows[0]?.user_id;
}

export async function endSession(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

export async function endOtherSessions(db: Db, userId: string, tokenHash: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('token_hash', '!=', tokenHash)
    .execute();
}
