import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { makeTempFolder, removeFolder } from './temp-folder';

// Loaded by the benchmark too, so it imports no test runner.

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
