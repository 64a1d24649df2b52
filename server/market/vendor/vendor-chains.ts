import { addDays, type CalendarDate, MINUTE_MS, newYorkDate } from '@/common/dates';
import { MAX_CHAIN_ROWS, MIN_DAYS_TO_EXPIRY } from '@/common/limits';
import { indexedChain } from '../indexed-chain';
import type { ChainAnswer } from '../market';
import { type ChainRequest, MarketError } from '../market-data';
import type { Asker, FetchQueue, QueuedCall } from '../quota/fetch-queue';
import type {
  ChainCall,
  FetchedExpiry,
  VendorChain,
  VendorSource,
  WantedExpiries,
} from '../source';
import { assembleChain } from './assemble-chain';
import { ExpiringCache } from './expiring-cache';
import { freshUntil } from './freshness';
import type { Kept, SharedStore } from './shared-store';
import type { VendorQuotes } from './vendor-quotes';

/** Outlasts the quota's minute, so that a chain that was cut short can be finished in the next. */
const ARRIVED_KEPT_MS = 1.5 * MINUTE_MS;
const MAX_UNFINISHED_CHAINS = 40;

const rowsIn = (expiries: FetchedExpiry[]): number =>
  expiries.reduce((rows, { contracts }) => rows + (contracts?.length ?? 0), 0);

const keyOf = (symbol: string, { range, firstFrom }: WantedExpiries): string =>
  ['chain', symbol, firstFrom, range.from, range.to].join(' ');

function wantedFor({ expiries }: ChainRequest, today: CalendarDate): WantedExpiries {
  const firstFrom = addDays(today, MIN_DAYS_TO_EXPIRY);
  return { firstFrom, range: expiries ?? { from: firstFrom } };
}

/** A vendor's chains: from memory, else from the database, else fetched in turn. */
export class VendorChains {
  private readonly kept: ExpiringCache<ChainAnswer>;
  /** What arrived of chains that failed, for the next try. */
  private readonly arrived: ExpiringCache<Map<CalendarDate, FetchedExpiry>>;

  constructor(
    private readonly source: VendorSource,
    private readonly queue: FetchQueue,
    private readonly store: SharedStore,
    private readonly quotes: VendorQuotes,
    private readonly dailyCall: Pick<ChainCall, 'keptForDay' | 'startExtra'>,
    private readonly now: () => number,
  ) {
    this.kept = new ExpiringCache(now, (chain) =>
      chain && typeof chain === 'object' ? chain.contracts.length : 0,
    );
    this.arrived = new ExpiringCache(now, () => 0, MAX_UNFINISHED_CHAINS);
  }

  /** A whole chain also serves any request for a part of it. */
  inMemory(symbol: string, request: ChainRequest): ChainAnswer | undefined {
    const today = newYorkDate(this.now());
    const wanted = wantedFor(request, today);
    const kept = this.kept.get(keyOf(symbol, wanted));
    if (kept || wanted.range.from < wanted.firstFrom) return kept;
    return this.kept.get(keyOf(symbol, wantedFor({}, today)));
  }

  async get(symbol: string, request: ChainRequest, asker: Asker): Promise<ChainAnswer> {
    const wanted = wantedFor(request, newYorkDate(this.now()));
    const key = keyOf(symbol, wanted);
    const quote = this.quotes.peek(symbol);
    if (quote === null || typeof quote === 'string') return quote;

    return this.queue.run({
      ...asker,
      key,
      estimate: this.source.requestsPerChain,
      run: async (call) => {
        const fetched =
          (await this.store.read<VendorChain>(key)) ?? (await this.fetch(symbol, wanted, call));
        const answer = answerOf(fetched.value);
        this.quotes.keep(symbol, fetched.value.quote, fetched.expiresAtMs);
        this.kept.set(key, answer, fetched.expiresAtMs);
        return answer;
      },
    });
  }

  private async fetch(
    symbol: string,
    wanted: WantedExpiries,
    call: QueuedCall,
  ): Promise<Kept<VendorChain>> {
    const key = keyOf(symbol, wanted);
    const { now } = this;
    const arrived = this.arrived.get(key) ?? new Map<CalendarDate, FetchedExpiry>();
    const value = await this.source.fetchChain(symbol, wanted, {
      ...call,
      ...this.dailyCall,
      arrived,
      now,
      reserve: async (requests) => {
        await call.reserve(requests);
        // The wait for a turn may have been long.
        if (this.arrived.get(key) === arrived) return;
        arrived.clear();
        this.arrived.set(key, arrived, now() + ARRIVED_KEPT_MS);
      },
    });
    this.arrived.delete(key);
    if (rowsIn(value.expiries) > MAX_CHAIN_ROWS) {
      throw new MarketError('unavailable', `The option chain of ${symbol} is too long to scan.`);
    }
    const fetched = { value, expiresAtMs: freshUntil(now()) };
    await this.store.write(key, fetched);
    return fetched;
  }
}

function answerOf({ quote, expiries }: VendorChain): ChainAnswer {
  if (quote === null || typeof quote === 'string') return quote;
  return indexedChain(assembleChain(quote, expiries));
}
