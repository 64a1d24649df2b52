import { localPrices } from '../local-prices';
import { marketOf } from '../market';
import type { MarketData } from '../market-data';
import { sampleSource } from './sample-source';

export const sampleMarket = (now: () => number): MarketData =>
  marketOf(localPrices(sampleSource(now)), { now });
