import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { commandDatabase, describeLocation, serverDatabase } from '@/server/db/location';
import { openDatabase } from '@/server/db/open-database';
import { readSettings } from '@/server/settings';
import { times } from '../support/api-user';
import { databaseForTest, dumpTables, POSTGRES_URL } from '../support/test-database';
import { folderForTest } from '../support/test-folder';

const emptyLocation = async () => serverDatabase(readSettings(await databaseForTest()), 'demo');

async function open(...args: Parameters<typeof openDatabase>) {
  const db = await openDatabase(...args);
  onTestFinished(() => db.destroy());
  return db;
}

it.each([
  ['demo', 'production'],
  ['production', 'demo'],
] as const)('a database first served in %s mode is refused by %s mode', async (first, other) => {
  const location = await emptyLocation();
  // A command that came before any server leaves no mark.
  await open(location);
  await open(location, first);
  await expect(open(location, other)).rejects.toThrow(`It is a ${first} database`);
  expect((await dumpTables(await open(location, first))).database_mode).toEqual([{ mode: first }]);
});

it('a database from a newer version is refused, with its rows as they were', async () => {
  const location = await emptyLocation();
  const db = await open(location);
  await db.insertInto('migrations').values({ name: '999-later' }).execute();
  const before = await dumpTables(db);
  await expect(open(location, 'demo')).rejects.toThrow(/newer version.*999-later/);
  expect(await dumpTables(db)).toEqual(before);
});

it('a migration that fails leaves nothing behind', async () => {
  const location = await emptyLocation();
  const db = await open(location);
  for (const table of ['top_name_items', 'top_name_lists', 'entitlements']) {
    await db.schema.dropTable(table).execute();
  }
  await db.deleteFrom('migrations').where('name', '>', '006').execute();
  await sql`create table top_name_items (in_the_way text)`.execute(db);

  const before = await dumpTables(db);
  await expect(open(location)).rejects.toThrow('already exists');
  expect(await dumpTables(db)).toEqual(before);
});

it.runIf(POSTGRES_URL)('servers that migrate at the same moment take turns', async () => {
  const location = await emptyLocation();
  const [db] = await times(6, () => open(location, 'production'));
  expect((await dumpTables(db)).database_mode).toEqual([{ mode: 'production' }]);
});

describe.skipIf(POSTGRES_URL)('a database file', () => {
  it('is private, and every commit reaches the disk', async () => {
    const file = path.join(folderForTest(), 'new', 'demo.db');
    const db = await open({ file });
    const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db);
    expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
    expect(statSync(file).mode & 0o777).toBe(0o600);
  });

  it('that another process is still setting up is waited for', async () => {
    const file = path.join(folderForTest(), 'demo.db');
    const other = new Sqlite(file).exec('begin immediate');
    setTimeout(() => other.close(), 300);
    const db = await open({ file }, 'demo');
    expect((await dumpTables(db)).database_mode).toEqual([{ mode: 'demo' }]);
  });

  it.each([
    ['from a newer version', 'newer version'],
    ['that is no database', 'not a database'],
  ])('%s keeps every byte', async (_kind, cause) => {
    const file = path.join(folderForTest(), 'demo.db');
    if (cause === 'not a database') writeFileSync(file, 'A shopping list\n'.repeat(50));
    else new Sqlite(file).exec("create table migrations as select '999-later' as name").close();
    const bytes = readFileSync(file);

    await expect(open({ file }, 'demo')).rejects.toThrow(cause);
    expect(readFileSync(file).equals(bytes)).toBe(true);
    expect(readdirSync(path.dirname(file))).toEqual(['demo.db']);
  });
});

describe("a command's database", () => {
  function chosen(files: string[], env = {}, create = false) {
    const DATA_DIR = folderForTest();
    for (const name of files) writeFileSync(path.join(DATA_DIR, name), '');
    const location = commandDatabase(readSettings({ DATA_DIR, ...env }), { create });
    return describeLocation(location).replace(DATA_DIR + path.sep, '');
  }
  const BOTH = ['demo.db', 'hedge-finder.db'];

  it('is the only one in DATA_DIR', () => {
    expect(BOTH.map((name) => chosen([name]))).toEqual(BOTH);
  });

  it('is never guessed when there are two', () => {
    expect(() => chosen(BOTH)).toThrow('Set USE_DATABASE');
    expect(chosen(BOTH, { USE_DATABASE: 'production' })).toBe('hedge-finder.db');
    expect(() => chosen(['hedge-finder.db'], { USE_DATABASE: 'demo' })).toThrow('no demo database');
  });

  it('is created only on request, for the mode that the settings could serve', () => {
    expect(() => chosen([])).toThrow('Start the server first');
    expect(chosen([], {}, true)).toBe('demo.db');
    expect(chosen([], { SMTP_URL: 'smtp://localhost' }, true)).toBe('hedge-finder.db');
  });

  it('is DATABASE_URL where that is set, named without its password', () => {
    const DATABASE_URL = 'postgres://app:hunter2@localhost:5432/hedges?password=hunter2';
    expect(chosen(BOTH, { DATABASE_URL })).toBe('postgres://localhost:5432/hedges');
  });
});
