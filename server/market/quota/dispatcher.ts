import { randomUUID } from 'node:crypto';
import type { SharedStore } from '../vendor/shared-store';
import { advance, endFetch, type Line, newLine, releaseFetch } from './line';
import { QueuedFetch } from './queued-fetch';
import { refund, renewIfOver } from './window';

/** How often the line is looked at while this process has a fetch in it. */
const LOOK_EVERY_MS = 200;

type Change = (line: Line, nowMs: number) => void;

/** Keeps this process's fetches in step with the shared line. It runs on the real clock. */
export class Dispatcher {
  readonly fetches = new Map<string, QueuedFetch>();
  private readonly owner = randomUUID();
  private changes: Change[] = [];
  private looking: Promise<void> | undefined;
  private mustLookAgain = false;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly store: SharedStore,
    private readonly requestsPerMinute: number,
    private readonly onAbandoned: (fetch: QueuedFetch) => void,
  ) {}

  add(key: string, estimate: number | undefined): QueuedFetch {
    const fetch = new QueuedFetch(key, estimate, () => void this.look());
    this.fetches.set(key, fetch);
    return fetch;
  }

  /** Stops a fetch's requests and gives back its quota. Unless it has ended, its places stay. */
  remove(fetch: QueuedFetch, { hasEnded, reason }: { hasEnded: boolean; reason?: Error }): void {
    const { key, unspent } = fetch;
    if (this.fetches.get(key) !== fetch) return;
    this.fetches.delete(key);
    fetch.stopper.abort(reason);
    this.change((line, nowMs) => {
      refund(line.window, unspent);
      if (hasEnded) endFetch(line, key, this.owner, nowMs);
      else releaseFetch(line, key, this.owner);
    });
    void this.look();
  }

  /** Applied at the next look, before anything is granted. */
  change(change: Change): void {
    this.changes.push(change);
  }

  /** Resolves once the line has every change made so far. */
  async settled(): Promise<void> {
    await this.looking;
  }

  /** One write serves all that has happened since the last. */
  look(): Promise<void> {
    this.mustLookAgain = true;
    return (this.looking ??= this.lookUntilCurrent());
  }

  private async lookUntilCurrent(): Promise<void> {
    clearTimeout(this.timer);
    do {
      this.mustLookAgain = false;
      await this.lookOnce();
      for (const fetch of this.fetches.values()) if (fetch.isAbandoned) this.onAbandoned(fetch);
    } while (this.mustLookAgain);
    this.looking = undefined;
    if (this.fetches.size > 0) this.timer = setTimeout(() => this.look(), LOOK_EVERY_MS).unref();
  }

  private async lookOnce(): Promise<void> {
    const changes = this.changes.splice(0);
    const fetches = [...this.fetches.values()];
    const wishes = fetches.map((fetch) => fetch.wish);
    const verdicts = await this.store.updateLine((stored) => {
      const nowMs = Date.now();
      const line = stored ?? newLine(this.requestsPerMinute, nowMs);
      renewIfOver(line.window, nowMs);
      for (const change of changes) change(line, nowMs);
      return { line, result: advance(line, this.owner, wishes, nowMs) };
    });
    for (const fetch of fetches) {
      const verdict = verdicts.get(fetch.key);
      if (verdict) fetch.hear(verdict);
    }
  }
}
