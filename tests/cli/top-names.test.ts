import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { hasReferenceData, referencePath, withReferenceData } from '../support/reference-data';
import { runCli, startServerProcess } from '../support/server-process';
import { folderForTest } from '../support/test-folder';
import {
  clockFrom,
  command,
  csvOf,
  EXAMPLE_LIST,
  EXAMPLE_SYMBOLS,
  latestListOf,
  newSubscriber,
  onTradingDay,
  ranked,
} from '../support/top-names';

const PUBLISH = ['top-names', 'publish', EXAMPLE_LIST];

async function serverWith(env: Record<string, string>) {
  const server = await startServerProcess({ env });
  onTestFinished(async () => void (await server.stop()));
  return server;
}

test('beside a running demo with no market setting, a posting is seen at once', async () => {
  const server = await serverWith(onTradingDay());
  const subscriber = await newSubscriber(server);
  expect((await latestListOf(subscriber)).isSample).toBe(true);

  const outcomes = await Promise.all([server.cli(...PUBLISH), server.cli(...PUBLISH)]);
  const [posted, refused] = outcomes.sort((a, b) => a.code! - b.code!);
  expect(posted).toMatchObject({ code: 0, stderr: expect.stringContaining('Pricing 10 names') });
  expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining('Nothing was posted') });
  const list = await latestListOf(subscriber);
  expect(list).toMatchObject({ isSample: false, isToday: true, listDate: '2026-03-11' });
  expect(list.items.map(({ symbol }) => symbol)).toEqual(EXAMPLE_SYMBOLS);

  expect((await server.cli('top-names', 'show')).stdout).toContain('Top Names for Mar 11, 2026');
  const record = JSON.parse((await server.cli('top-names', 'record', '--json')).stdout);
  expect(record).toEqual((await subscriber.get('/top-names/record')).body);
  await command(server, 'top-names', 'withdraw', '2026-03-11');
  expect((await latestListOf(subscriber)).isSample).toBe(true);
});

test("a terminal that lacks the server's price settings posts nothing", async () => {
  const env = { ...onTradingDay(), DATA_DIR: folderForTest() };
  await (await serverWith(env)).stop();
  const { url } = await serverWith({ ...env, CHAINS_DIR: folderForTest() });
  // A second server, on samples, that finds the port taken.
  expect(
    (await runCli(['serve', '--demo'], { env: { ...env, PORT: new URL(url).port } })).code,
  ).toBe(1);

  expect(await runCli(PUBLISH, { env })).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/Nothing was posted.*sample prices.*server uses saved chains/),
  });
});

test('before any server has run, only a posting makes the database, and says that nobody sees it', async () => {
  const env = { ...onTradingDay(), DATA_DIR: folderForTest() };
  expect((await runCli([...PUBLISH, '--date', '2026-03-14'], { env })).code).toBe(1);
  expect(readdirSync(env.DATA_DIR)).toEqual([]);

  expect((await runCli(PUBLISH, { env })).stdout).toContain('no server has run on this database');
  const subscriber = await newSubscriber(await serverWith(env));
  expect(await latestListOf(subscriber)).toMatchObject({ isSample: false, isToday: true });
});

test.each([
  ['Friday night', '2027-01-16T04:58:00Z', 'Asia/Tokyo', 'the list for Jan 15, 2027'],
  ['Saturday', '2027-01-16T05:00:00Z', 'Pacific/Honolulu', '2027-01-16 is not a trading day'],
  ['a holiday', '2027-01-19T04:58:00Z', 'Europe/London', '2027-01-18 is not a trading day'],
  ['the morning after', '2027-01-19T05:00:00Z', 'America/Los_Angeles', 'the list for Jan 19, 2027'],
])("the date is New York's on %s, wherever the machine is", async (_when, instant, TZ, text) => {
  const DATA_DIR = folderForTest();
  const env = { ...clockFrom(instant), TZ, DATA_DIR };
  const { stdout, stderr } = await runCli([...PUBLISH, '--dry-run'], { env });
  expect(stdout + stderr).toContain(text);
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

test.skipIf(!hasReferenceData)(
  withReferenceData('ten real chains post with the costs that a scan gives'),
  async () => {
    const server = await serverWith({ ...onTradingDay(), CHAINS_DIR: referencePath('chains') });
    const file = path.join(folderForTest(), 'list.csv');
    const symbols = 'MSFT AAPL brk-b NVDA SPY TSLA COP AMD NFLX TLT'.split(' ');
    writeFileSync(file, csvOf(ranked(symbols)));
    await command(server, 'top-names', 'publish', file);

    const subscriber = await newSubscriber(server);
    const { items } = await latestListOf(subscriber);
    expect(items[2].symbol).toBe('BRK.B');
    expect(items[0].posted.protection).toMatchObject({ status: 'found', expiry: '2027-01-15' });
    for (const { symbol, posted } of items) {
      const { status, totalCost = null, costPct = null } = posted.protection;
      const position = await subscriber.addPosition({ symbol, shares: 100, thresholdPct: 20 });
      const scan = await subscriber.post('/scans', {
        positionId: position.id,
        kind: 'put',
        months: 6,
      });
      expect(scan.body).toMatchObject({
        status,
        totalCost,
        costPct,
        spot: posted.price,
        asOf: posted.asOf,
        source: 'saved',
      });
    }
  },
);
