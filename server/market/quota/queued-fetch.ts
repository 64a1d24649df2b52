import type { Verdict, Wait, Wish } from './line';
import type { Purpose, Stage } from './rules';

/**
 * A fetch that has had prices goes on for this long unasked, which takes it into the next window.
 * Its user may be asking at another server, which would have to fetch the same prices again.
 */
const TIME_TO_FINISH_MS = 10_000;

/** Another process has ended the same fetch, so its result may be in the database. */
export class EndedElsewhere extends Error {}

/** One fetch in this process: who waits for it, and the requests that it may still send. */
export class QueuedFetch {
  /** Those whose requests are open. Each is told of every wait. */
  readonly listeners = new Set<(wait: Wait) => void>();
  /** Those who were told to ask again. */
  readonly usersAway = new Set<string>();
  readonly stopper = new AbortController();
  private readonly users: Wish['users'] = {};
  private stage: Stage;
  /** Requests that it expects to send yet. */
  private planned: number;
  private grant = { requests: 0, untilMs: 0 };
  private knownEndMs: number | undefined;
  private asking: { answered: Promise<void>; answer: (error?: unknown) => void } | undefined;

  constructor(
    readonly key: string,
    private readonly estimate: number | undefined,
    private readonly onAsking: () => void,
  ) {
    this.stage = estimate ? 'unsized' : 'sized';
    this.planned = estimate ?? 1;
    this.stopper.signal.addEventListener('abort', () =>
      this.asking?.answer(this.stopper.signal.reason),
    );
  }

  /** Granted requests that are neither sent nor lapsed. */
  get unspent(): number {
    return Date.now() < this.grant.untilMs ? this.grant.requests : 0;
  }

  get isAbandoned(): boolean {
    const nowMs = Date.now();
    return !!this.asking && Object.values(this.users).every((it) => it.presentUntilMs <= nowMs);
  }

  get wish(): Wish {
    const { key, stage, knownEndMs } = this;
    const isAsking = this.asking !== undefined;
    const cost = Math.max(this.planned - this.unspent, Number(isAsking));
    return { key, stage, cost, isAsking, users: { ...this.users }, knownEndMs };
  }

  isWantedBy(user: string): boolean {
    return user in this.users;
  }

  expect(user: string, purpose: Purpose, untilMs: number): void {
    const presentUntilMs = Math.max(untilMs, this.users[user]?.presentUntilMs ?? 0);
    this.users[user] = { purpose, presentUntilMs };
  }

  async reserve(requests: number): Promise<void> {
    this.planned = requests;
    if (this.stage === 'unsized') this.stage = 'sized';
    while (this.stage !== 'started') await this.askForGrant();
  }

  /** Resolves when one request may be sent. */
  async spend(): Promise<void> {
    this.stopper.signal.throwIfAborted();
    while (this.unspent === 0) await this.askForGrant();
    this.grant.requests -= 1;
    this.planned = Math.max(0, this.planned - 1);
  }

  /** The vendor will take no more requests in this window. */
  dropGrant(): void {
    this.grant.requests = 0;
  }

  hear(verdict: Verdict): void {
    if ('granted' in verdict) {
      this.grant = { requests: this.unspent + verdict.granted, untilMs: verdict.untilMs };
      if (verdict.hasStarted) this.start();
      this.asking?.answer();
    } else if (!('endedAtMs' in verdict)) {
      this.listeners.forEach((listener) => listener(verdict));
    } else if (this.asking) {
      this.knownEndMs = verdict.endedAtMs;
      if (this.estimate) [this.stage, this.planned] = ['unsized', this.estimate];
      this.asking.answer(new EndedElsewhere());
    }
  }

  private start(): void {
    this.stage = 'started';
    for (const [user, { purpose }] of Object.entries(this.users)) {
      this.expect(user, purpose, Date.now() + TIME_TO_FINISH_MS);
    }
  }

  private askForGrant(): Promise<void> {
    this.stopper.signal.throwIfAborted();
    if (this.asking) return this.asking.answered;
    let answer!: (error?: unknown) => void;
    const answered = new Promise<void>((resolve, reject) => {
      answer = (error) => {
        this.asking = undefined;
        if (error) reject(error);
        else resolve();
      };
    });
    this.asking = { answered, answer };
    this.onAsking();
    return answered;
  }
}
