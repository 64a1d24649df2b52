import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery, type DatabaseConnection, type QueryResult, SqliteDriver } from 'kysely';
import { DatabaseError } from './database-error';

const LOCK_TIMEOUT_MS = 5_000;
const LONGEST_PAUSE_MS = 50;

const isLocked = (error: unknown): boolean =>
  error instanceof DatabaseError && error.problem === 'locked';

/**
 * Waits for another process's lock between tries, where SQLite's own busy timeout would stop the
 * event loop. The one connection is handed on meanwhile, so reads go ahead.
 */
export class NonBlockingDriver extends SqliteDriver {
  /** A plain BEGIN fails at its first write if another process has written since its first read. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => this.executeOnceUnlocked(connection, query),
      streamQuery: (...args) => connection.streamQuery(...args),
    };
  }

  /** Never waits inside a transaction, which has held the lock since its BEGIN. */
  private async executeOnceUnlocked<Row>(
    connection: DatabaseConnection,
    query: CompiledQuery,
  ): Promise<QueryResult<Row>> {
    const deadline = performance.now() + LOCK_TIMEOUT_MS;
    for (let pauseMs = 1; ; pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS)) {
      try {
        return await connection.executeQuery<Row>(query);
      } catch (error) {
        if (!isLocked(error) || performance.now() >= deadline) throw error;
      }
      await super.releaseConnection();
      await sleep(pauseMs);
      await super.acquireConnection();
    }
  }
}
