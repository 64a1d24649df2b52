import { within } from '../deadline';
import { MarketError } from '../market-data';
import { sharedWork } from '../shared-work';

/** On whose account requests are made, and until when by the real clock. */
export interface Errand {
  userId: string | undefined;
  deadlineMs: number;
}

/** A refusal that concerns one user only. */
export class ShareSpentError extends MarketError {
  constructor(readonly userId: string) {
    super('unavailable', 'You have asked for many prices this minute. Try again in a minute.');
  }
}

/** Lets a fetch that times out end first, so that Try again does not join it. */
const WIND_UP_MS = 100;

type Share<Result> = (key: string, errand: Errand, run: () => Promise<Result>) => Promise<Result>;

/**
 * Shares a fetch among users, each waiting until their own deadline. If the user who began it has
 * spent their share of the quota, another takes it on.
 */
export function sharedErrands<Result>(): Share<Result> {
  const share = sharedWork<Result>();
  const join: Share<Result> = (key, errand, run) =>
    share(key, run).catch((error: unknown) => {
      if (!(error instanceof ShareSpentError) || error.userId === errand.userId) throw error;
      return join(key, errand, run);
    });
  return (key, errand, run) =>
    within(errand.deadlineMs + WIND_UP_MS - Date.now(), join(key, errand, run));
}
