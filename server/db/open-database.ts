import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, sql } from 'kysely';
import { messageOf } from '../log';
import type { Mode } from '../settings';
import { DatabaseError } from './database-error';
import { type DatabaseLocation, describeLocation } from './location';
import { countMigrations, runMigrationsAfter } from './migrations';
import type { Db } from './tables';

const QUERY_TIMEOUT_MS = 5_000;
const WAL_TRIES = 50;

/** Loads only the driver that is used. */
async function connect(location: DatabaseLocation, queryTimeoutMs?: number): Promise<Db> {
  const dialect =
    'file' in location
      ? (await import('./sqlite')).sqliteDialect(location.file)
      : (await import('./postgres')).postgresDialect(location.url, queryTimeoutMs);
  return new Kysely({ dialect });
}

/** The mode of the first `serve` on this database, if there has been one. */
export const servedMode = async (db: Db): Promise<Mode | undefined> =>
  (await db.selectFrom('database_mode').select('mode').executeTakeFirst())?.mode;

/** Reads how far the database is migrated, and throws if it is not ours to use. */
async function inspect(db: Db, isSqlite: boolean, mode: Mode | undefined): Promise<number> {
  const history = await (
    isSqlite
      ? sql`select 1 from sqlite_schema where name = 'migrations'`
      : sql`select 1 from pg_tables where schemaname = current_schema() and tablename = 'migrations'`
  ).execute(db);
  const migrated = await countMigrations(db, history.rows.length > 0);
  const served = migrated > 0 && (await servedMode(db));
  if (mode && served && served !== mode) {
    throw new Error(`It is a ${served} database, and ${mode} mode needs one of its own.`);
  }
  return migrated;
}

/** SQLite waits for no lock here, and two processes that find the same new file do collide. */
async function switchToWal(db: Db, triesLeft = WAL_TRIES): Promise<void> {
  try {
    await sql`pragma journal_mode = wal`.execute(db);
  } catch (error) {
    const mayPass = error instanceof DatabaseError && error.problem === 'unavailable';
    if (!mayPass || triesLeft === 1) throw error;
    await sleep(QUERY_TIMEOUT_MS / WAL_TRIES);
    await switchToWal(db, triesLeft - 1);
  }
}

/** One locked transaction, so that servers that start together take turns and a kill leaves no half. */
async function prepare(db: Db, isSqlite: boolean, mode: Mode | undefined): Promise<void> {
  if (isSqlite) {
    // The switch to WAL writes to the file, and a refused database must stay untouched.
    await inspect(db, isSqlite, mode);
    await switchToWal(db);
  }
  await db.transaction().execute(async (trx) => {
    if (!isSqlite) await sql`select pg_advisory_xact_lock(hashtext('hedge-finder'))`.execute(trx);
    await runMigrationsAfter(trx, await inspect(trx, isSqlite, mode));
    if (!mode) return;
    await trx
      .insertInto('database_mode')
      .values({ mode })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** Opens and migrates. A server gives its mode, which marks the database against the other mode. */
export async function openDatabase(location: DatabaseLocation, mode?: Mode): Promise<Db> {
  try {
    // On a connection of its own, as a migration may take longer than a request's query.
    const unhurried = await connect(location);
    await prepare(unhurried, 'file' in location, mode).finally(() => unhurried.destroy());
    return await connect(location, QUERY_TIMEOUT_MS);
  } catch (cause) {
    throw new Error(`Cannot use the database ${describeLocation(location)}: ${messageOf(cause)}`, {
      cause,
    });
  }
}
