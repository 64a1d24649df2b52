import { LRUCache } from 'lru-cache';
import pRetry from 'p-retry';
import pTimeout from 'p-timeout';
import { MINUTE_MS } from '@/common/dates';
import { MarketError, timedOut, unavailable } from '../market-data';
import {
  type ChainCall,
  QuotaExceededError,
  type VendorCall,
  VendorError,
  type VendorSource,
} from '../source';
import type { SharedStore } from '../vendor/shared-store';
import { Dispatcher } from './dispatcher';
import type { Wait } from './line';
import { EndedElsewhere, type QueuedFetch } from './queued-fetch';
import { isQuote, type Purpose, WINDOW_EDGE_MS } from './rules';
import { exhaust, learnFrom, usageOf } from './window';

export type QueuedCall = VendorCall & Pick<ChainCall, 'reserve'>;

export interface Asker {
  user: string;
  purpose: Purpose;
}

interface Task<Result> extends Asker {
  /** Tasks with one key share one run, across processes too. */
  key: string;
  /** The likely cost of a task that must make a request to learn its real one. */
  estimate?: number;
  /** It is run afresh if another process ends the same task first. */
  run(call: QueuedCall): Promise<Result>;
}

interface QueueOptions {
  store: SharedStore;
  timeoutMs: number;
  /** Tells the operator what to do. */
  advise: (advice: string) => void;
}

const RETRIES = { retries: 2, minTimeout: 200, factor: 3 };
const MAX_FETCHES_PER_USER = 200;
/** A request stays open for its turn only if this part of its time is then left for the fetch. */
const TIME_FOR_FETCH = 1 / 3;
/** A user may ask again this much later than they were told to, and miss nothing. */
const LATENESS_MS = 2_000;
/** Those far back in the line ask this often, since the places ahead of them may be given up. */
const FAR_BACK_SECONDS = 15;

const mustWait = (seconds: number): MarketError =>
  new MarketError('unavailable', 'Prices are being fetched in turn. Try again shortly.', seconds);

/** Brings a user back just before their turn, so that nothing is fetched for one who has left. */
function secondsUntilAskingAgain({ waitMs, windowLeftMs }: Wait): number {
  if (waitMs > windowLeftMs) return Math.min(FAR_BACK_SECONDS, Math.ceil(windowLeftMs / 1000));
  return Math.max(1, Math.floor((waitMs - WINDOW_EDGE_MS - LATENESS_MS) / 1000));
}

/** Runs fetches from a vendor in turn, within its quota, and each only once. */
export class FetchQueue {
  private readonly dispatcher: Dispatcher;
  private readonly results = new WeakMap<QueuedFetch, Promise<unknown>>();
  /** Failures that users who were told to ask again have yet to hear of. */
  private readonly unheard = new LRUCache<string, Error>({ max: 10_000, ttl: MINUTE_MS });
  private isClosed = false;

  constructor(
    private readonly source: Pick<VendorSource, 'name' | 'requestsPerMinute'>,
    private readonly options: QueueOptions,
  ) {
    this.dispatcher = new Dispatcher(options.store, source.requestsPerMinute, (fetch) =>
      this.giveUp(fetch),
    );
  }

  /** The task's result, or within the deadline an error that says when to ask again. */
  async run<Result>(task: Task<Result>): Promise<Result> {
    const { key, user, purpose } = task;
    const { timeoutMs } = this.options;
    const failure = this.unheard.get(`${user} ${key}`);
    this.unheard.delete(`${user} ${key}`);
    if (failure || this.isClosed) throw failure ?? unavailable();

    const fetch = this.dispatcher.fetches.get(key) ?? this.start(task);
    const deadlineMs = Date.now() + timeoutMs;
    fetch.expect(user, purpose, deadlineMs);
    fetch.usersAway.delete(user);
    const sendAway = (seconds: number): MarketError => {
      fetch.expect(user, purpose, Date.now() + seconds * 1000 + LATENESS_MS);
      fetch.usersAway.add(user);
      return mustWait(seconds);
    };

    let hasWaited = false;
    let listener!: (wait: Wait) => void;
    const longWait = new Promise<never>((_, reject) => {
      listener = (wait) => {
        hasWaited = true;
        const isInTime = Date.now() + wait.waitMs <= deadlineMs - timeoutMs * TIME_FOR_FETCH;
        if (wait.waitMs === 0 || isInTime) return;
        this.adviseOnQuota();
        reject(sendAway(secondsUntilAskingAgain(wait)));
      };
    });
    fetch.listeners.add(listener);
    try {
      return await pTimeout(Promise.race([this.results.get(fetch) as Promise<Result>, longWait]), {
        milliseconds: timeoutMs,
        fallback: () => Promise.reject(hasWaited ? sendAway(1) : this.timeOut(fetch)),
      });
    } finally {
      fetch.listeners.delete(listener);
    }
  }

  /** The user has spent a request on symbols that the vendor does not know. */
  countMiss(user: string): void {
    this.dispatcher.change(({ window }) => (usageOf(window, user).misses += 1));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    for (const fetch of this.dispatcher.fetches.values()) this.giveUp(fetch);
    await this.dispatcher.settled();
  }

  private start<Result>(task: Task<Result>): QueuedFetch {
    const own = [...this.dispatcher.fetches.values()].filter((it) => it.isWantedBy(task.user));
    // Quotes are gathered into a few batches, and must work for a user with many scans waiting.
    if (own.length >= MAX_FETCHES_PER_USER && !isQuote(task)) throw mustWait(FAR_BACK_SECONDS);
    const fetch = this.dispatcher.add(task.key, task.estimate);
    const call: QueuedCall = {
      reserve: (requests) => fetch.reserve(requests),
      request: (send) => this.request(fetch, send),
      reportQuota: (report) =>
        this.dispatcher.change(({ window }, nowMs) => learnFrom(window, report, nowMs)),
    };
    const attempt = (): Promise<Result> =>
      task.run(call).catch((error: unknown) => {
        if (error instanceof EndedElsewhere) return attempt();
        throw error;
      });
    // Begun a moment later, once its first user has been entered.
    const result = Promise.resolve()
      .then(attempt)
      .catch((error: Error) => Promise.reject(this.failure(fetch, error)))
      .finally(() => this.dispatcher.remove(fetch, { hasEnded: true }));
    this.results.set(fetch, result);
    return fetch;
  }

  /** Every request is a read, so one that met a temporary fault is safe to repeat. */
  private request<Reply>(
    fetch: QueuedFetch,
    send: (signal: AbortSignal) => Promise<Reply>,
  ): Promise<Reply> {
    const { signal } = fetch.stopper;
    const attempt = async (): Promise<Reply> => {
      await fetch.spend();
      try {
        return await pTimeout(send(signal), {
          milliseconds: this.options.timeoutMs,
          fallback: () => Promise.reject(this.timeOut(fetch)),
        });
      } catch (error) {
        if (!(error instanceof QuotaExceededError)) throw error;
        this.dispatcher.fetches.forEach((other) => other.dropGrant());
        this.dispatcher.change(({ window }, nowMs) => exhaust(window, error.untilMs, nowMs));
        return attempt();
      }
    };
    return pRetry(attempt, {
      ...RETRIES,
      signal,
      shouldRetry: ({ error }) => error instanceof VendorError && error.isTemporary,
    });
  }

  /** What the users of a failed fetch are told. */
  private failure(fetch: QueuedFetch, error: Error): Error {
    const { signal } = fetch.stopper;
    if (signal.aborted) return signal.reason;
    if (error instanceof VendorError) this.options.advise(error.message);
    return this.keepForUsersAway(fetch, error instanceof VendorError ? unavailable() : error);
  }

  /** Ends the fetch at once, so that Try again begins a new one. */
  private timeOut(fetch: QueuedFetch): Error {
    const { name } = this.source;
    this.options.advise(
      `${name} did not answer in time. Check this server's connection and ${name}'s status page.`,
    );
    const reason = this.keepForUsersAway(fetch, timedOut());
    this.dispatcher.remove(fetch, { hasEnded: true, reason });
    return reason;
  }

  private keepForUsersAway(fetch: QueuedFetch, error: Error): Error {
    for (const user of fetch.usersAway) this.unheard.set(`${user} ${fetch.key}`, error);
    fetch.usersAway.clear();
    return error;
  }

  private giveUp(fetch: QueuedFetch): void {
    const reason = this.isClosed ? unavailable() : mustWait(1);
    this.dispatcher.remove(fetch, { hasEnded: false, reason });
  }

  private adviseOnQuota(): void {
    const { name } = this.source;
    this.options.advise(
      `${name}'s quota for this minute is used up, so requests wait their turn. If it happens often, stop other programs that use the same key, or ask ${name} for a higher limit.`,
    );
  }
}
