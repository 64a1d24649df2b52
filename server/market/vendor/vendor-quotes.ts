import { randomUUID } from 'node:crypto';
import pTimeout from 'p-timeout';
import type { Asker, FetchQueue, QueuedCall } from '../quota/fetch-queue';
import { sessionTime } from '../session-time';
import type { QuoteAnswer, QuoteCall, VendorSource } from '../source';
import { ExpiringCache } from './expiring-cache';
import { freshUntil } from './freshness';

const MAX_QUOTES_KEPT = 20_000;
/** The previous request may itself be waiting for the quota. */
const WAIT_FOR_PREVIOUS_MS = 1_000;

type Answers = Map<string, QuoteAnswer>;

/** Symbols that will go in one request. More can join until it is sent. */
interface Batch {
  key: string;
  symbols: Set<string>;
}

/** A vendor's quotes, fetched in batches and kept while fresh. So is the news that a symbol has none. */
export class VendorQuotes {
  private readonly kept: ExpiringCache<QuoteAnswer | null>;
  /** By asker. Each has one request out at a time, so a burst of look-ups costs two. */
  private readonly gathering = new Map<string, Batch>();
  private readonly sentBy = new Map<string, Promise<unknown>>();
  private readonly sentFor = new Map<string, Promise<unknown>>();

  constructor(
    private readonly source: VendorSource,
    private readonly queue: FetchQueue,
    private readonly startExtra: QuoteCall['startExtra'],
    private readonly now: () => number,
  ) {
    this.kept = new ExpiringCache(now, () => 0, MAX_QUOTES_KEPT);
  }

  /** Null if the vendor does not know the symbol; undefined if it has not been asked lately. */
  peek(symbol: string): QuoteAnswer | null | undefined {
    return this.kept.get(symbol);
  }

  keep(symbol: string, answer: QuoteAnswer | null, expiresAtMs: number): void {
    // After the close, a vendor's price stays the session's while its time moves on.
    const isQuote = answer !== null && typeof answer === 'object';
    const stamped = isQuote ? { ...answer, asOfMs: sessionTime(answer.asOfMs) } : answer;
    this.kept.set(symbol, stamped, expiresAtMs);
  }

  async get(symbols: readonly string[], asker: Asker): Promise<Answers> {
    const before = symbols.map((symbol) => this.peek(symbol));
    const missing = symbols.filter((_, at) => before[at] === undefined);
    if (missing.length > 0) await this.fetch(missing, asker);
    const answers: Answers = new Map();
    symbols.forEach((symbol, at) => {
      const answer = before[at] ?? this.kept.lastKnown(symbol);
      if (answer && before[at] !== null) answers.set(symbol, answer);
    });
    return answers;
  }

  private fetch(symbols: string[], asker: Asker): Promise<void> {
    const name = `${asker.user} ${asker.purpose}`;
    const batch = this.gathering.get(name) ?? { key: `quotes ${randomUUID()}`, symbols: new Set() };
    this.gathering.set(name, batch);
    for (const symbol of symbols) batch.symbols.add(symbol);

    const run = async (call: QueuedCall): Promise<void> => {
      try {
        const previous = Promise.allSettled([this.sentBy.get(name)]);
        await pTimeout(previous, { milliseconds: WAIT_FOR_PREVIOUS_MS, message: false });
        await call.reserve(1);
      } finally {
        this.gathering.delete(name);
      }
      const sent = this.send([...batch.symbols], asker.user, call);
      this.sentBy.set(name, sent);
      await sent.finally(() => this.sentBy.delete(name));
    };
    return this.queue.run({ ...asker, key: batch.key, run });
  }

  /** Asks for those symbols that nobody has fetched or is fetching by now. */
  private async send(wanted: string[], user: string, call: QueuedCall): Promise<void> {
    const missing = wanted.filter((symbol) => this.peek(symbol) === undefined);
    const symbols = missing.filter((symbol) => !this.sentFor.has(symbol));
    if (symbols.length > 0) {
      const sent = this.source
        .fetchQuotes(symbols, { ...call, startExtra: this.startExtra })
        .then((answers) => {
          const expiresAtMs = freshUntil(this.now());
          for (const symbol of symbols) this.keep(symbol, answers.get(symbol) ?? null, expiresAtMs);
          if (answers.size === 0) this.queue.countMiss(user);
        })
        .finally(() => symbols.forEach((symbol) => this.sentFor.delete(symbol)));
      for (const symbol of symbols) this.sentFor.set(symbol, sent);
    }
    await Promise.all(new Set(missing.map((symbol) => this.sentFor.get(symbol))));
  }
}
