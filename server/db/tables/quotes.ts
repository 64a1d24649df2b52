import type { PriceSource } from '@/common/api/quotes';
import type { Units } from '@/common/money';

export interface QuoteTables {
  /** The last quote seen of each symbol, for when the source has none. */
  quotes: {
    symbol: string;
    name: string | null;
    price: Units;
    prev_close: Units | null;
    source: PriceSource;
    as_of: number;
    /** The vendor that gave the name. */
    vendor: string | null;
  };
}
