import { encode } from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { readChainFile } from '@/server/market/saved/chain-file';
import { hasReferenceData, referencePath, withReferenceData } from '../support/reference-data';
import { CBOE_CSV, CBOE_DATE } from './cboe-sample';
import { scanOf, scratchFolder } from './support';

const read = (content: string | Buffer) =>
  readChainFile(scratchFolder().write('quotedata.csv', content));

const withSeparator = (separator: string) =>
  CBOE_CSV.replace(/"[^"]*"|,/g, (found) => (found === ',' ? separator : found));

/** Changes the table's data rows and leaves the lines above them alone. */
const inRows = (csv: string, change: (row: string) => string) => csv.replace(/^Fri.*/gm, change);
const decimalCommas = inRows(withSeparator(';'), (row) => row.replaceAll('.', ','));

test('each row gives a call and a put, and the symbol comes from their names', async () => {
  const { quote, contracts } = await read(CBOE_CSV);
  expect(quote).toEqual({
    symbol: 'ABC',
    name: 'Alphabet Soup, Inc.',
    price: 100.25,
    prevClose: null,
    asOfMs: Date.parse('2027-01-05T20:00:00Z'),
  });
  const march = { symbol: 'ABC', root: 'ABC', expiry: '2027-03-19', strike: 85 };
  expect(contracts.slice(0, 2)).toEqual([
    { ...march, type: 'call', bid: 16.1, ask: 16.4, openInterest: 7 },
    { ...march, type: 'put', bid: 0.95, ask: 1.05, openInterest: 1200 },
  ]);
  expect(contracts.slice(4).map((row) => row.root)).toEqual(['ABC1', 'ABC1']);
});

test('the older layout names its symbol', async () => {
  const heading =
    'ABC (Alphabet Soup),100.25,-0.5\r\nJan 05 2027 @ 15:00 ET,Bid,100.2,Ask,100.3\r\n';
  const older =
    heading + CBOE_CSV.slice(CBOE_CSV.indexOf('Expiration')).replaceAll('Interest', 'Int');
  const current = await read(CBOE_CSV);
  expect(await read(older)).toEqual({
    ...current,
    quote: { ...current.quote, name: 'Alphabet Soup' },
  });
});

test.each([
  ['a byte-order mark and CRLF', `\uFEFF${CBOE_CSV.replaceAll('\n', '\r\n')}`],
  ['UTF-16', Buffer.from(`\uFEFF${withSeparator('\t')}`, 'utf16le')],
  ['the header repeated', CBOE_CSV.replace(/^(Expiration.*\n)(.*\n)/m, '$1$2$1')],
  ['old Mac line ends', CBOE_CSV.replaceAll('\n', '\r')],
  ['tabs', withSeparator('\t')],
  ['spaces after separators', withSeparator(', ')],
  ['semicolons under a sep line', `sep=;${withSeparator(';')}`],
  ['decimal commas and thousands points', decimalCommas.replace(';1200', ';1.200')],
  [
    'thousands commas and dollar signs',
    CBOE_CSV.replace(',1200', ',"1,200"').replace('1.05', '$1.05'),
  ],
  [
    'three decimals after a comma',
    decimalCommas.replace(/,\d\d?(?=;)/g, (part) => part.padEnd(4, '0')),
  ],
  ['padded and empty rows', CBOE_CSV.replaceAll('\n', ',,\n,,,\n')],
  ['a whole sheet of empty rows', CBOE_CSV + ',,,\n'.repeat(1_000_000)],
  ['a title', `My hedge (draft),2027\n${CBOE_CSV}`],
  ['respelled expiries', CBOE_CSV.replaceAll('Fri Mar 19 2027', '19/03/27')],
  ['a header in capitals', CBOE_CSV.replace(/^Expiration.*/m, (header) => header.toUpperCase())],
  [
    'the puts on the left',
    CBOE_CSV.replace(/^(Fri|Exp).*/gm, (row) => row.split(',').reverse().join()),
  ],
])('reads the same with %s', async (_, csv) => {
  expect(await read(csv)).toEqual(await read(CBOE_CSV));
});

test('a date line that cannot be read is named', async () => {
  await expect(read(CBOE_CSV.replace(CBOE_DATE, '01/05/2027 15:00 EST'))).rejects.toThrow(
    'Line 3: the date is "01/05/2027 15:00 EST"',
  );
});

test('Windows-1252 keeps its accents, in the name and the date', async () => {
  const french = CBOE_CSV.replace('Alphabet Soup', 'Estée’s').replace(
    CBOE_DATE,
    '5 février 2027 à 15:00 UTC-5',
  );
  expect((await read(encode(french, 'windows-1252'))).quote).toMatchObject({
    name: 'Estée’s, Inc.',
    asOfMs: Date.parse('2027-02-05T20:00:00Z'),
  });
});

test.each([
  ['an index’s root', CBOE_CSV.replaceAll('ABC', 'XSP'), /XSP is an index/],
  [
    'an index that is not on our list',
    CBOE_CSV.replace('Soup, Inc.', 'Index').replace('1,234,567', '0'),
    /Alphabet Index is an index/,
  ],
  ['a download cut short', CBOE_CSV.slice(0, -14), /Line 7 has 17 cells, but the header has 22/],
  ['a row of totals', `${CBOE_CSV}Total,,18`, /Line 8 names no contract/],
  ['a shifted row', CBOE_CSV.replace('0.95', '0,95'), /Line 5 has 23 cells/],
  [
    'a price turned into a date',
    CBOE_CSV.replace('1.05', '01. Mai'),
    /Line 5: .* ask is "01. Mai"/,
  ],
  ['a negative price', CBOE_CSV.replace('0.95', '-0.95'), /Line 5: .* bid is "-0.95"/],
  ['a call among the puts', CBOE_CSV.replace('P00112500', 'C00112500'), /Line 6: the put is/],
  ['a put without its name', CBOE_CSV.replace('ABC270319P00085000', ''), /Line 5: the put is ""/],
  ['a missing column', CBOE_CSV.replace('Ask,', 'Offer,'), /calls must have one Ask column/],
  ['no last price', CBOE_CSV.replace('Last: 100.25', 'Last: 0'), /Line 2: the last price is "0"/],
  ['no heading', CBOE_CSV.slice(CBOE_CSV.indexOf('Expiration')), /"Last:" price .* is missing/],
  ['no date', CBOE_CSV.replace(/^"Date.*/m, ''), /"Date:" line .* is missing/],
  ['no rows', inRows(CBOE_CSV, () => ''), /no contracts/],
  [
    'another vendor’s export',
    'Contract Name,Strike,Bid,Ask\nABC270319P00085000,85,1,2\n',
    /neither JSON nor a Cboe table.*cboe.com.*Download CSV/,
  ],
  ['an open quote in the name', CBOE_CSV.replace('Inc."', 'Inc.'), /Line 2 has a quote mark/],
  ['an open quote in the date', CBOE_CSV.replace('EST"', 'EST'), /Line 3 has a quote mark/],
  ['an open quote in the volume', CBOE_CSV.replace('567"', '567'), /Line 3 has a quote mark/],
  ['an open quote in the header', CBOE_CSV.replace('Expir', '"Expir'), /Line 4 has a quote mark/],
  ['an open quote in a row', CBOE_CSV.replace(',13.1', ',"13.1'), /Line 6 has a quote mark/],
  ['one huge row', CBOE_CSV + '1,'.repeat(100_000), /row is over the limit of 100,000 characters/],
  ['too many rows', CBOE_CSV + 'ABC270319P00085000\n'.repeat(125_000), /limit of 250,000 rows/],
])('refuses %s', async (_, csv, cause) => {
  await expect(read(csv)).rejects.toThrow(cause);
});

describe.skipIf(!hasReferenceData)(withReferenceData('real downloads'), () => {
  const download = (name: string) => readChainFile(referencePath('vendors', 'cboe', `${name}.csv`));

  test.each([
    ['AAPL-2019-08-25', '2019-08-25T10:55-04:00'],
    ['NVDA-2025-01-06', '2025-01-06T21:30-05:00'],
    ['TSLA-2023-11-10', '2023-11-10T18:55-05:00'],
  ])('%s is read with its symbol and time', async (name, time) => {
    const chain = await download(name);
    expect(chain.quote).toMatchObject({ symbol: name.slice(0, 4), asOfMs: Date.parse(time) });
    expect(scanOf(chain).status).toBe('found');
  });

  test('AMD scans as its JSON twin does', async () => {
    const csv = await download('AMD-2023-08-20');
    const json = await readChainFile(referencePath('chains', 'AMD-2023-08-20.json'));
    for (const request of [{}, { thresholdPct: 1 }, { split: true }, { kind: 'collar' }]) {
      expect(scanOf(csv, request)).toEqual(scanOf(json, request));
    }
  });

  test('SPX is refused', async () => {
    await expect(download('SPX-2023-09-14')).rejects.toThrow(/is an index/);
  });
});
