import { Kysely, sql } from 'kysely';
import { messageOf } from '../log';
import type { Mode } from '../settings';
import { type DatabaseLocation, describeLocation } from './location';
import { countMigrations, runMigrationsAfter } from './migrations';
import type { Db } from './tables';

const QUERY_TIMEOUT_MS = 5_000;

/** Loads only the driver that is used. */
async function connect(location: DatabaseLocation, queryTimeoutMs?: number): Promise<Db> {
  const dialect =
    'file' in location
      ? (await import('./sqlite')).sqliteDialect(location.file)
      : (await import('./postgres')).postgresDialect(location.url, queryTimeoutMs);
  return new Kysely({ dialect });
}

/** Reads how far the database is migrated, and throws if it is not ours to use. */
async function inspect(db: Db, isSqlite: boolean, mode: Mode | undefined): Promise<number> {
  const history = await (
    isSqlite
      ? sql`select 1 from sqlite_schema where name = 'migrations'`
      : sql`select 1 from pg_tables where schemaname = current_schema() and tablename = 'migrations'`
  ).execute(db);
  const migrated = await countMigrations(db, history.rows.length > 0);
  if (mode && migrated > 0) {
    const mark = await db.selectFrom('database_mode').select('mode').executeTakeFirst();
    if (mark && mark.mode !== mode) {
      throw new Error(`It is a ${mark.mode} database, and ${mode} mode needs one of its own.`);
    }
  }
  return migrated;
}

/** One locked transaction, so that servers that start together take turns and a kill leaves no half. */
async function prepare(db: Db, isSqlite: boolean, mode: Mode | undefined): Promise<void> {
  if (isSqlite) {
    // The switch to WAL writes to the file, and a refused database must stay untouched.
    await inspect(db, isSqlite, mode);
    await sql`pragma journal_mode = wal`.execute(db);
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
