import { createHash } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** OWASP's minimum for Argon2id, the library's default algorithm. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** For passwords and for codes: six digits under a fast hash could be tried out in a second. */
export const hashSecret = (secret: string): Promise<string> => hash(secret.normalize('NFC'), COST);

/** Takes as long when nothing is stored, so that timing does not tell whether an account exists. */
export async function matchesSecret(
  storedHash: string | null | undefined,
  typed: string,
): Promise<boolean> {
  if (storedHash) return verify(storedHash, typed.normalize('NFC'));
  await hashSecret(typed);
  return false;
}

/** For what is random and too long to guess, where a fast hash is enough. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');
