import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import type { Db } from '@/server/db/tables';
import { createTestDatabase, POSTGRES_URL } from './empty-database';

export { createTestDatabase, POSTGRES_URL };

/** Every row of every table that the database really has, by table name. */
export async function dumpTables(db: Db) {
  const tables = await (
    POSTGRES_URL
      ? sql<any>`select tablename as name from pg_tables where schemaname = current_schema()`
      : sql<any>`select name from sqlite_schema where type = 'table'`
  ).execute(db);
  const dump: Record<string, any[]> = {};
  for (const { name } of tables.rows) {
    dump[name] = (await sql`select * from ${sql.table(name)} order by 1`.execute(db)).rows;
  }
  return dump;
}

/** The settings of an empty database that is dropped when the running test ends. */
export async function databaseForTest() {
  const { env, drop } = await createTestDatabase();
  onTestFinished(drop);
  return env;
}
