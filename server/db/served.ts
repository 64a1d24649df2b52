import type { Mode } from './mode';
import type { Db } from './tables';

/** The mode of the first `serve` on this database, if there has been one. */
export const servedMode = async (db: Db): Promise<Mode | undefined> =>
  (await db.selectFrom('database_mode').select('mode').executeTakeFirst())?.mode;
