import { expect, test } from 'vitest';
import { readTable } from '@/server/files/read-table';

async function read(text: string) {
  const table = readTable(text, (columns) => columns.includes('symbol'));
  if (!table) return null;
  const rows = [];
  for await (const row of table.rows) rows.push(row);
  return { ...table, rows };
}

const cellsIn = async (text: string) => (await read(text))?.rows.map((row) => row.cells);

test('the header decides the separator, and rows keep their lines', async () => {
  const text =
    'Picks, week 1, final\r\n\r\nRank; SYMBOL ;Name\r\n;;\r\n1;ABC;"Soup; Inc., ""A"""\n2;;Café\r';
  const columns = ['rank', 'symbol', 'name'];
  expect(await read(text)).toEqual({
    above: [{ line: 1, cells: ['Picks, week 1, final'] }],
    rows: [
      { line: 5, cells: ['1', 'ABC', 'Soup; Inc., "A"'], columns },
      { line: 6, cells: ['2', '', 'Café'], columns },
    ],
  });
});

test('an empty cell between tabs keeps its place', async () => {
  expect(await cellsIn('rank\tsymbol\tname\n\tABC\t\n1\t\tSoup\n')).toEqual([
    ['', 'ABC', ''],
    ['1', '', 'Soup'],
  ]);
});

test('every cell may be quoted, whatever the separator', async () => {
  expect(await cellsIn('"rank";"symbol"\n"";""\n"1";"ABC"\n')).toEqual([['1', 'ABC']]);
});

test('a file without the header is no table', async () => {
  expect(await read('1,ABC\n')).toBeNull();
  expect(await read('')).toBeNull();
});

test('each section has its own columns', async () => {
  const { rows } = await read('Symbol,Qty\nABC,1\n\nSecond account\nQty,Symbol\n2,DEF');
  expect(rows).toEqual([
    { line: 2, columns: ['symbol', 'qty'], cells: ['ABC', '1'] },
    { line: 4, columns: ['symbol', 'qty'], cells: ['Second account'] },
    { line: 6, columns: ['qty', 'symbol'], cells: ['2', 'DEF'] },
  ]);
});

test.each([
  [2, 'rank,symbol\n1,"ABC\n2,DEF\n'],
  [3, 'rank,symbol\r\n1,ABC\r\n2,"DEF'],
  [2, 'symbol,name\nABC,"Soup, Inc.\nDEF,"Nuts, Inc."\n'],
  [1, '"My list\nrank,symbol\n1,ABC\n'],
])('an open quote is an error that names line %i, not lost rows', async (line, text) => {
  await expect(read(text)).rejects.toThrow(
    `Line ${line} has a quote mark (") that is never closed`,
  );
});

test('quote marks within a cell are its text', async () => {
  expect(await cellsIn('symbol,name\nABC,5" Disks\nDEF,"Big" Nuts\nGHI,"Two\nlines"')).toEqual([
    ['ABC', '5" Disks'],
    ['DEF', '"Big" Nuts'],
    ['GHI', 'Two lines'],
  ]);
});

test('a huge row is refused even if it runs over many lines', async () => {
  await expect(read(`symbol\n${'"\n",'.repeat(100_000)}`)).rejects.toThrow(/row is over the limit/);
});

test('a long file is read whole, while other work gets its turns', async () => {
  let turns = 0;
  let other = setImmediate(function takeTurn() {
    turns += 1;
    other = setImmediate(takeTurn);
  });
  const cells = await cellsIn(`symbol,name\n${'ABC,"€€ ""€"""\n'.repeat(20_000)}`);
  clearImmediate(other);
  expect(cells).toEqual(Array(20_000).fill(['ABC', '€€ "€"']));
  expect(turns).toBeGreaterThan(10);
});
