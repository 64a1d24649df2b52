import { LRUCache } from 'lru-cache';
import { MARKET_TIMEOUT_MS } from '@/common/limits';
import type { Log } from '@/server/log';
import { CHAIN_CACHE_LIMITS } from '../chain-values';
import { within } from '../deadline';
import { expiryNearIn, noChain } from '../expiries';
import { indexedChain } from '../indexed-chain';
import type { IndexedChain, MarketData, MarketQuote } from '../market-data';
import { sharedWork } from '../shared-work';
import { readChainFile } from './chain-file';
import { ChainFolder, type SavedFile } from './chain-folder';

interface SavedMarketOptions {
  chainsDir: string;
  /** Chains are replayed as on the day they were saved. */
  demo: boolean;
  now: () => number;
  log: Pick<Log, 'warn'>;
}

/** The newest chain file of each symbol in a folder. */
export function savedMarket({ chainsDir, demo, now, log }: SavedMarketOptions): MarketData {
  const folder = new ChainFolder(chainsDir, log);
  const chains = new LRUCache<string, IndexedChain & { file: SavedFile }>(CHAIN_CACHE_LIMITS);
  const share = sharedWork<IndexedChain>();
  // A big folder is then ready by the first request, which meets any failure again.
  folder.update().catch(() => undefined);

  /** An unknown symbol's file may have arrived this instant, so the folder is looked at again. */
  async function find(symbol: string): Promise<SavedFile | undefined> {
    if (!folder.isCurrent || !folder.newest(symbol))
      await within(MARKET_TIMEOUT_MS, folder.update());
    return folder.newest(symbol);
  }

  function quoteIn(file: SavedFile | undefined, symbol: string): MarketQuote | null {
    return file?.quote ? { ...file.quote, symbol } : null;
  }

  async function read(file: SavedFile, symbol: string): Promise<IndexedChain> {
    const saved = await readChainFile(file.path).catch((error) => folder.skip(file, error));
    if (!saved || saved.quote.symbol !== file.quote?.symbol) {
      // The file was removed or replaced after it was listed.
      file.quote = null;
      await folder.update();
      return newestChain(symbol);
    }
    const chain = {
      ...indexedChain({ ...saved, quote: { ...saved.quote, symbol } }, { isReplay: demo }),
      file,
    };
    chains.set(symbol, chain);
    return chain;
  }

  async function newestChain(symbol: string): Promise<IndexedChain> {
    const file = await find(symbol);
    if (!file) throw noChain(symbol);
    const kept = chains.get(symbol);
    return kept?.file === file ? kept : read(file, symbol);
  }

  async function getChain(symbol: string): Promise<IndexedChain> {
    const kept = chains.get(symbol);
    const isWarm = kept && folder.isCurrent && kept.file === folder.newest(symbol);
    const chain = isWarm
      ? kept
      : await within(
          MARKET_TIMEOUT_MS,
          share(symbol, () => newestChain(symbol)),
        );
    if (chain.contracts.length === 0) throw noChain(symbol);
    return chain;
  }

  return {
    source: 'saved',
    getQuote: async (symbol) => quoteIn(await find(symbol), symbol),
    async getQuotes(symbols) {
      if (!folder.isCurrent) await within(MARKET_TIMEOUT_MS, folder.update());
      const quotes = new Map<string, MarketQuote>();
      for (const symbol of symbols) {
        const quote = quoteIn(folder.newest(symbol), symbol);
        if (quote) quotes.set(symbol, quote);
      }
      return quotes;
    },
    getChain,
    getExpiryNear: async (symbol, days) => expiryNearIn(await getChain(symbol), days, now()),
  };
}
