import pTimeout from 'p-timeout';
import { MINUTE_MS } from '@/common/dates';
import { messageOf } from '@/server/log';
import { exhaust, learnFrom, newWindow, type QuotaWindow, renewIfOver } from '../quota/window';
import { type Extra, QuotaExceededError, type QuoteCall, type VendorCall } from '../source';
import type { DailyValues } from './daily-values';

/** Prices wait for an extra only in this first part of its time. */
const TIME_WAITED_FOR = 1 / 24;

interface Running {
  stopper: AbortController;
  ended: Promise<unknown>;
  /** Settles when the extra has arrived, or is no longer worth waiting for. */
  waited: Promise<unknown>;
}

interface ExtrasOptions {
  requestsPerMinute: number;
  timeoutMs: number;
  advise: (advice: string) => void;
}

/** Fetches what prices can do without. Nothing queues here: past the quota, an extra is skipped. */
export class Extras {
  private readonly running = new Map<string, Running>();
  private readonly window: QuotaWindow;
  private isClosed = false;

  constructor(
    private readonly daily: DailyValues,
    private readonly options: ExtrasOptions,
  ) {
    this.window = newWindow(options.requestsPerMinute, Date.now());
  }

  readonly start: QuoteCall['startExtra'] = <Value extends object>(extra: Extra<Value>) => {
    const { name, servesWhenOld } = extra;
    const { inMemory } = this.daily;
    const isNeeded = !inMemory.get(name) && !this.running.has(name) && !this.isClosed;
    if (isNeeded) this.running.set(name, this.run(extra));
    const waited = this.running.get(name)?.waited;
    const atHand = (): Value | undefined =>
      (servesWhenOld ? inMemory.lastKnown(name) : inMemory.get(name)) as Value | undefined;
    return async () => atHand() ?? waited?.then(atHand);
  };

  async close(): Promise<void> {
    this.isClosed = true;
    const running = [...this.running.values()];
    for (const { stopper } of running) stopper.abort();
    await Promise.all(running.map(({ ended }) => ended));
  }

  private run({ name, fetch }: Extra<object>): Running {
    const { timeoutMs } = this.options;
    const stopper = new AbortController();
    const deadline = setTimeout(() => stopper.abort(), timeoutMs);
    const ended = this.daily
      .get(name, () => fetch(this.callUntil(stopper.signal)))
      .catch((error: unknown) => this.restAfter(error))
      .finally(() => {
        clearTimeout(deadline);
        this.running.delete(name);
      });
    const waited = pTimeout(ended, { milliseconds: timeoutMs * TIME_WAITED_FOR, message: false });
    return { stopper, ended, waited };
  }

  private callUntil(signal: AbortSignal): VendorCall {
    const { window } = this;
    return {
      async request(send) {
        renewIfOver(window, Date.now());
        if (window.used >= window.allowed) throw new QuotaExceededError();
        window.used += 1;
        return send(signal);
      },
      reportQuota: (report) => learnFrom(window, report, Date.now()),
    };
  }

  private restAfter(error: unknown): void {
    if (this.isClosed) return;
    const nowMs = Date.now();
    if (error instanceof QuotaExceededError) return exhaust(this.window, error.untilMs, nowMs);
    exhaust(this.window, nowMs + MINUTE_MS, nowMs);
    this.options.advise(`Prices go on without names or open interest. ${messageOf(error)}`);
  }
}
