import Sqlite from 'better-sqlite3';
import { onTestFinished, vi } from 'vitest';

/** Holds a database file's write lock, as another process would. */
export function holdWriteLock(file: string) {
  const holder = new Sqlite(file).exec('begin immediate');
  const statement = Object.getPrototypeOf(holder.prepare('select 1'));
  const spies = [vi.spyOn(statement, 'run'), vi.spyOn(statement, 'all')];
  const release = () => {
    for (const spy of spies) spy.mockRestore();
    holder.close();
  };
  onTestFinished(release);
  const isRefusal = ({ value }) => value?.code === 'SQLITE_BUSY';
  return {
    release,
    /** Settles once a statement of this process has met the lock. */
    untilMet: () =>
      vi.waitUntil(() => spies.some((spy) => spy.mock.results.some(isRefusal)), 20_000),
  };
}
