import type { Log } from '@/server/log';
import { expiryNearIn, noChain } from '../expiries';
import { indexedChain } from '../indexed-chain';
import type { IndexedChain, MarketData, MarketQuote } from '../market-data';
import { savedSource } from './saved-source';

interface SavedMarketOptions {
  chainsDir: string;
  /** Chains are replayed as on the day they were saved. */
  demo: boolean;
  now: () => number;
  log: Pick<Log, 'warn'>;
}

/** The newest chain file of each symbol in a folder. */
export function savedMarket({ chainsDir, demo, now, log }: SavedMarketOptions): MarketData {
  const source = savedSource({ chainsDir, log });
  const chains = new Map<string, { version: string; chain: Promise<IndexedChain> }>();

  async function read(symbol: string): Promise<IndexedChain> {
    const chain = await source.fetchChain(symbol);
    if (!chain?.contracts.length) throw noChain(symbol);
    return indexedChain(chain, { isReplay: demo });
  }

  async function getChain(symbol: string): Promise<IndexedChain> {
    const version = await source.versionOf(symbol);
    if (chains.get(symbol)?.version !== version)
      chains.set(symbol, { version, chain: read(symbol) });
    return chains.get(symbol)!.chain;
  }

  const getQuotes = source.fetchQuotes as (
    symbols: readonly string[],
  ) => Promise<Map<string, MarketQuote>>;
  return {
    source: 'saved',
    getQuote: async (symbol) => (await getQuotes([symbol])).get(symbol) ?? null,
    getQuotes,
    getChain,
    getExpiryNear: async (symbol, days) => expiryNearIn(await getChain(symbol), days, now()),
  };
}
