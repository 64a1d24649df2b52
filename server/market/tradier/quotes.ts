import { LRUCache } from 'lru-cache';
import { MarketError, type MarketQuote } from '../market-data';
import type { TradierClient } from './client';
import { type Errand, sharedErrands } from './errand';
import { agingBy, lifetimeAt } from './freshness';
import { type QuoteAnswer, quotesReply } from './replies';

const MAX_QUOTES_KEPT = 20_000;
/** Keeps the address under the 8 KB that web servers commonly accept. */
const SYMBOLS_PER_REQUEST = 500;

const UNSUPPORTED = {
  index: 'an index',
  mutual_fund: 'a mutual fund',
  option: 'an option contract',
};

type Answers = Map<string, QuoteAnswer>;

export const tradierSpelling = (symbol: string): string => symbol.replaceAll('.', '/');

function quoteOrRefusal(symbol: string, answer: QuoteAnswer = 'unknown'): MarketQuote | null {
  if (typeof answer === 'object') return answer;
  if (answer === 'unknown') return null;
  if (answer === 'no_price') {
    throw new MarketError('unavailable', `There is no price for ${symbol} right now.`);
  }
  const message = `${symbol} is ${UNSUPPORTED[answer]}. Enter a stock or ETF that you own.`;
  throw new MarketError('unsupported_symbol', message);
}

/** Quotes, fetched in batches and kept while fresh. So is the news that a symbol has none. */
export class TradierQuotes {
  private readonly kept: LRUCache<string, QuoteAnswer>;
  private readonly share = sharedErrands<Answers>();

  constructor(
    private readonly client: TradierClient,
    private readonly now: () => number,
  ) {
    this.kept = new LRUCache({ ...agingBy(now), max: MAX_QUOTES_KEPT });
  }

  async one(symbol: string, errand: Errand): Promise<MarketQuote | null> {
    return quoteOrRefusal(symbol, (await this.answers([symbol], errand)).get(symbol));
  }

  /** For a chain, whose quote must be of the same moment. */
  async oneAfresh(symbol: string, errand: Errand): Promise<MarketQuote | null> {
    return quoteOrRefusal(symbol, (await this.fetch([symbol], errand)).get(symbol));
  }

  async many(symbols: readonly string[], errand: Errand): Promise<Map<string, MarketQuote>> {
    const answers = [...(await this.answers(symbols, errand))];
    return new Map(answers.filter((it): it is [string, MarketQuote] => typeof it[1] === 'object'));
  }

  private async answers(symbols: readonly string[], errand: Errand): Promise<Answers> {
    const answers: Answers = new Map();
    const missing: string[] = [];
    for (const symbol of new Set(symbols)) {
      const answer = this.kept.get(symbol);
      if (answer) answers.set(symbol, answer);
      else missing.push(symbol);
    }
    for (let start = 0; start < missing.length; start += SYMBOLS_PER_REQUEST) {
      const batch = missing.slice(start, start + SYMBOLS_PER_REQUEST);
      const fetched = await this.share(batch.join(), errand, () => this.fetch(batch, errand));
      fetched.forEach((answer, symbol) => answers.set(symbol, answer));
    }
    return answers;
  }

  private async fetch(symbols: string[], errand: Errand): Promise<Answers> {
    const query = { symbols: symbols.map(tradierSpelling).join() };
    const answers = await this.client.get('quotes', query, quotesReply, errand);
    const lifetime = lifetimeAt(this.now());
    for (const symbol of symbols) this.kept.set(symbol, answers.get(symbol) ?? 'unknown', lifetime);
    return answers;
  }
}
