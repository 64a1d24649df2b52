import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { CsvError, type Options, parse } from 'csv-parse';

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
  /** Parsed as they are asked for, so a reader that refuses one does not wait for the rest. */
  rows: AsyncIterable<TableRow>;
}

const SEPARATORS = [',', ';', '\t'];
const HEADER_WITHIN_CHARACTERS = 8 * 1024;
const BYTES_PER_TURN = 4 * 1024;
/** A spreadsheet can save a million of these, and the parser is slow to skip them. */
const EMPTY_ROW = /^[,;\t ]+$/gm;

/** A long file takes seconds to parse, and a server must go on answering meanwhile. */
async function* inTurns(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += BYTES_PER_TURN) {
    yield bytes.subarray(start, start + BYTES_PER_TURN);
    await nextTurn();
  }
}

const tidy = (cell: string): string => (/\s/.test(cell) ? cell.replace(/\s+/g, ' ').trim() : cell);

async function* parseRows(text: string, options: Options): AsyncGenerator<TableRow> {
  let line = Number(options.from_line ?? 1) - 1;
  const parser = parse({
    ...options,
    record_delimiter: '\n',
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record: (record, { lines }) => ({ line: (line = lines), cells: record.map(tidy) }) as never,
  });
  try {
    yield* Readable.from(inTurns(Buffer.from(text))).pipe(parser);
  } catch (cause) {
    if (!(cause instanceof CsvError) || cause.code !== 'CSV_QUOTE_NOT_CLOSED') throw cause;
    // The library names the file's last line, which is no help in finding the mark.
    throw new Error(`A quote mark (") in the row after line ${line} is never closed.`, { cause });
  }
}

/**
 * Reads CSV as spreadsheets save it. The header is the first row that `isHeader` accepts, and the
 * separator is the one that reveals it. Null if there is no such row.
 */
export async function readTable(
  csv: string,
  isHeader: (columns: string[]) => boolean,
): Promise<Table | null> {
  const text = csv.replace(/\r\n?/g, '\n').replace(EMPTY_ROW, '');
  const start = text.slice(0, HEADER_WITHIN_CHARACTERS);
  for (const delimiter of SEPARATORS) {
    const above: TableRow[] = [];
    // Errors are skipped here because a separator that is not the file's own causes some.
    for await (const row of parseRows(start, { delimiter, skip_records_with_error: true })) {
      const columns = row.cells.map((cell) => cell.toLowerCase());
      if (isHeader(columns)) {
        return { above, columns, rows: parseRows(text, { delimiter, from_line: row.line + 1 }) };
      }
      above.push(row);
    }
  }
  return null;
}
