import type { PriceStamp } from '../api/quotes';
import { newYorkDate } from '../dates';
import { formatDate, formatInstant } from '../format';

export interface PriceLabel {
  /** What to know before trusting the price; null when it is live. */
  warning: string | null;
  time: string;
}

function warningFor({ source, asOf, delayed, marketOpensAt }: PriceStamp): string | null {
  if (source === 'sample') return 'Sample prices, not real';
  if (source === 'saved') return `Saved prices from ${formatDate(newYorkDate(Date.parse(asOf)))}`;
  if (marketOpensAt !== null) return 'Market closed: prices may differ at the open';
  return delayed ? 'delayed' : null;
}

/** The label that goes with every price shown. */
export const describePrices = (stamp: PriceStamp): PriceLabel => ({
  warning: warningFor(stamp),
  time: `Prices as of ${formatInstant(stamp.asOf)}`,
});
