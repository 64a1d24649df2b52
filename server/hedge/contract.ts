import type { CalendarDate } from '@/common/dates';
import { SHARES_PER_CONTRACT } from '@/common/limits';
import { optionRoot } from '@/common/symbol';

/** A row of a chain as its source gave it, in dollars. */
export interface OptionContract {
  symbol: string;
  type: 'put' | 'call';
  strike: number;
  expiry: CalendarDate;
  bid: number | null;
  ask: number | null;
  openInterest: number | null;
  root?: string | undefined;
  contractSize?: number | undefined;
}

/** A test for rows that deliver 100 shares of `symbol`: no adjusted root, no mini. */
export function standardContractsOf(symbol: string): (row: OptionContract) => boolean {
  const root = optionRoot(symbol);
  const isOurs = (name: string): boolean => name === root || optionRoot(name) === root;
  return (row) =>
    isOurs(row.symbol) &&
    isOurs(row.root ?? root) &&
    (row.contractSize ?? SHARES_PER_CONTRACT) === SHARES_PER_CONTRACT;
}
