import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import type { PriceSource } from '@/common/api/quotes';
import { grant } from '@/server/cli/grant';
import {
  printRecord,
  publishTopNames,
  showTopNames,
  withdrawTopNames,
} from '@/server/cli/top-names';
import { recordPriceSource } from '@/server/db/served';
import { dumpTables } from './test-database';
import { folderForTest } from './test-folder';
import { serverForTest } from './test-server';
import { csvOf, EXAMPLE_ROWS, type ListRow } from './top-names';

type ServerOptions = Parameters<typeof serverForTest>[0];
type PublishOptions = Partial<Parameters<typeof publishTopNames>[1]> & { fileName?: string };

const SETTINGS = [
  'DATA_DIR',
  'DATABASE_URL',
  'USE_DATABASE',
  'CHAINS_DIR',
  'TRADIER_TOKEN',
  'ALPACA_KEY_ID',
  'ALPACA_SECRET_KEY',
];

/** A server, a subscriber, and the publisher's commands in this process on the server's clock. */
export async function publisherForTest(
  options?: ServerOptions,
  servedSource: PriceSource = 'sample',
) {
  const server = await serverForTest(options);
  await recordPriceSource(server.db, servedSource);
  for (const name of SETTINGS) vi.stubEnv(name, undefined);
  for (const [name, value] of Object.entries(server.env)) vi.stubEnv(name, value);
  vi.spyOn(Date, 'now').mockImplementation(server.clock.now);
  const printed: string[] = [];
  for (const stream of ['log', 'error'] as const) {
    vi.spyOn(console, stream).mockImplementation((line) => void printed.push(line));
  }
  onTestFinished(() => {
    vi.restoreAllMocks();
    vi.unstubAllEnvs();
  });

  async function outputOf(work: () => Promise<void>) {
    const start = printed.length;
    await work();
    return printed.slice(start).join('\n');
  }

  function publish(list: ListRow[] | string | Buffer = EXAMPLE_ROWS, given: PublishOptions = {}) {
    const file = path.join(folderForTest(), given.fileName ?? 'list.csv');
    writeFileSync(file, Array.isArray(list) ? csvOf(list) : list);
    return outputOf(() => publishTopNames(file, { replace: false, dryRun: false, ...given }));
  }

  const subscriber = await server.signIn();
  await grant(subscriber.email, 'topnames', '2099-12-31');

  return {
    server,
    subscriber,
    printed,
    publish,
    /** The message with which a posting is refused. */
    refusal: (...args: Parameters<typeof publish>) =>
      publish(...args).then(
        (output) => Promise.reject(new Error(`It was not refused:\n${output}`)),
        (error: Error) => error.message,
      ),
    show: (date?: string) => outputOf(() => showTopNames({ date })),
    withdraw: (date: string) => outputOf(() => withdrawTopNames(date)),
    printRecord: (json = false) => outputOf(() => printRecord({ json })),
    latest: async () => (await subscriber.get('/top-names/today')).body,
    recent: async () => (await subscriber.get('/top-names')).body,
    async stored() {
      const { top_name_lists: lists = [], top_name_items: items = [] } = await dumpTables(
        server.db,
      );
      return { lists: lists.sort((a, b) => a.posted_at - b.posted_at), items };
    },
  };
}

export const symbolsOf = (list: { items: { symbol: string }[] }) =>
  list.items.map(({ symbol }) => symbol);
