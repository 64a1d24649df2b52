import type { Kysely } from 'kysely';
import type { AuthTables } from '../auth/tables';
import type { EntitlementTables } from '../entitlements/tables';
import type { PositionTables } from '../positions/tables';
import type { QuoteTables } from '../quotes/tables';
import type { ScanTables } from '../scans/tables';
import type { Mode } from '../settings';
import type { TopNameTables } from '../top-names/tables';

interface Tables
  extends AuthTables, QuoteTables, PositionTables, ScanTables, EntitlementTables, TopNameTables {
  migrations: { name: string };
  /** One row, from the first `serve`. */
  database_mode: { mode: Mode };
}

/**
 * The database, or a transaction on it. Inside `db.transaction()`, query through the transaction
 * only: SQLite has one connection, so the outer `db` would wait for ever.
 */
export type Db = Kysely<Tables>;
