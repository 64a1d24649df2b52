import { setTimeout as sleep } from 'node:timers/promises';
import pTimeout from 'p-timeout';
import { MINUTE_MS } from '@/common/dates';
import { MarketError } from './market-data';

/** Long work stops waiting for the quota once the source has answered nothing for this long. */
const GIVE_UP_AFTER_MS = 10 * MINUTE_MS;

export type Ask = <Answer>(request: () => Promise<Answer>) => Promise<Answer | MarketError>;

/** Makes the requests of one plan or job, each in its turn at the quota. A source's failure is returned. */
export function patientAsker(now: () => number, signal: AbortSignal): Ask {
  let lastAnswerMs = now();
  return async (request) => {
    for (;;) {
      signal.throwIfAborted();
      try {
        const answer = await pTimeout(request(), { milliseconds: Infinity, signal });
        lastAnswerMs = now();
        return answer;
      } catch (error) {
        if (!(error instanceof MarketError)) throw error;
        const { retryAfterSeconds } = error;
        if (!retryAfterSeconds || now() - lastAnswerMs > GIVE_UP_AFTER_MS) return error;
        await sleep(retryAfterSeconds * 1000, undefined, { signal });
      }
    }
  };
}
