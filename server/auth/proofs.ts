import type { Services } from '../services';
import { redeemCode } from './codes';
import { matchesSecret } from './secrets';
import { type Attempt, countAttempt, forgiveAttempt } from './sign-in-limits';
import { findUserByEmail, type UserRow } from './users';

// The two ways to prove that an address is one's own. Both count against the same limits.

export async function proveByCode(
  services: Services,
  attempt: Attempt,
  code: string,
): Promise<boolean> {
  const { db, now } = services;
  await countAttempt(services, 'guess', attempt);
  if (!(await redeemCode(db, attempt.email, code, now()))) return false;
  await forgiveAttempt(db, 'guess', attempt);
  await forgiveAttempt(db, 'send', attempt);
  return true;
}

/** The user as read for the check, or null. */
export async function proveByPassword(
  services: Services,
  attempt: Attempt,
  password: string,
): Promise<UserRow | null> {
  await countAttempt(services, 'guess', attempt);
  const user = await findUserByEmail(services.db, attempt.email);
  if (!(await matchesSecret(user?.password_hash, password)) || !user) return null;
  await forgiveAttempt(services.db, 'guess', attempt);
  return user;
}
