import { readSettings } from '../settings';
import { commandDatabase, describeLocation } from './location';
import { openDatabase } from './open-database';
import type { Db } from './tables';

/** Runs a command's work on the server's database. `create` lets it run before the first `serve`. */
export async function withDatabase<Result>(
  work: (db: Db) => Promise<Result>,
  options?: { create?: boolean },
): Promise<Result> {
  const location = commandDatabase(readSettings(process.env), options);
  const db = await openDatabase(location);
  const result = await work(db).finally(() => db.destroy());
  console.error(`Database: ${describeLocation(location)}`);
  return result;
}
