import { expect, test } from 'vitest';
import { MINUTE_MS } from '@/common/dates';
import { readChainFiles } from '@/server/market/saved/chain-file';
import { chainJson, OPEN_NOW, scratchFolder, smallChain } from './support';

/** A file with some of ABC's weeks, saved some minutes ago, whose price and asks tell it apart. */
function part(minutesAgo: number, weeks: number[], symbol = 'ABC') {
  const asOfMs = OPEN_NOW - minutesAgo * MINUTE_MS;
  const { quote, contracts } = smallChain(symbol, 5, { asOfMs, price: 100 + minutesAgo });
  return chainJson({
    quote,
    contracts: weeks.map((week) => ({ ...contracts[week], ask: 2 + minutesAgo })),
  });
}

function read(...files: string[]) {
  const { write } = scratchFolder();
  return readChainFiles(files.map((file, at) => write(`${at}.json`, file)));
}

test('each expiry comes from the newest file that has it', async () => {
  const { quote, contracts } = await read(part(10, [0, 1]), part(0, [1]), part(30, [0, 2]));
  expect(contracts.map(({ expiry, ask }) => [expiry, ask]).sort()).toEqual([
    ['2027-01-15', 12],
    ['2027-01-22', 2],
    ['2027-01-29', 32],
  ]);
  expect(quote).toMatchObject({ price: 100, asOfMs: OPEN_NOW - 30 * MINUTE_MS });
});

test('a file that adds nothing does not age the chain', async () => {
  expect(await read(part(20, [0]), part(0, [0, 1]))).toEqual(await read(part(0, [0, 1])));
});

test('a file of another symbol or another sitting is refused by name', async () => {
  await expect(read(part(0, [0]), part(1, [1], 'DEF'))).rejects.toThrow(
    /1\.json holds DEF's chain and .*0\.json holds ABC's/,
  );
  await expect(read(part(31, [0]), part(0, [1]))).rejects.toThrow(
    /0\.json was saved over 30 minutes before .*1\.json/,
  );
});
