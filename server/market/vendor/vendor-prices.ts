import { createHash, randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '@/common/dates';
import { MARKET_TIMEOUT_MS } from '@/common/limits';
import type { Db } from '@/server/db/tables';
import type { Log } from '@/server/log';
import type { Prices } from '../market';
import type { CloseHistory, MarketRequest } from '../market-data';
import { type Asker, FetchQueue } from '../quota/fetch-queue';
import type { Purpose } from '../quota/rules';
import type { VendorSource } from '../source';
import { DailyValues } from './daily-values';
import { ExpiringCache } from './expiring-cache';
import { Extras } from './extras';
import { freshUntil } from './freshness';
import { SharedStore } from './shared-store';
import { VendorChains } from './vendor-chains';
import { VendorQuotes } from './vendor-quotes';

export interface VendorOptions {
  /** Every process on this database shares the quota and what is fetched. */
  db?: Db | undefined;
  now: () => number;
  log: Pick<Log, 'warn'>;
  timeoutMs?: number | undefined;
}

/** Neither a key nor a user's id is stored with the quota. */
const digest = (text: string): string =>
  createHash('sha256').update(text).digest('base64url').slice(0, 16);

/** What two seconds of the quota allow. */
const chainsAtOnce = ({ requestsPerMinute, requestsPerChain }: VendorSource): number =>
  Math.ceil(requestsPerMinute / requestsPerChain / 30);

/** A vendor's prices, kept while fresh and fetched in turn within its quota. */
export function vendorPrices(source: VendorSource, options: VendorOptions): Prices {
  const { db, now, log, timeoutMs = MARKET_TIMEOUT_MS } = options;
  const advised = new LRUCache<string, true>({ max: 100, ttl: MINUTE_MS });
  /** Once a minute, however many requests meet the same trouble. */
  function advise(advice: string): void {
    if (advised.has(advice)) return;
    advised.set(advice, true);
    log.warn(advice);
  }

  const store = new SharedStore(db, digest(source.identity), now, advise);
  const queue = new FetchQueue(source, { store, timeoutMs, advise });
  const daily = new DailyValues(store, now);
  const requestsPerMinute = source.extrasPerMinute ?? 0;
  const extras = new Extras(daily, { requestsPerMinute, timeoutMs, advise });
  const quotes = new VendorQuotes(source, queue, extras.start, now);
  const dailyCall = { keptForDay: daily.get.bind(daily), startExtra: extras.start };
  const chains = new VendorChains(source, queue, store, quotes, dailyCall, now);
  const histories = new ExpiringCache<CloseHistory>(now, ({ closes }) => closes.length);

  const thisProcess = randomUUID();
  const askerOf = ({ userId, isBackground }: MarketRequest, purpose: Purpose): Asker => ({
    user: digest(userId ?? thisProcess),
    purpose: isBackground ? 'background' : purpose,
  });

  return {
    kind: source.kind,
    vendor: { name: source.name, chainsAtOnce: chainsAtOnce(source) },
    quotes: (symbols, purpose, request) => quotes.get(symbols, askerOf(request, purpose)),
    chain: async (symbol, request) =>
      chains.inMemory(symbol, request) ?? chains.get(symbol, request, askerOf(request, 'fetch')),
    async closes(symbol, range, request) {
      const key = `closes ${symbol} ${range.from} ${range.to}`;
      return (
        histories.get(key) ??
        queue.run({
          ...askerOf(request, 'fetch'),
          key,
          async run(call) {
            const history = await source.fetchCloses(symbol, range, call);
            histories.set(key, history, freshUntil(now()));
            return history;
          },
        })
      );
    },
    close: async () => void (await Promise.all([queue.close(), extras.close()])),
  };
}
