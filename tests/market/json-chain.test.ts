import { truncateSync } from 'node:fs';
import { expect, test } from 'vitest';
import { MAX_CHAIN_BYTES, MAX_CHAIN_ROWS } from '@/common/limits';
import { readChainFile } from '@/server/market/saved/chain-file';
import { scratchFolder } from './support';

const QUOTE = {
  symbol: 'BRK-B',
  price: 492.6604919,
  prevClose: null,
  asOf: '2027-01-05T20:00:00Z',
};
const PUT = {
  symbol: 'BRK-B',
  type: 'put',
  strike: 400,
  expiry: '2027-03-19',
  bid: null,
  ask: 2.5,
  openInterest: null,
};

const json = (quote = {}, row = {}) =>
  JSON.stringify({ quote: { ...QUOTE, ...quote }, contracts: [PUT, { ...PUT, ...row }] }, null, 1);
const read = (content: string | Buffer) =>
  readChainFile(scratchFolder().write('abc.json', content));

test('a chain is replayed, with its symbol in our spelling and its price rounded', async () => {
  const adjusted = { root: 'BRKB1', contractSize: 10, bid: 0, openInterest: 3 };
  expect(await read(json({}, adjusted))).toEqual({
    quote: {
      symbol: 'BRK.B',
      name: null,
      price: 492.6605,
      prevClose: null,
      asOfMs: Date.parse(QUOTE.asOf),
    },
    contracts: [PUT, { ...PUT, ...adjusted }],
  });
});

test.each([
  ['a byte-order mark and CRLF', `\uFEFF${json().replaceAll('\n', '\r\n')}`],
  ['UTF-16', Buffer.from(`\uFEFF${json()}`, 'utf16le')],
  ['numbers as text', json({ price: '492.6605' }, { strike: '400', ask: '2.50' })],
  [
    'other letter case and spaces',
    json({ symbol: ' brk/b' }, { type: 'PUT ', expiry: ' 2027-03-19' }),
  ],
  ['a time with an offset', json({ asOf: '2027-01-05 15:00:00.000000-0500' })],
  ['a previous close of 0', json({ prevClose: 0 })],
  [
    'optional fields null or left out',
    json({ prevClose: undefined }, { bid: undefined, root: null, contractSize: null }),
  ],
  ['extra fields', json({ currency: 'USD' }, { volume: 3 })],
])('reads the same with %s', async (_, content) => {
  expect(await read(content)).toEqual(await read(json()));
});

test.each(
  [
    ['', 'The file is empty'],
    [json().slice(0, -20), 'not valid JSON'],
    [`// note\n${json()}`, 'not valid JSON'],
    ['[]', 'must be an object with quote and contracts'],
    [JSON.stringify({ contracts: [] }), 'quote is missing'],
    [JSON.stringify({ quote: QUOTE }), 'contracts is missing'],
    [JSON.stringify({ quote: QUOTE, contracts: [null] }), 'contracts[0] is null'],
    [JSON.stringify({ quote: { ...QUOTE, symbol: undefined } }), 'quote.symbol is missing'],
    [json({ price: undefined }), 'quote.price is missing, but must be a number'],
    [json({}, { openInterest: 1.5 }), 'openInterest is 1.5, but must be a whole number'],
    [json({ symbol: '' }), 'quote.symbol is ""'],
    [json({ symbol: '^SPX' }), '^SPX is an index'],
    [json({ price: 0.00004 }), 'quote.price is 0.00004'],
    [json({ price: 10_000_001 }), 'to $10,000,000'],
    [json({ prevClose: 'n/a' }), 'quote.prevClose is "n/a"'],
    [json({ asOf: '2027-01-05T20:00:00' }), 'a time with its zone'],
    [json({ asOf: '2027-02-30T20:00:00Z' }), 'quote.asOf is'],
    [json({}, { symbol: null }), 'contracts[1].symbol is null'],
    [json({}, { type: 'future' }), 'contracts[1].type is "future"'],
    [json({}, { strike: null }), 'contracts[1].strike is null'],
    [json({}, { expiry: '03/04/2027' }), 'contracts[1].expiry is "03/04/2027"'],
    [json({}, { expiry: '2027-02-30' }), 'contracts[1].expiry is "2027-02-30"'],
    [json({}, { ask: -1 }), 'contracts[1].ask is -1, but must be a number from 0 to $10,000,000.'],
    [json().replace('2.5', '1e999'), 'contracts[0].ask is Infinity'],
    [
      JSON.stringify({ quote: QUOTE, contracts: Array(MAX_CHAIN_ROWS + 1).fill(0) }),
      'limit of 250,000 rows',
    ],
  ].map(([content, cause]) => ({ content, cause: String(cause) })),
)('refuses in one line: $cause', async ({ content, cause }) => {
  const { message } = await read(content).catch((error) => error);
  expect(message).toMatch(/^.*abc\.json: .*$/);
  expect(message).toContain(cause);
});

test('a file that is missing, a folder or too big is named', async () => {
  const { folder, write } = scratchFolder();
  await expect(readChainFile(`${folder}/none.json`)).rejects.toThrow(
    /none\.json: there is no such/,
  );
  await expect(readChainFile(folder)).rejects.toThrow(/it is a folder/);
  const big = write('big.json', '');
  truncateSync(big, MAX_CHAIN_BYTES + 1);
  await expect(readChainFile(big)).rejects.toThrow(/big\.json: it is over the limit of 50 MB/);
});
