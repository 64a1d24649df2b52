import type { CalendarDate } from '@/common/dates';
import { type ChainIndex, indexChain } from '../hedge/index-chain';
import { type Chain, type IndexedChain, scanDateOf } from './market-data';

/** Whoever keeps the result has the chain cleaned and indexed once per New York date. */
export function indexedChain(chain: Chain, { isReplay = false } = {}): IndexedChain {
  let kept: { today: CalendarDate; index: ChainIndex | null } | undefined;
  return {
    ...chain,
    isReplay,
    indexAt(nowMs) {
      const today = scanDateOf(this, nowMs);
      if (kept?.today !== today) {
        kept = { today, index: indexChain(chain.quote, chain.contracts, today) };
      }
      return kept.index;
    },
  };
}
