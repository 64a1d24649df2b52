import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { commandDatabase, describeLocation, serverDatabase } from '@/server/db/location';
import { type Migration, MIGRATIONS } from '@/server/db/migrations';
import { openDatabase } from '@/server/db/open-database';
import { servedMode } from '@/server/db/served';
import { readSettings } from '@/server/settings';
import { times } from '../support/api-user';
import { databaseForTest, dumpTables } from '../support/test-database';
import { folderForTest } from '../support/test-folder';
import { holdWriteLock } from '../support/write-lock';

const emptyLocation = async () => serverDatabase(readSettings(await databaseForTest()), 'demo');

/** The real migrations, and one more that runs these statements. */
const adding = (...statements: string[]): Migration[] => [
  ...MIGRATIONS,
  [
    '900-test',
    async (db) => {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  ],
];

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
  expect((await dumpTables(await open(location, first))).database_mode).toMatchObject([
    { mode: first },
  ]);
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
  const before = await dumpTables(db);
  const twice = adding('create table later (id text)', 'create table later (id text)');
  await expect(open(location, 'demo', twice)).rejects.toThrow('already exists');
  expect(await dumpTables(db)).toEqual(before);
});

it('servers that migrate at the same moment take turns', async () => {
  const location = await emptyLocation();
  const [db] = await times(6, () => open(location, 'production'));
  expect((await dumpTables(db)).database_mode).toMatchObject([{ mode: 'production' }]);
});

describe('a migration of the database of release 1.0.0', () => {
  function releasedDatabase() {
    const file = path.join(folderForTest(), 'demo.db');
    new Sqlite(file).exec(readFileSync('tests/fixtures/database-1.0.0.sql', 'utf8')).close();
    return { file };
  }
  const rebuildingPositions = (rowsKept: string) =>
    adding(
      'create table rebuilt (id text primary key, user_id text references users (id))',
      `insert into rebuilt select id, user_id from positions where ${rowsKept}`,
      'drop table positions',
      'alter table rebuilt rename to positions',
    );

  it('that rebuilds a table keeps its children, and their foreign keys', async () => {
    const db = await open(releasedDatabase(), 'demo', rebuildingPositions('true'));
    expect(await db.selectFrom('scans').select('id').execute()).toHaveLength(4);
    expect(await db.selectFrom('hedge_legs').select('scan_id').execute()).toHaveLength(3);
    await expect(db.updateTable('scans').set({ position_id: 'none' }).execute()).rejects.toThrow(
      'FOREIGN KEY',
    );
  });

  it('that would orphan rows is undone', async () => {
    const location = releasedDatabase();
    const schemaVersion = () => new Sqlite(location.file).pragma('schema_version');
    const before = schemaVersion();
    await expect(open(location, 'demo', rebuildingPositions("symbol = 'XYZ'"))).rejects.toThrow(
      'would leave rows of scans without their row of positions',
    );
    expect(schemaVersion()).toEqual(before);
  });
});

describe('a database file', () => {
  it('is private, and every commit reaches the disk', async () => {
    const file = path.join(folderForTest(), 'new', 'demo.db');
    const db = await open({ file });
    const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db);
    expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
    expect(statSync(file).mode & 0o777).toBe(0o600);
  });

  it('that another process is still setting up is waited for', async () => {
    const file = path.join(folderForTest(), 'demo.db');
    const lock = holdWriteLock(file);
    const opening = open({ file }, 'demo');
    await lock.untilMet();
    lock.release();
    expect(await servedMode(await opening)).toBe('demo');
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
