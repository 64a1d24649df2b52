import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type * as z from 'zod';
import { MINUTE_MS } from '@/common/dates';
import { MAX_CHAIN_BYTES } from '@/common/limits';
import type { Log } from '@/server/log';
import { timedOut } from '../deadline';
import { MarketError } from '../market-data';
import { type Errand, ShareSpentError } from './errand';
import { Quota } from './quota';

export interface TradierAccess {
  token: string;
  /** Includes /v1. */
  url: string;
  log: Pick<Log, 'warn'>;
}

const RETRY_PAUSES_MS = [200, 600];
/** Waiting for quota is worth it only if this much time is then left for the request. */
const TIME_TO_ASK_MS = 1_000;
const LONGEST_EXCERPT = 120;

const UNAVAILABLE = 'Prices are unavailable right now.';
const BUSY = 'The price source is busy. Try again in a minute.';
const OUT_OF_QUOTA =
  "Tradier's quota for this minute is used up. If it happens often, stop other programs that use TRADIER_TOKEN, or ask Tradier for a higher limit.";
const CHECK_CONNECTION = "Check TRADIER_URL, this server's connection and Tradier's status page.";

/** A failed attempt, in words for the operator. */
interface Fault {
  advice: string;
  mayPass: boolean;
}

async function readBody({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MAX_CHAIN_BYTES) return 'A reply past the size limit';
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Tradier's market data over HTTP: inside its quota, by a deadline, and never showing the token. */
export class TradierClient {
  private readonly quota = new Quota();
  private readonly advised = new LRUCache<string, true>({ max: 100, ttl: MINUTE_MS });

  constructor(private readonly access: TradierAccess) {}

  /** Every request is a read, so one that failed in passing is safe to repeat. */
  async get<Reply>(
    route: string,
    query: Record<string, string>,
    schema: z.ZodType<Reply>,
    errand: Errand,
  ): Promise<Reply> {
    const base = this.access.url.replace(/\/+$/, '');
    const url = `${base}/markets/${route}?${new URLSearchParams(query)}`;
    for (let attempt = 0; ; attempt += 1) {
      await this.takeQuota(errand);
      const outcome = await this.attempt(url, schema, errand);
      if ('reply' in outcome) return outcome.reply;
      const pauseMs = outcome.mayPass ? RETRY_PAUSES_MS[attempt] : undefined;
      if (pauseMs === undefined || Date.now() + pauseMs >= errand.deadlineMs) {
        this.advise(outcome.advice);
        throw new MarketError('unavailable', UNAVAILABLE);
      }
      await sleep(pauseMs);
    }
  }

  /** Tells the operator, once a minute however many requests meet the same trouble. */
  private advise(advice: string): void {
    if (this.advised.has(advice)) return;
    this.advised.set(advice, true);
    this.access.log.warn(advice);
  }

  private async takeQuota({ userId, deadlineMs }: Errand): Promise<void> {
    for (;;) {
      if (userId && this.quota.hasSpentShare(userId)) throw new ShareSpentError(userId);
      const waitMs = this.quota.waitMs();
      if (waitMs === 0) return this.quota.spend(userId);
      if (Date.now() + waitMs + TIME_TO_ASK_MS > deadlineMs) {
        this.advise(OUT_OF_QUOTA);
        throw new MarketError('unavailable', BUSY);
      }
      await sleep(waitMs);
    }
  }

  private async attempt<Reply>(
    url: string,
    schema: z.ZodType<Reply>,
    { deadlineMs }: Errand,
  ): Promise<{ reply: Reply } | Fault> {
    const signal = AbortSignal.timeout(Math.max(0, Math.ceil(deadlineMs - Date.now())));
    const headers = { authorization: `Bearer ${this.access.token}`, accept: 'application/json' };
    let response: Response;
    let body: string;
    try {
      response = await fetch(url, { headers, signal, redirect: 'manual' });
      this.quota.learnFrom(response.headers);
      body = await readBody(response);
    } catch (error) {
      if (signal.aborted) {
        this.advise(`Tradier did not answer in time. ${CHECK_CONNECTION}`);
        throw timedOut();
      }
      // Only the code: fetch's messages can quote the address and the headers.
      const code = ((error as Error).cause as NodeJS.ErrnoException | undefined)?.code;
      const advice = `Tradier could not be reached (${code ?? 'no reply'}). ${CHECK_CONNECTION}`;
      return { advice, mayPass: true };
    }
    const parsed = response.ok ? schema.safeParse(parseJson(body)) : undefined;
    if (parsed?.success) return { reply: parsed.data };
    return this.faultIn(response.status, body, parsed?.error.issues[0]);
  }

  private faultIn(status: number, body: string, issue: z.core.$ZodIssue | undefined): Fault {
    const violation = /quota violation(?:\D*(\d{13}))?/i.exec(body);
    if (violation || status === 429) {
      this.quota.throttle(Number(violation?.[1]) || undefined);
      return { advice: OUT_OF_QUOTA, mayPass: true };
    }
    if (status === 401 || status === 403) {
      const advice = `Tradier refused the token (HTTP ${status}). Check TRADIER_TOKEN, and that TRADIER_URL is the sandbox's for a sandbox token and production's otherwise.`;
      return { advice, mayPass: false };
    }
    const excerpt = JSON.stringify(
      body.replaceAll(this.access.token, '[token]').slice(0, LONGEST_EXCERPT),
    );
    if (status >= 500) {
      const advice = `Tradier failed with HTTP ${status}: ${excerpt}. If it lasts, see Tradier's status page.`;
      return { advice, mayPass: true };
    }
    const flaw = issue?.path.length ? `${issue.path.join('.')}: ${issue.message}` : excerpt;
    const advice = `Tradier's reply could not be used (HTTP ${status}, ${flaw}). Check that TRADIER_URL ends in /v1 and that no proxy alters replies.`;
    return { advice, mayPass: false };
  }
}
