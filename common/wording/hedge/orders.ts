import type { FoundScan, HedgeLeg } from '@/common/api/scans';
import { countOf, formatCount, formatDate, formatExactPrice, formatStrike } from '@/common/format';
import { SHARES_PER_CONTRACT } from '@/common/limits';
import { toDollars, toUnits } from '@/common/money';
import type { PriceLabel } from '../prices';
import { callOf } from '../scan/found-scan';
import type { Fact, Order } from '../scan/scan-wording';

const verbOf = (leg: HedgeLeg): string => (leg.side === 'buy' ? 'Buy' : 'Sell');

export function orderOf(leg: HedgeLeg): Order {
  const strike = formatStrike(leg.strike);
  const shares = countOf(leg.contracts * SHARES_PER_CONTRACT, 'share');
  return {
    instruction: `${verbOf(leg)} ${countOf(leg.contracts, 'contract')} of the ${leg.type} expiring ${formatDate(leg.expiry)} with strike ${strike}.`,
    explanation:
      leg.type === 'put'
        ? `This gives you the right to sell ${shares} at ${strike} each until then.`
        : `You are paid now for a promise to sell ${shares} at ${strike} each, if asked, until then.`,
  };
}

export function ticketOf(scan: FoundScan): Fact[][] {
  const call = callOf(scan);
  const contracts = scan.legs.map((leg) => [
    { label: 'Action', value: `${verbOf(leg)} to open` },
    { label: 'Contracts', value: formatCount(leg.contracts) },
    { label: call ? 'Price' : 'Limit price', value: formatExactPrice(leg.price) },
    { label: 'Option symbol', value: leg.optionSymbol },
  ]);
  if (!call) return contracts;
  return [
    ...contracts,
    [{ label: 'Limit price, as one order', value: netLimit(scan.legs[0], call) }],
  ];
}

const contractOf = (symbol: string, leg: HedgeLeg): string =>
  `${verbOf(leg)} to open ${leg.contracts} ${symbol} ${formatDate(leg.expiry)} ${formatStrike(leg.strike)} ${leg.type}`;

export const limitOrderOf = (symbol: string, leg: HedgeLeg): string =>
  `${contractOf(symbol, leg)}, limit ${formatExactPrice(leg.price)} (${leg.optionSymbol})`;

/** It ends with the price label, because the text will be read far from the screen that warned. */
export const brokerTextOf = (lines: string[], prices: PriceLabel): string =>
  [...lines, [prices.time, prices.warning].filter(Boolean).join('. ')].join('\n');

export function brokerOrderOf(scan: FoundScan, prices: PriceLabel): string {
  const call = callOf(scan);
  const lines = call
    ? [
        `One order of two legs, limit ${netLimit(scan.legs[0], call)}:`,
        ...scan.legs.map((leg) => `${contractOf(scan.symbol, leg)} (${leg.optionSymbol})`),
      ]
    : scan.legs.map((leg) => limitOrderOf(scan.symbol, leg));
  return brokerTextOf(lines, prices);
}

function netLimit(put: HedgeLeg, call: HedgeLeg): string {
  const net = toUnits(put.price) - toUnits(call.price);
  if (net === 0) return '$0.00 (even)';
  return `${formatExactPrice(toDollars(Math.abs(net)))} net ${net < 0 ? 'credit' : 'debit'}`;
}
