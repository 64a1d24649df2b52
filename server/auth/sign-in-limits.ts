import { normalizeIP } from '@fastify/rate-limit';
import { sql } from 'kysely';
import { DAY_MS, HOUR_MS } from '@/common/dates';
import type { Db } from '../db/tables';
import type { AuthTables } from '../db/tables/auth';
import { tooManyRequests } from '../http/api-error';
import { isLoopback } from '../http/loopback';
import type { Services } from '../services';

export interface Attempt {
  email: string;
  ip: string;
}

interface Rule {
  name: string;
  per: 'client' | 'address and client' | 'address';
  max: number;
  windowMs: number;
}

// An address has room for more than one client may use, so one stranger cannot lock its owner out.
// That also needs the order kept: an attempt that one rule refuses is not counted by the later ones.
const RULES = {
  send: [
    { name: 'sends', per: 'client', max: 30, windowMs: HOUR_MS },
    { name: 'sends', per: 'address and client', max: 8, windowMs: HOUR_MS },
    { name: 'sends', per: 'address', max: 20, windowMs: HOUR_MS },
  ],
  guess: [
    { name: 'guesses', per: 'client', max: 50, windowMs: HOUR_MS },
    { name: 'guesses', per: 'address and client', max: 10, windowMs: HOUR_MS },
    { name: 'daily guesses', per: 'address and client', max: 20, windowMs: DAY_MS },
    { name: 'daily guesses', per: 'address', max: 50, windowMs: DAY_MS },
  ],
} satisfies Record<string, Rule[]>;

type Action = keyof typeof RULES;
type Counter = Pick<AuthTables['sign_in_counts'], 'email' | 'client' | 'rule'>;

const counterFor = ({ name, per }: Rule, { email, ip }: Attempt): Counter => ({
  email: per === 'client' ? '' : email,
  client: per === 'address' ? '' : normalizeIP(ip),
  rule: name,
});

/** One statement, so that attempts made at once, on any server, are each counted. */
function increment(
  db: Db,
  counter: Counter,
  nowMs: number,
  windowMs: number,
): Promise<{ count: number; resets_at: number }> {
  const isOpen = sql`sign_in_counts.resets_at > ${nowMs}`;
  return db
    .insertInto('sign_in_counts')
    .values({ ...counter, count: 1, resets_at: nowMs + windowMs })
    .onConflict((conflict) =>
      conflict.columns(['email', 'client', 'rule']).doUpdateSet({
        count: sql`case when ${isOpen} then sign_in_counts.count + 1 else 1 end`,
        resets_at: sql`case when ${isOpen} then sign_in_counts.resets_at else excluded.resets_at end`,
      }),
    )
    .returning(['count', 'resets_at'])
    .executeTakeFirstOrThrow();
}

/** Counts an attempt before it is made, and throws a 429 if it is one too many. */
export async function countAttempt(
  { db, now, demo }: Services,
  action: Action,
  attempt: Attempt,
): Promise<void> {
  // Everyone who tries a demo on its own machine is the same client.
  const isClientExempt = demo && isLoopback(attempt.ip);
  for (const rule of RULES[action]) {
    if (rule.per === 'client' && isClientExempt) continue;
    const nowMs = now();
    const { count, resets_at } = await increment(
      db,
      counterFor(rule, attempt),
      nowMs,
      rule.windowMs,
    );
    if (count > rule.max) {
      const what = action === 'send' ? 'codes requested' : 'wrong tries';
      throw tooManyRequests(what, resets_at - nowMs);
    }
  }
}

/**
 * Takes back one attempt that proved honest: a right guess, or a code that was used or never went
 * out. A client's sends stay counted, which bounds the accounts that it can make.
 */
export async function forgiveAttempt(db: Db, action: Action, attempt: Attempt): Promise<void> {
  for (const rule of RULES[action]) {
    if (action === 'send' && rule.per === 'client') continue;
    await db
      .updateTable('sign_in_counts')
      .set((eb) => ({ count: eb('count', '-', 1) }))
      .where((eb) => eb.and(counterFor(rule, attempt)))
      .where('count', '>', 0)
      .execute();
  }
}
