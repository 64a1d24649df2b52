import { lastMarketClose, marketOpensAt } from '@/common/market-calendar';

/** The time that a price stands for: outside the regular session, the close before it. */
export const sessionTime = (instantMs: number): number =>
  marketOpensAt(instantMs) === null ? instantMs : lastMarketClose(instantMs);
