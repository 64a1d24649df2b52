import { expect, test } from 'vitest';
import { readTable } from '../../server/files/read-table';

const read = (text: string, encoding: BufferEncoding = 'utf8') =>
  readTable(Buffer.from(text, encoding), (columns) => columns.includes('symbol'));

test('the header decides the separator, and rows keep their lines', () => {
  const text =
    '\uFEFFPicks, week 1, final\r\n\r\nRank; SYMBOL ;Name\r\n;;\r\n1;ABC;"Soup; Inc., ""A"""\n2;;Café\r';
  expect(read(text)).toEqual({
    above: [{ line: 1, cells: ['Picks, week 1, final'] }],
    columns: ['rank', 'symbol', 'name'],
    rows: [
      { line: 5, cells: ['1', 'ABC', 'Soup; Inc., "A"'] },
      { line: 6, cells: ['2', '', 'Café'] },
    ],
  });
});

test('an empty cell between tabs keeps its place', () => {
  expect(read('rank\tsymbol\tname\n\tABC\t\n1\t\tSoup\n')?.rows.map((row) => row.cells)).toEqual([
    ['', 'ABC', ''],
    ['1', '', 'Soup'],
  ]);
});

test('every cell may be quoted, whatever the separator', () => {
  expect(read('"rank";"symbol"\n"1";"ABC"\n')?.rows[0]?.cells).toEqual(['1', 'ABC']);
});

test('a file without the header is no table', () => {
  expect(read('1,ABC\n')).toBeNull();
  expect(read('')).toBeNull();
});

test('an open quote or another encoding is an error, not lost or garbled rows', () => {
  expect(() => read('rank,symbol\n1,"ABC\n2,DEF\n')).toThrow(/after line 1 is never closed/);
  expect(() => read('symbol,name\nABC,Café\n', 'latin1')).toThrow(/not UTF-8/);
});
