import { commandDatabase, describeLocation } from '../db/location';
import { openDatabase } from '../db/open-database';
import type { Db } from '../db/tables';
import { readSettings } from '../settings';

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
