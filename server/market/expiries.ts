import { type CalendarDate, daysBetween } from '@/common/dates';
import { standardContractsOf } from '../hedge/contract';
import { type IndexedChain, MarketError, scanDateOf } from './market-data';

export const noChain = (symbol: string): MarketError =>
  new MarketError('no_chain', `No options are listed for ${symbol}.`);

/** Expiries by their distance from `days` after today; of two as near, the later comes first. */
export function nearestFirst(
  expiries: Iterable<CalendarDate>,
  today: CalendarDate,
  days: number,
): CalendarDate[] {
  const distance = (expiry: CalendarDate): number => Math.abs(daysBetween(today, expiry) - days);
  return [...expiries].sort((a, b) => distance(a) - distance(b) || daysBetween(a, b));
}

/** `getExpiryNear` for a source that has the whole chain at hand. */
export function expiryNearIn(
  chain: IndexedChain,
  days: number,
  nowMs: number,
): { chain: IndexedChain; expiry: CalendarDate } {
  const { symbol } = chain.quote;
  const listed = chain.contracts.filter(standardContractsOf(symbol)).map((row) => row.expiry);
  const [expiry] = nearestFirst(new Set(listed), scanDateOf(chain, nowMs), days);
  if (!expiry) throw noChain(symbol);
  return { chain, expiry };
}
