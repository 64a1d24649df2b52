import { expect, test } from 'vitest';
import { readTable } from '@/server/files/read-table';

async function read(text: string) {
  const table = await readTable(text, (columns) => columns.includes('symbol'));
  if (!table) return null;
  const rows = [];
  for await (const row of table.rows) rows.push(row);
  return { ...table, rows };
}

const cellsIn = async (text: string) => (await read(text))?.rows.map((row) => row.cells);

test('the header decides the separator, and rows keep their lines', async () => {
  const text =
    'Picks, week 1, final\r\n\r\nRank; SYMBOL ;Name\r\n;;\r\n1;ABC;"Soup; Inc., ""A"""\n2;;Café\r';
  expect(await read(text)).toEqual({
    above: [{ line: 1, cells: ['Picks, week 1, final'] }],
    columns: ['rank', 'symbol', 'name'],
    rows: [
      { line: 5, cells: ['1', 'ABC', 'Soup; Inc., "A"'] },
      { line: 6, cells: ['2', '', 'Café'] },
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

test('an open quote is an error that names its row, not lost rows', async () => {
  await expect(read('rank,symbol\n1,"ABC\n2,DEF\n')).rejects.toThrow(
    /after line 1 is never closed/,
  );
  await expect(read('rank,symbol\n1,ABC\n2,"DEF\n3,GHI')).rejects.toThrow(/after line 2 is never/);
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
