import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { formatOptionSymbol, optionRoot } from '@/common/symbol';
import type { OptionContract } from '@/server/hedge/contract';
import type { MarketQuote } from '@/server/market/market-data';

/** What `readChainFile` and `sampleMarket().getChain` give will do. */
export interface Listing {
  quote: MarketQuote;
  contracts?: readonly OptionContract[];
  type?: 'stock' | 'etf' | 'index' | 'mutual_fund' | 'option';
  /** When the options were last quoted; the quote's time by default. */
  optionsAsOfMs?: number;
  /** The same for single expiries, by date. */
  expiriesAsOfMs?: Record<string, number>;
  /** A close that Tradier lacks is the text NaN. */
  closes?: readonly { date: string; close: number | 'NaN' }[];
}

export interface StandInRequest {
  route: string;
  /** The symbol or symbols, in Tradier's spelling. */
  symbol: string;
  expiration: string | null;
}

/** Never answers, cuts the connection, changes the usual JSON, or sends this reply in its place. */
export type Fault =
  | 'hang'
  | 'drop'
  | { edit: (reply: any) => void }
  | { status?: number; body: string; headers?: Record<string, string> };

export interface StandInOptions {
  listings?: readonly Listing[];
  latencyMs?: number;
  /** Requests allowed in each window: 120 in production, 60 in the sandbox. */
  quota?: number;
  windowMs?: number;
}

const TOKEN = 'stand-in-token-7c1f9a';

/** A list of one goes out as its bare item. */
const listOrItem = <Item>(items: Item[]) => (items.length === 1 ? items[0] : items);
const spelled = (symbol: string) => symbol.replaceAll('.', '/');
const rootOf = (row: OptionContract) => row.root ?? optionRoot(row.symbol);

const quoteRow = ({ quote, type = 'stock' }: Listing) => ({
  symbol: spelled(quote.symbol),
  description: quote.name,
  type,
  last: quote.price,
  prevclose: quote.prevClose,
  trade_date: quote.asOfMs,
});

function optionRow(row: OptionContract, listing: Listing) {
  const { quote } = listing;
  const optionsAsOfMs =
    listing.expiriesAsOfMs?.[row.expiry] ?? listing.optionsAsOfMs ?? quote.asOfMs;
  const root = rootOf(row);
  return {
    symbol: formatOptionSymbol({ ...row, root }),
    type: 'option',
    underlying: spelled(quote.symbol),
    root_symbol: root,
    contract_size: row.contractSize ?? 100,
    option_type: row.type,
    strike: row.strike,
    expiration_date: row.expiry,
    bid: row.bid,
    ask: row.ask,
    bid_date: row.bid === null ? 0 : optionsAsOfMs,
    ask_date: row.ask === null ? 0 : optionsAsOfMs,
    open_interest: row.openInterest,
  };
}

/** Tradier's market routes on loopback, with their documented shapes, quota and errors. */
export async function startTradierStandIn(options: StandInOptions = {}) {
  const { latencyMs = 0, quota = 120 } = options;
  let { windowMs = 60_000 } = options;
  const listings = new Map<string, Listing>();
  const requests: StandInRequest[] = [];
  const counts = { throttled: 0, atOnce: 0, mostAtOnce: 0 };
  let faults: { on: Partial<StandInRequest>; fault: Fault; times: number }[] = [];
  let window = { used: 0, endsAtMs: 0 };

  const list = (listing: Listing) => void listings.set(spelled(listing.quote.symbol), listing);
  options.listings?.forEach(list);

  function spendQuota(count: number) {
    if (Date.now() >= window.endsAtMs) window = { used: 0, endsAtMs: Date.now() + windowMs };
    window.used += count;
    return { ...window };
  }

  function usualReply({ route, symbol, expiration }: StandInRequest, query: URLSearchParams) {
    const listing = listings.get(symbol);
    const contracts = listing?.contracts ?? [];
    if (route === 'quotes') {
      const found = symbol.split(',').flatMap((name) => listings.get(name) ?? []);
      const unmatched = symbol.split(',').filter((name) => !listings.has(name));
      return {
        quotes: {
          quote: found.length ? listOrItem(found.map(quoteRow)) : undefined,
          unmatched_symbols: unmatched.length ? { symbol: listOrItem(unmatched) } : undefined,
        },
      };
    }
    if (route === 'options/expirations') {
      // By default only the root that is spelled like the symbol counts, and BRK/B has none.
      const hasAllRoots = query.get('includeAllRoots') === 'true';
      const rows = contracts.filter((row) => hasAllRoots || rootOf(row) === symbol);
      const dates = [...new Set(rows.map((row) => row.expiry))].sort();
      return { expirations: dates.length ? { date: listOrItem(dates) } : null };
    }
    if (route === 'history' && query.get('interval') === 'daily') {
      const days = (listing?.closes ?? []).filter(
        ({ date }) => date >= query.get('start')! && date <= query.get('end')!,
      );
      return { history: days.length ? { day: listOrItem(days) } : null };
    }
    if (route !== 'options/chains') return undefined;
    const rows = contracts
      .filter((row) => row.expiry === expiration)
      .map((row) => optionRow(row, listing as Listing));
    return { options: rows.length ? { option: listOrItem(rows) } : null };
  }

  function takeFault(request: StandInRequest) {
    const rule = faults.find(
      ({ on, times }) =>
        times > 0 &&
        Object.entries(on).every(([key, value]) => request[key as keyof StandInRequest] === value),
    );
    if (rule) rule.times -= 1;
    return rule?.fault;
  }

  async function answer({ url = '', headers }: IncomingMessage, response: ServerResponse) {
    const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
    const request = {
      route: pathname.replace('/v1/markets/', ''),
      symbol: searchParams.get('symbols') ?? searchParams.get('symbol') ?? '',
      expiration: searchParams.get('expiration'),
    };
    requests.push(request);
    const send = (status: number, body: string) => void response.writeHead(status).end(body);
    if (headers.authorization !== `Bearer ${TOKEN}`) return send(401, 'Invalid Access Token');

    const { used, endsAtMs } = spendQuota(1);
    counts.mostAtOnce = Math.max(counts.mostAtOnce, ++counts.atOnce);
    if (latencyMs) await sleep(latencyMs);
    counts.atOnce -= 1;
    if (used > quota) {
      counts.throttled += 1;
      return send(400, `Quota Violation: Expires ${endsAtMs}`);
    }
    response.setHeader('X-Ratelimit-Allowed', quota);
    response.setHeader('X-Ratelimit-Used', used);
    response.setHeader('X-Ratelimit-Available', quota - used);
    response.setHeader('X-Ratelimit-Expiry', endsAtMs);

    const fault = takeFault(request);
    if (fault === 'hang') return;
    if (fault === 'drop') return void response.destroy();
    if (fault && 'body' in fault) {
      return void response.writeHead(fault.status ?? 200, fault.headers).end(fault.body);
    }
    const reply = usualReply(request, searchParams);
    if (!reply) return send(404, 'Not Found');
    if (headers.accept !== 'application/json') return send(200, '<?xml version="1.0"?><reply/>');
    fault?.edit(reply);
    send(200, JSON.stringify(reply));
  }

  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;

  return {
    url,
    token: TOKEN,
    env: { TRADIER_URL: url, TRADIER_TOKEN: TOKEN },
    requests,
    counts,
    /** Adds or replaces a symbol. */
    list,
    /** As another program with the same token would. */
    spendQuota,
    /** Applies from the next window on. */
    setWindow: (ms: number) => void (windowMs = ms),
    /** Applies a fault to the next `times` requests that have all the fields of `on`. */
    fail: (on: Partial<StandInRequest>, fault: Fault, times = Infinity) =>
      void faults.push({ on, fault, times }),
    recover: () => void (faults = []),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
