// A second scanner, written straight from docs/scan.md. It tries every put, pair and split in exact
// arithmetic, and imports nothing from the product.

export interface BruteChain {
  quote: { symbol: string; price: number };
  contracts: readonly {
    symbol: string;
    type: 'put' | 'call';
    strike: number;
    expiry: string;
    bid: number | null;
    ask: number | null;
    root?: string;
    contractSize?: number;
  }[];
}

export interface BruteRequest {
  shares: number;
  thresholdPct: number;
  capPct?: number | null;
  expiry?: string | null;
  coverAll?: boolean;
  split?: boolean;
}

type Row = { type: 'put' | 'call'; strike: bigint; expiry: string; bid: bigint; ask: bigint };
type Leg = { row: Row; contracts: bigint };
type Choice = { legs: Leg[]; cost: bigint; loss: bigint };
export type BruteMarket = { spot: bigint; today: string; rows: Row[] };

const exact = (value: number | null, scale: number) => BigInt(Math.round((value ?? 0) * scale));
const letters = (name: string) => name.replace(/[^A-Za-z0-9]/g, '').toUpperCase();
const daysFrom = (today: string, date: string) => (+new Date(date) - +new Date(today)) / 864e5;

/** The rows that count, or null for a chain with no standard contract. */
export function bruteClean({ quote, contracts }: BruteChain, today: string): BruteMarket | null {
  const spot = exact(quote.price, 1e4);
  let rows: Row[] = contracts
    .filter((row) => letters(row.symbol) === letters(quote.symbol))
    .filter((row) => row.root === undefined || letters(row.root) === letters(quote.symbol))
    .filter((row) => row.contractSize === undefined || row.contractSize === 100)
    .map(({ type, expiry, ...row }) => ({
      type,
      expiry,
      strike: exact(row.strike, 1e4),
      bid: exact(row.bid, 1e4),
      ask: exact(row.ask, 1e4),
    }));
  if (rows.length === 0) return null;
  if (rows.length >= 20 && 3 * rows.filter((row) => !row.ask).length > 2 * rows.length) rows = [];

  const quoted = rows.filter((r) => r.ask > 0n && r.bid <= r.ask && daysFrom(today, r.expiry) >= 7);
  rows = quoted.filter((row) => {
    const lower = quoted.filter(
      (other) =>
        other.expiry === row.expiry && other.type === row.type && other.strike < row.strike,
    );
    return row.type === 'put'
      ? row.ask >= row.strike - spot && lower.filter((other) => other.bid > row.ask).length < 2
      : row.bid > 0n && row.bid < spot && lower.filter((other) => other.ask < row.bid).length < 2;
  });
  return { spot, today, rows };
}

function sizeOf({ shares, coverAll }: BruteRequest) {
  const contracts = (BigInt(shares) + (coverAll ? 99n : 0n)) / 100n;
  return { contracts, covered: coverAll ? BigInt(shares) : contracts * 100n };
}

/** Lower is better, field by field. */
const rankOf = ({ legs, cost }: Choice) => [
  cost,
  -BigInt(legs[0].row.expiry.replaceAll('-', '')),
  BigInt(legs.length),
  ...legs.map(({ row }) => -row.strike),
];

function beats(a: Choice, b: Choice | null) {
  if (!b || a.cost !== b.cost) return !b || a.cost < b.cost;
  const [rankA, rankB] = [rankOf(a), rankOf(b)];
  const differs = rankA.findIndex((value, at) => value !== rankB[at]);
  return differs >= 0 && rankA[differs] < rankB[differs];
}

function search({ spot, rows }: BruteMarket, request: BruteRequest) {
  const { contracts, covered } = sizeOf(request);
  const allowed = covered * spot * exact(request.thresholdPct, 100);
  const dated = rows.filter((row) => !request.expiry || row.expiry === request.expiry);
  const puts = dated.filter((row) => row.type === 'put');
  const lowestCall = spot * (10_000n + exact(request.capPct ?? 0, 100));
  const calls = dated.filter((row) => row.type === 'call' && row.strike * 10_000n >= lowestCall);

  let best = null as Choice | null;
  const offer = (legs: Leg[]) => {
    let cost = 0n;
    let floor = 0n;
    for (const leg of legs) {
      cost += 100n * leg.contracts * (leg.row.type === 'put' ? leg.row.ask : -leg.row.bid);
      const shares = request.coverAll ? covered : 100n * leg.contracts;
      if (leg.row.type === 'put') floor += shares * leg.row.strike;
    }
    const choice = { legs, cost, loss: covered * spot - floor + cost };
    if (choice.loss * 10_000n <= allowed && beats(choice, best)) best = choice;
  };

  for (const put of puts) {
    if (!request.capPct) offer([{ row: put, contracts }]);
    else {
      for (const call of calls) {
        if (call.expiry !== put.expiry || call.strike < put.strike) continue;
        offer([put, call].map((row) => ({ row, contracts })));
      }
    }
  }

  if (puts.length === 0) return 'no_prices';
  if (request.capPct && !calls.some((call) => puts.some((put) => put.expiry === call.expiry))) {
    return 'no_call_to_sell';
  }
  if (!best) return 'none_qualifies';
  if (best.cost * 10_000n > allowed) return 'costs_more_than_it_protects';

  if (request.split) {
    const { expiry } = best.legs[0].row;
    const sameDate = puts.filter((put) => put.expiry === expiry);
    for (const high of sameDate) {
      for (const low of sameDate.filter((put) => put.strike < high.strike)) {
        for (let count = 1n; count < contracts; count++) {
          offer([
            { row: high, contracts: count },
            { row: low, contracts: contracts - count },
          ]);
        }
      }
    }
  }
  return best;
}

function percentUp(part: bigint, whole: bigint) {
  const truncated = (part * 10_000n) / whole;
  return Number(truncated * whole < part * 10_000n ? truncated + 1n : truncated) / 100;
}

function figures({ spot }: BruteMarket, request: BruteRequest, { cost, loss }: Choice) {
  return {
    totalCost: Number(cost / 100n) / 100,
    costPct: percentUp(cost, BigInt(request.shares) * spot),
    worstLossPct: percentUp(loss, sizeOf(request).covered * spot),
  };
}

export function bruteScan(market: BruteMarket, request: BruteRequest) {
  const byExpiry = [];
  const expiriesWithoutHedge = [];
  const puts = market.rows.filter((row) => row.type === 'put');
  for (const expiry of [...new Set(puts.map((put) => put.expiry))].sort()) {
    const result = search(market, { ...request, expiry });
    if (typeof result === 'string') expiriesWithoutHedge.push(expiry);
    else {
      const days = daysFrom(market.today, expiry);
      byExpiry.push({ expiry, days, ...figures(market, request, result) });
    }
  }
  return { ...headline(market, request), byExpiry, expiriesWithoutHedge };
}

function headline(market: BruteMarket, request: BruteRequest) {
  const result = search(market, request);
  if (typeof result === 'string') {
    const works = (thresholdPct: number) =>
      thresholdPct > request.thresholdPct &&
      typeof search(market, { ...request, thresholdPct }) !== 'string';
    const suggestedThresholdPct = Array.from({ length: 50 }, (_, at) => at + 1).find(works) ?? null;
    return { status: 'none', noneReason: result, suggestedThresholdPct, legs: [] };
  }

  const costOf = (changes: Partial<BruteRequest>) => {
    const other = search(market, { ...request, expiry: result.legs[0].row.expiry, ...changes });
    return typeof other === 'string' ? null : figures(market, request, other).totalCost;
  };
  const unhedged = BigInt(request.shares) - sizeOf(request).covered;
  const isPlainPut = !request.capPct && !request.coverAll && !request.split;
  return {
    status: 'found',
    legs: result.legs.map(({ row, contracts }) => ({
      side: row.type === 'put' ? 'buy' : 'sell',
      type: row.type,
      strike: Number(row.strike) / 1e4,
      expiry: row.expiry,
      price: Number(row.type === 'put' ? row.ask : row.bid) / 1e4,
      contracts: Number(contracts),
    })),
    ...figures(market, request, result),
    wholePositionLossPct: percentUp(
      result.loss + unhedged * market.spot,
      BigInt(request.shares) * market.spot,
    ),
    unhedgedShares: Number(unhedged),
    splitCost: isPlainPut ? costOf({ split: true }) : null,
    putAloneCost: request.capPct ? costOf({ capPct: null }) : null,
  };
}
