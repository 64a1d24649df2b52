import type { HeldLeg, Trade } from '@/common/api/hedges';
import { formatDate, formatMoney, formatStrike } from '@/common/format';
import { SHARES_PER_CONTRACT } from '@/common/limits';
import { valueOfShares } from '@/common/money';

export const PRICE_ABOVE_STRIKE =
  'A put costs less than its strike. Enter the price per share, such as 2.35.';

const DONE: Record<Trade['action'], string> = {
  buy_to_close: 'Bought back',
  buy_to_open: 'Bought',
  sell_to_close: 'Sold',
  sell_to_open: 'Sold',
};

/** "Bought the $85 put, Jan 15, 2027" */
export const doneTradeOf = ({ action, type, strike, expiry }: Trade): string =>
  `${DONE[action]} the ${formatStrike(strike)} ${type}, ${formatDate(expiry)}`;

/** Dollars paid for what was bought, less those received for what was sold. Null if a price is unknown. */
export function netPaid(deals: Pick<HeldLeg, 'side' | 'contracts' | 'price'>[]): number | null {
  let cents = 0;
  for (const { side, contracts, price } of deals) {
    if (price === null) return null;
    const dollars = valueOfShares(contracts * SHARES_PER_CONTRACT, price);
    cents += Math.round(side === 'buy' ? dollars * 100 : dollars * -100);
  }
  return cents / 100;
}

/** "You paid $600", "You received $40" */
export const paidOrReceived = (dollars: number): string =>
  `You ${dollars < 0 ? 'received' : 'paid'} ${formatMoney(Math.abs(dollars))}`;
