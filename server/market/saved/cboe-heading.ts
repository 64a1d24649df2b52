import { parseTypedNumber } from '@/common/typed-number';
import type { Row } from '@/server/files/read-table';
import { A_SHARE_PRICE, refuse, refuseIndex, sharePrice } from '../chain-values';
import type { MarketQuote } from '../market-data';
import { readCboeDate } from './cboe-date';

/** What the lines above a Cboe table say. Only the older layout spells out the symbol. */
type CboeHeading = Pick<MarketQuote, 'name' | 'price' | 'asOfMs'> & { symbol?: string };

interface Found {
  row: Row;
  column: number;
  match: RegExpExecArray;
}

/** The cell nearest the table that fits, since a person's own title may stand higher up. */
function findCell(rows: Row[], pattern: RegExp): Found | undefined {
  for (const row of [...rows].reverse()) {
    for (const [column, cell] of row.cells.entries()) {
      const match = pattern.exec(cell);
      if (match) return { row, column, match };
    }
  }
  return undefined;
}

function readTime(rows: Row[]): number {
  const date = findCell(rows, /^date: ?(.*)/i) ?? findCell(rows, /^(.* @ \d.*)/);
  if (!date) throw new Error('The "Date:" line that Cboe writes above the table is missing.');
  return readCboeDate(date.row.line, date.match[1] ?? '');
}

const readPrice = ({ line }: Row, text: string, number: number | null): number =>
  sharePrice(number) ?? refuse(`Line ${line}: the last price`, text, A_SHARE_PRICE);

/**
 * The current layout begins `NAME,Last: 105.6,Change: 1.01` and the older `SYMBOL (NAME),105.6,1.01`.
 * The change is ignored: after hours it belongs to the close, not to the last price.
 */
export function readCboeHeading(
  rows: Row[],
  readNumber: (cell: string) => number | null,
): CboeHeading {
  const last = findCell(rows, /^last: ?(.*)/i);
  if (last) {
    const name = last.row.cells.find((cell) => cell && !/^(last|change):/i.test(cell)) ?? null;
    // Some funds have "Index" in their names too, but their shares trade.
    if (name && /\bindex$/i.test(name) && findCell(rows, /^volume: ?0$/i)) refuseIndex(name);
    // A spreadsheet leaves this cell as text, so its decimal point survives.
    const text = last.match[1] ?? '';
    const price = readPrice(last.row, text, parseTypedNumber(text));
    return { name, price, asOfMs: readTime(rows) };
  }
  const title = findCell(rows, /^(\S+) \((.+)\)$/);
  if (!title) throw new Error('The "Last:" price that Cboe writes above the table is missing.');
  const [, symbol, name = null] = title.match;
  const text = title.row.cells[title.column + 1] ?? '';
  const price = readPrice(title.row, text, readNumber(text));
  return { symbol, name, price, asOfMs: readTime(rows) };
}
