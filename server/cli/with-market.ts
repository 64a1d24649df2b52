import { countOf } from '@/common/format';
import { terminalLog } from '../log';
import type { MarketData } from '../market/market-data';
import { openMarket, priceSourceOf } from '../market/open-market';
import { readSettings } from '../settings';

const onWait = (seconds: number): void =>
  console.error(`Waiting for the price source's quota: about ${countOf(seconds, 'second')}.`);

/** Runs a command that needs no database on the price source that is set, or else on the sample. */
export async function withMarket<Result>(
  work: (market: MarketData) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings(process.env);
  const demo = priceSourceOf(settings) === 'sample';
  const market = openMarket({ ...settings, demo, now: Date.now, log: terminalLog, onWait });
  return work(market).finally(() => market.close());
}
