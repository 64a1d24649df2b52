import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expectStatus, type ApiUser } from './api-user';
import type { ServerProcess } from './server-process';

export type ListRow = [rank: number | string, symbol: string, name?: string];

/** The guide's example: ten sample companies, with GADGET first and XYZ second. */
export const EXAMPLE_LIST = path.resolve('docs/examples/top-names.csv');

export const EXAMPLE_ROWS = readFileSync(EXAMPLE_LIST, 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split(',') as [string, string, string]);

export const EXAMPLE_SYMBOLS = EXAMPLE_ROWS.map(([, symbol]) => symbol);

export const ranked = (symbols: string[]) =>
  symbols.map((symbol, index): ListRow => [index + 1, symbol]);

export const csvOf = (rows: ListRow[]) =>
  ['rank,symbol,name', ...rows.map((row) => row.join(','))].join('\n');

/**
 * A list for the day before the example. Since then GADGET has risen two places, XYZ and WIDGET
 * have fallen one, and WAFFLE is new. It has a name that looks like markup, and one with no options.
 */
export const DAY_BEFORE_LIST = path.resolve('tests/fixtures/top-names-day-before.csv');

/** Settings that run a server's or a command's clock from this instant, whatever the real day. */
export function clockFrom(instant: string) {
  const shiftMs = Date.parse(instant) - Date.now();
  const script = `const { now } = Date; Date.now = () => now() + ${shiftMs};`;
  return { NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(script)}` };
}

/** A Wednesday with the market open, for tests that post a list for today. */
export const onTradingDay = () => clockFrom('2026-03-11T15:00:00Z');
const DAY_BEFORE = '2026-03-10';

/** Runs a command beside the server, and fails unless it succeeds. */
export async function command(server: ServerProcess, ...args: string[]) {
  const { code, stderr } = await server.cli(...args);
  if (code !== 0) throw new Error(`${args.join(' ')} failed: ${stderr}`);
}

/** A new account with the subscription, by the command that an operator would use. */
export async function newSubscriber(server: ServerProcess) {
  const user = await server.signIn();
  await command(server, 'grant', user.email, 'topnames', '--until', '2099-12-31');
  return user;
}

export const latestListOf = async (user: ApiUser) =>
  expectStatus(await user.get('/top-names/today'), 200);

/** Posts the example for today and another list for the day before, with the real script. */
export async function postTwoLists(server: ServerProcess) {
  await Promise.all([
    command(server, 'top-names', 'publish', DAY_BEFORE_LIST, '--date', DAY_BEFORE),
    command(server, 'top-names', 'publish', EXAMPLE_LIST),
  ]);
}

/** How the accessible names of the example's ten rows begin. */
export const EXAMPLE_ROW_LABELS = EXAMPLE_ROWS.map(
  ([rank, symbol, name]) => new RegExp(`^Rank ${rank}, ${symbol}, ([^,]+, )?${name}, `),
);
