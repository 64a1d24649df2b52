import { statSync } from 'node:fs';
import type { PriceSource } from '@/common/api/quotes';
import type { Log } from '../log';
import type { MarketData } from './market-data';
import { sampleMarket } from './sample/sample-market';
import { savedMarket } from './saved/saved-market';

const TRADIER_PRODUCTION_URL = 'https://api.tradier.com/v1';

interface MarketOptions {
  chainsDir?: string | undefined;
  tradierToken?: string | undefined;
  tradierUrl?: string | undefined;
  demo: boolean;
  now: () => number;
  log: Pick<Log, 'warn'>;
}

/** A source whose code is loaded only where it is chosen. */
function onceLoaded(source: PriceSource, market: Promise<MarketData>): MarketData {
  return {
    source,
    getQuote: async (...args) => (await market).getQuote(...args),
    getQuotes: async (...args) => (await market).getQuotes(...args),
    getChain: async (...args) => (await market).getChain(...args),
    getExpiryNear: async (...args) => (await market).getExpiryNear(...args),
  };
}

/** Tradier if it has a token, else a folder of saved chains, else in demo mode the sample. */
export function openMarket(options: MarketOptions): MarketData {
  const { chainsDir, tradierToken: token, tradierUrl, demo, now, log } = options;
  if (token) {
    if (!/^[!-~]+$/.test(token)) {
      throw new Error('TRADIER_TOKEN holds a space or an odd character. Copy the token again.');
    }
    const url = tradierUrl ?? TRADIER_PRODUCTION_URL;
    return onceLoaded(
      'market',
      import('./tradier/tradier-market').then((it) => it.tradierMarket({ token, url, now, log })),
    );
  }
  if (chainsDir) {
    if (!statSync(chainsDir, { throwIfNoEntry: false })?.isDirectory()) {
      throw new Error(`CHAINS_DIR must be a folder of chain files, and ${chainsDir} is not one.`);
    }
    return savedMarket({ chainsDir, demo, now, log });
  }
  if (demo) return sampleMarket(now);
  throw new Error('There is no source of prices: set TRADIER_TOKEN or CHAINS_DIR.');
}
