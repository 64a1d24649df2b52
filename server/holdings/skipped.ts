import type { SkippedRow } from '@/common/api/holdings';

/** Why a row is no position. */
export const REASONS = {
  header: 'Column names',
  note: 'A title or note',
  otherTable: 'Not in a table of holdings',
  transaction: 'A transaction, not a holding',
  total: 'A total',
  lot: 'A tax lot, already counted in its position',
  cash: 'Cash',
  fund: 'A mutual or money-market fund, which has no options',
  foreign: 'Not a US listing',
  otherAsset: 'Not a stock or ETF',
  short: 'Sold short, which a put does not protect',
  noSymbol: 'No symbol',
  noShares: 'No shares held',
  badShares: 'The number of shares cannot be read',
  underOneShare: 'Less than one share',
  tooManyShares: 'More shares than a position can hold',
  boughtCall: 'A bought call, which is no hedge',
  soldPut: 'A sold put, which is no hedge',
  adjusted: 'An adjusted option, whose terms the file does not give',
  unreadOption: 'An option whose terms cannot be read',
  optionAlone: 'An option on a stock that this account does not hold',
  doubtfulPut: 'A put beside a sold put or an option of unknown terms',
  unknownSymbol: 'The price source does not know this symbol as a stock or ETF',
} as const;

export type Reason = keyof typeof REASONS;

export const skip = (line: number, reason: Reason, symbol: string | null = null): SkippedRow => ({
  line,
  symbol,
  reason: REASONS[reason],
});

export const byLine = (a: SkippedRow, b: SkippedRow): number => a.line - b.line;
