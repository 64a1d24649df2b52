import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import type { Db } from '@/server/db/tables';
import { makeTempFolder, removeFolder } from './temp-folder';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

interface TestDatabase {
  /** The settings that point a server or a command at it. */
  env: { DATA_DIR?: string; DATABASE_URL?: string };
  drop(): Promise<void>;
}

/** An empty database: a schema of its own under TEST_DATABASE_URL, else a folder for SQLite. */
export async function createTestDatabase(): Promise<TestDatabase> {
  if (!POSTGRES_URL) {
    const folder = makeTempFolder();
    return { env: { DATA_DIR: folder }, drop: async () => removeFolder(folder) };
  }
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create schema ${schema}`);
  const url = new URL(POSTGRES_URL);
  url.searchParams.set('options', `-csearch_path=${schema}`);
  return {
    env: { DATABASE_URL: url.href },
    drop: () => administer(`drop schema ${schema} cascade`),
  };
}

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
