import { statSync } from 'node:fs';
import type { PriceSource } from '@/common/api/quotes';
import type { Log } from '../log';
import { localPrices } from './local-prices';
import { marketOf, type MarketOptions } from './market';
import type { MarketData } from './market-data';
import { sampleSource } from './sample/sample-source';
import { savedSource } from './saved/saved-source';
import type { Source } from './source';
import { tradierSource } from './tradier/tradier-source';
import { type VendorOptions, vendorPrices } from './vendor/vendor-prices';

interface SourceOptions {
  chainsDir?: string | undefined;
  tradierToken?: string | undefined;
  tradierUrl?: string | undefined;
  demo: boolean;
  now: () => number;
  log: Pick<Log, 'warn'>;
}

type LayerOptions = MarketOptions & VendorOptions & Pick<SourceOptions, 'demo'>;

/** The kind of prices that these settings choose. */
export const priceSourceOf = (
  settings: Pick<SourceOptions, 'tradierToken' | 'chainsDir'>,
): PriceSource => (settings.tradierToken ? 'market' : settings.chainsDir ? 'saved' : 'sample');

/** Tradier if it has a token, else a folder of saved chains, else in demo mode the sample. */
export function openSource(options: SourceOptions): Source {
  const { chainsDir, tradierToken, tradierUrl, demo, now, log } = options;
  if (tradierToken) return tradierSource(tradierToken, tradierUrl);
  if (chainsDir) {
    if (!statSync(chainsDir, { throwIfNoEntry: false })?.isDirectory()) {
      throw new Error(`CHAINS_DIR must be a folder of chain files, and ${chainsDir} is not one.`);
    }
    return savedSource({ chainsDir, log });
  }
  if (demo) return sampleSource(now);
  throw new Error('There is no source of prices: set TRADIER_TOKEN or CHAINS_DIR.');
}

/** Puts the cache, shared work, deadlines, the quota and the index above a source. */
export function marketOn(source: Source, options: LayerOptions): MarketData {
  const prices =
    'versionOf' in source
      ? localPrices(source, { isReplay: options.demo && source.kind === 'saved' })
      : vendorPrices(source, options);
  return marketOf(prices, options);
}

export const openMarket = (options: SourceOptions & LayerOptions): MarketData =>
  marketOn(openSource(options), options);
