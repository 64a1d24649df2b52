import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { type Dialect, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import { DatabaseError, type DatabaseProblem } from './database-error';
import { NonBlockingDriver } from './sqlite-driver';

const PROBLEMS: [RegExp, DatabaseProblem][] = [
  // A disk quota or a limit on file size shows as a failed write, not as SQLITE_FULL.
  [/^(ENOSPC|EDQUOT|SQLITE_(FULL|IOERR_(WRITE|SHMOPEN|SHMSIZE)))$/, 'full'],
  [/^SQLITE_BUSY/, 'locked'],
  [/^SQLITE_(IOERR|CANTOPEN|READONLY)/, 'unavailable'],
  [/^SQLITE_CONSTRAINT_FOREIGNKEY$/, 'parent_deleted'],
];

function namingProblems<Result>(run: () => Result): Result {
  try {
    return run();
  } catch (error) {
    const failure = error as NodeJS.ErrnoException;
    const [, problem] = PROBLEMS.find(([codes]) => codes.test(failure.code ?? '')) ?? [];
    throw problem ? new DatabaseError(problem, failure) : error;
  }
}

function prepare(connection: Sqlite.Database, sql: string): SqliteStatement {
  const statement = namingProblems(() => connection.prepare(sql));
  return {
    reader: statement.reader,
    all: (parameters) => namingProblems(() => statement.all(parameters)),
    run: (parameters) => namingProblems(() => statement.run(parameters)),
    iterate: (parameters) => statement.iterate(parameters),
  };
}

function connect(file: string): Sqlite.Database {
  mkdirSync(path.dirname(file), { recursive: true });
  // SQLite would make the file readable by everyone. Closing a file drops this process's locks on
  // it, so an existing one is not opened.
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  const connection = new Sqlite(file);
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  connection.pragma('busy_timeout = 0');
  return connection;
}

export function sqliteDialect(file: string): Dialect {
  const connection = namingProblems(() => connect(file));
  // Kysely prepares each query anew, which costs more than running most of them.
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 200_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => prepare(connection, sql),
  });
  const database = {
    get inTransaction(): boolean {
      return connection.inTransaction;
    },
    prepare: (sql: string) => statements.memo(sql),
    close: () => connection.close(),
  };
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new NonBlockingDriver({ database }),
  });
}
