import { MINUTE_MS, newYorkDate } from '@/common/dates';
import { lastMarketClose, marketOpensAt } from '@/common/market-calendar';
import { expiryNearIn, noChain } from '../expiries';
import { indexedChain } from '../indexed-chain';
import type { IndexedChain, MarketData, MarketQuote } from '../market-data';
import { SAMPLE_COMPANIES } from './sample-companies';
import { sampleContracts } from './sample-contracts';

const COMPANIES = new Map(SAMPLE_COMPANIES.map((company) => [company.symbol, company]));

/** Made-up companies at fixed prices, whose times and expiries follow the clock. */
export function sampleMarket(now: () => number): MarketData {
  const chains = new Map<string, { minute: number; chain: IndexedChain }>();
  const thisMinute = (): number => Math.floor(now() / MINUTE_MS) * MINUTE_MS;

  function quoteOf(symbol: string, minute: number): MarketQuote | null {
    const company = COMPANIES.get(symbol);
    if (!company) return null;
    const { name, price, prevClose } = company;
    const asOfMs = marketOpensAt(minute) === null ? minute : lastMarketClose(minute);
    return { symbol, name, price, prevClose, asOfMs };
  }

  async function getChain(symbol: string): Promise<IndexedChain> {
    const minute = thisMinute();
    const kept = chains.get(symbol);
    if (kept?.minute === minute) return kept.chain;
    const company = COMPANIES.get(symbol);
    const quote = quoteOf(symbol, minute);
    if (!company?.listing || !quote) throw noChain(symbol);
    const contracts = sampleContracts(company, newYorkDate(minute));
    const chain = indexedChain({ quote, contracts });
    chains.set(symbol, { minute, chain });
    return chain;
  }

  return {
    source: 'sample',
    getQuote: async (symbol) => quoteOf(symbol, thisMinute()),
    getQuotes: async (symbols) => {
      const quotes = symbols.flatMap((symbol) => quoteOf(symbol, thisMinute()) ?? []);
      return new Map(quotes.map((quote) => [quote.symbol, quote]));
    },
    getChain,
    getExpiryNear: async (symbol, days) => expiryNearIn(await getChain(symbol), days, now()),
  };
}
