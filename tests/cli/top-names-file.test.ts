import { encode } from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { MAX_TOP_NAMES_BYTES } from '@/common/limits';
import { csvOf, EXAMPLE_ROWS, type ListRow } from '../support/top-names';
import { publisherForTest } from '../support/top-names-publisher';

const lines = (line: (rank: string, symbol: string, name: string) => string) =>
  EXAMPLE_ROWS.map((row) => line(...row));
const objects = EXAMPLE_ROWS.map(([rank, symbol, name]) => ({ rank: Number(rank), symbol, name }));
const withFirstName = (name: string): ListRow[] => [[1, 'GADGET', name], ...EXAMPLE_ROWS.slice(1)];

describe('a list as people save it', () => {
  test.each(
    Object.entries({
      'a BOM, CRLF, semicolons, a title, empty rows and a note': [
        '\ufeffTop ten, January;;',
        ';;',
        'RANK;Symbol; Name ',
        ...lines((rank, symbol, name) => `${rank};${symbol.toLowerCase()};${name}\r\n;;`),
        'Source: our own research;;',
      ].join('\r\n'),
      'tabs, other headings, extra columns and rows out of order': [
        'Ticker\tScore\tCompany Name\t#',
        ...lines((rank, symbol, name) => `$${symbol}\t9,5\t"${name}"\t#${rank}`).reverse(),
      ].join('\n'),
      'no names, and ranks as decimals': [
        'rank,symbol',
        ...lines((rank, symbol) => `${rank}.0,${symbol}`),
      ].join('\n'),
      'names whose lookup failed': csvOf(withFirstName('#N/A')),
      'a JSON array': JSON.stringify(objects),
      "JSON in the API's shape": JSON.stringify({ items: objects.toReversed() }, null, 2),
      'JSON with other keys': JSON.stringify(
        objects.map(({ rank, symbol }) => ({ Rank: `${rank}`, ticker_symbol: symbol, Name: null })),
      ),
    }),
  )('%s', async (_form, text) => {
    const { publish, latest } = await publisherForTest();
    await publish(text);
    const list = await latest();
    expect(list.isSample).toBe(false);
    expect(list.items).toMatchObject(objects);
  });
});

test.each([
  ['windows-1252', 'Estée Lauder'],
  ['windows-1252', 'McDonald’s'],
  ['windows-1252', 'Møller–Mærsk'],
  ['utf-16le', 'Estée Lauder'],
  ['utf-16be', 'McDonald’s'],
])('Excel’s %s keeps %s', async (encoding, name) => {
  const { publish, latest } = await publisherForTest();
  await publish(encode(csvOf(withFirstName(name)), encoding, { addBOM: true }));
  expect((await latest()).items[0].name).toBe(name);
});

describe('names stay text', () => {
  test.each([
    ['markup', '<b>=A1</b>', '<b>=A1</b>'],
    ['quotes', '"Société ""Gaufre"", Inc."', 'Société "Gaufre", Inc.'],
    ['control characters', '"Two\nlines\0\x07"', 'Two lines'],
    ['terminal commands', '\x1b[2J\x1b]0;title\x07Gadget \u202eLabs', 'Gadget Labs'],
  ])('%s', async (_kind, cell, name) => {
    const { publish, show, latest } = await publisherForTest();
    const output = (await publish(withFirstName(cell))) + (await show());
    expect((await latest()).items[0].name).toBe(name);
    expect(output).toContain(`  ${name}\n`);
    expect(output.replaceAll('\n', '')).not.toMatch(/[\p{Cc}\u202e]/u);
  });

  test('in a refusal too', async () => {
    const { refusal } = await publisherForTest();
    for (const list of [csvOf([['\x1b[31m\x07', '\x9b2J\x08!']]), '{"items": \x1b[2J\x07}']) {
      expect((await refusal(list)).replaceAll('\n', '')).not.toMatch(/\p{Cc}/u);
    }
  });
});

test.each(
  [
    ['', 'The file is empty.'],
    ['symbol,name\nXYZ,', 'No row has the headings rank and symbol.'],
    ['rank,symbol,Symbol\n1,XYZ,WIDGET', 'Two columns are headed "symbol".'],
    ['[{"rank": 1,}]', 'The file is not valid JSON'],
    ['["XYZ"]', 'must be an array of {rank, symbol, name}'],
    [csvOf([...EXAMPLE_ROWS, ...Array(490).fill([1, 'XYZ'])]), 'The file has 500 names'],
    [`${csvOf(EXAMPLE_ROWS)}${'\nx'.repeat(500_000)}`, 'over 10,000 rows'],
    [' '.repeat(MAX_TOP_NAMES_BYTES + 1), 'over the limit of 1 MB'],
  ].map(([list, cause]) => ({ list, cause })),
)('a bad file gets one line: $cause', async ({ list, cause }) => {
  const message = await (await publisherForTest()).refusal(list);
  expect(message).toContain(cause);
  expect(message).not.toContain('\n');
});
