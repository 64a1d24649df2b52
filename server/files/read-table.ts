import { CsvError, type Options, parse } from 'csv-parse/sync';
import { decodeText } from './decode-text';

export interface TableRow {
  /** The line of the file on which the row ends, counted from 1. */
  line: number;
  /** Trimmed, with each run of white space as one space. */
  cells: string[];
}

/** Empty rows are left out everywhere. */
export interface Table {
  /** Titles and notes that stand before the header. */
  above: TableRow[];
  /** The header's cells, in lower case. */
  columns: string[];
  rows: TableRow[];
}

const SEPARATORS = [',', ';', '\t'];
const HEADER_WITHIN_CHARACTERS = 8 * 1024;

function parseRows(text: string, options: Options): TableRow[] {
  const rows: TableRow[] = [];
  const settings: Options = {
    ...options,
    record_delimiter: '\n',
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record: (record, { lines }) => {
      rows.push({ line: lines, cells: record.map((cell) => cell.replace(/\s+/g, ' ').trim()) });
      return [];
    },
  };
  try {
    parse(text, settings);
  } catch (cause) {
    if (!(cause instanceof CsvError) || cause.code !== 'CSV_QUOTE_NOT_CLOSED') throw cause;
    // The library names the file's last line, which is no help in finding the mark.
    const line = rows.at(-1)?.line ?? Number(options.from_line) - 1;
    throw new Error(`A quote mark (") in the row after line ${line} is never closed.`, { cause });
  }
  return rows;
}

const asColumns = ({ cells }: TableRow): string[] => cells.map((cell) => cell.toLowerCase());

/**
 * Reads CSV as spreadsheets save it. The header is the first row that `isHeader` accepts, and the
 * separator is the one that reveals it. Null if there is no such row.
 */
export function readTable(
  bytes: Uint8Array,
  isHeader: (columns: string[]) => boolean,
): Table | null {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const start = text.slice(0, HEADER_WITHIN_CHARACTERS);
  for (const delimiter of SEPARATORS) {
    // Errors are skipped here because a separator that is not the file's own causes some.
    const top = parseRows(start, { delimiter, skip_records_with_error: true });
    const header = top.find((row) => isHeader(asColumns(row)));
    if (!header) continue;
    return {
      above: top.slice(0, top.indexOf(header)),
      columns: asColumns(header),
      rows: parseRows(text, { delimiter, from_line: header.line + 1 }),
    };
  }
  return null;
}
