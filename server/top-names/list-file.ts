import * as z from 'zod';
import { MAX_TOP_NAMES_BYTES } from '../../common/limits';
import { decodeText } from '../files/decode-text';
import { readLimited } from '../files/read-limited';
import { readTable } from '../files/read-table';
import { messageOf } from '../log';
import { plainText } from './plain-text';

/** The headings that each column goes by, in order of preference. */
const HEADINGS = {
  rank: ['rank', 'ranking', '#', 'no', 'no.'],
  symbol: ['symbol', 'ticker', 'ticker symbol', 'stock symbol'],
  name: ['name', 'company', 'company name'],
};
type Column = keyof typeof HEADINGS;

/** One name as the file has it, unchecked. `place` finds it for the publisher: "line 4". */
export type FileEntry = Record<Column | 'place', string>;

function indexOf(column: Column, headings: string[]): number {
  const heading = HEADINGS[column].find((candidate) => headings.includes(candidate));
  if (heading === undefined) return -1;
  if (headings.indexOf(heading) !== headings.lastIndexOf(heading)) {
    throw new Error(`Two columns are headed "${heading}". Remove or rename one.`);
  }
  return headings.indexOf(heading);
}

function toEntry(place: string, headings: string[], cells: string[]): FileEntry {
  const words = headings.map((heading) => heading.toLowerCase().replaceAll('_', ' ').trim());
  const cell = (column: Column): string => plainText(cells[indexOf(column, words)] ?? '');
  return { place, rank: cell('rank'), symbol: cell('symbol'), name: cell('name') };
}

/** A note under the table has neither a symbol nor anything like a rank. */
const isNote = ({ rank, symbol }: FileEntry): boolean => symbol === '' && !/^#?\d/.test(rank);

function readCsv(bytes: Uint8Array): FileEntry[] {
  const table = readTable(
    bytes,
    (columns) => indexOf('rank', columns) >= 0 && indexOf('symbol', columns) >= 0,
  );
  if (!table) {
    throw new Error('No row has the headings rank and symbol. Start with "rank,symbol,name".');
  }
  return table.rows
    .map(({ line, cells }) => toEntry(`line ${line}`, table.columns, cells))
    .filter((entry) => !isNote(entry));
}

const jsonItems = z.array(z.record(z.string(), z.unknown()));
const jsonList = z.union([
  jsonItems,
  z.object({ items: jsonItems }).transform(({ items }) => items),
]);

const cellOf = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : '';

function readJson(text: string): FileEntry[] {
  const { data: items } = jsonList.safeParse(JSON.parse(text));
  if (!items) {
    throw new Error('The JSON must be an array of {rank, symbol, name}, or have one as "items".');
  }
  return items.map((item, index) =>
    toEntry(`item ${index + 1}`, Object.keys(item), Object.values(item).map(cellOf)),
  );
}

/** The names in a publisher's CSV or JSON file, whatever its extension. */
export async function readListFile(path: string): Promise<FileEntry[]> {
  const bytes = await readLimited(path, MAX_TOP_NAMES_BYTES);
  try {
    const text = decodeText(bytes);
    if (text.trim() === '') throw new Error('The file is empty.');
    return /^\s*(\{|\[\s*[{["\]])/.test(text) ? readJson(text) : readCsv(bytes);
  } catch (cause) {
    const reason = `${cause instanceof SyntaxError ? 'It is not valid JSON. ' : ''}${messageOf(cause)}`;
    // A parser's message can quote the file.
    throw new Error(plainText(`Cannot read ${path}. ${reason}`), { cause });
  }
}
