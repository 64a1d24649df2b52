import { type Kysely, sql } from 'kysely';
import { createAuthTables } from '../auth/migration';
import { createEntitlementTables } from '../entitlements/migration';
import { createPositionTables } from '../positions/migration';
import { createQuoteTables } from '../quotes/migration';
import { createScanTables } from '../scans/migration';
import { createTopNameTables } from '../top-names/migration';
import type { Db } from './tables';

async function createBookkeepingTables(db: Kysely<unknown>): Promise<void> {
  await sql`create table migrations (name text primary key)`.execute(db);
  await sql`create table database_mode (mode text primary key)`.execute(db);
}

/** Run in order and recorded by name. Add to the end; never change one that has been released. */
const MIGRATIONS: [name: string, run: (db: Kysely<unknown>) => Promise<void>][] = [
  ['001-bookkeeping', createBookkeepingTables],
  ['002-auth', createAuthTables],
  ['003-quotes', createQuoteTables],
  ['004-positions', createPositionTables],
  ['005-scans', createScanTables],
  ['006-entitlements', createEntitlementTables],
  ['007-top-names', createTopNameTables],
];

/** How many migrations the database has had. Only reads, and throws if it has had others. */
export async function countMigrations(db: Db, hasHistory: boolean): Promise<number> {
  const applied = hasHistory
    ? await db.selectFrom('migrations').select('name').orderBy('name').execute()
    : [];
  const stranger = applied.find(({ name }, index) => name !== MIGRATIONS[index]?.[0]);
  if (stranger) {
    throw new Error(
      `It was written by a newer version of Hedge Finder (migration ${stranger.name}) and has been left untouched. Upgrade to that version.`,
    );
  }
  return applied.length;
}

export async function runMigrationsAfter(trx: Db, count: number): Promise<void> {
  for (const [name, run] of MIGRATIONS.slice(count)) {
    await run(trx as Kysely<unknown>);
    await trx.insertInto('migrations').values({ name }).execute();
  }
}
