import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseError, type DatabaseProblem } from './database-error';

const CONNECT_TIMEOUT_MS = 5_000;

/** By SQLSTATE. */
const PROBLEMS: [RegExp, DatabaseProblem][] = [
  [/^53100$/, 'full'],
  // Connection faults, conflicts, lack of resources, shutdowns, I/O errors, a read-only standby.
  [/^(08|40|53|57|58|25006)/, 'unavailable'],
  [/^23503$/, 'parent_deleted'],
  [/^22021$/, 'unstorable_text'],
];

function problemOf(error: Error): DatabaseProblem | undefined {
  // What PostgreSQL did not send itself is a broken socket or a timeout.
  if (!(error instanceof pg.DatabaseError)) return 'unavailable';
  return PROBLEMS.find(([codes]) => codes.test(error.code ?? ''))?.[1];
}

/** Names the client's failures, and keeps it out of the pool once its connection is in doubt. */
function watched(client: pg.PoolClient): PostgresPoolClient {
  let outage: DatabaseError | undefined;
  const query = async (text: string, values: unknown[]): Promise<pg.QueryResult> => {
    // Otherwise the rollback would wait out a second timeout.
    if (outage) throw outage;
    return client.query(text, values).catch((error: Error) => {
      const problem = problemOf(error);
      if (!problem) throw error;
      const named = new DatabaseError(problem, error);
      if (problem === 'unavailable') outage = named;
      throw named;
    });
  };
  return {
    query: query as unknown as PostgresPoolClient['query'],
    release: (discard?: boolean) => client.release(discard || outage !== undefined),
  };
}

export function postgresDialect(url: string, queryTimeoutMs: number | undefined): Dialect {
  const types = new pg.TypeOverrides();
  // Times and money stay below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    types,
  });
  // A dropped connection would otherwise end the process. The next query reports it.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const connect = (): Promise<PostgresPoolClient> =>
    pool.connect().then(watched, (error: Error) => {
      throw new DatabaseError('unavailable', error);
    });
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
