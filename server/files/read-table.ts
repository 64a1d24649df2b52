import { type Options, parse } from 'csv-parse/sync';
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
const HEADER_WITHIN_ROWS = 50;

function parseRows(text: string, options: Pick<Options, 'delimiter' | 'to'>): TableRow[] {
  const rows: TableRow[] = [];
  parse(text, {
    ...options,
    record_delimiter: '\n',
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    // With this, a separator that is not the file's own finds no header and is no error.
    skip_records_with_error: options.to !== undefined,
    on_record: (record, { lines }) => {
      rows.push({ line: lines, cells: record.map((cell) => cell.replace(/\s+/g, ' ').trim()) });
      return [];
    },
  });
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
  for (const delimiter of SEPARATORS) {
    const top = parseRows(text, { delimiter, to: HEADER_WITHIN_ROWS });
    const header = top.find((row) => isHeader(asColumns(row)));
    if (!header) continue;
    const rows = parseRows(text, { delimiter });
    return {
      above: rows.filter(({ line }) => line < header.line),
      columns: asColumns(header),
      rows: rows.filter(({ line }) => line > header.line),
    };
  }
  return null;
}
