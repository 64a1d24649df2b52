import Sqlite from 'better-sqlite3';

/** Copies the scans in a database file under new ids, back in time, until it has `total`. */
export function fillWithScans(file: string, total: number): void {
  const db = new Sqlite(file);
  const count = db.prepare('select count(*) from scans').pluck().get() as number;
  db.exec(`
    pragma cache_size = -1000000;
    begin immediate;
    create temp table copies as
      with recursive n(copy) as (select 1 union all select copy + 1 from n where copy < ${total / count - 1})
      select id as original, copy, lower(hex(randomblob(18))) as new_id from n, scans`);
  const copyRows = (table: string, key: string, changes: Record<string, string>): void => {
    const columns = (db.pragma(`table_info(${table})`) as { name: string }[]).map(
      ({ name }) => name,
    );
    const values = columns.map((name) => changes[name] ?? name);
    db.exec(`insert into ${table} select ${values} from copies join ${table} on ${key} = original`);
  };
  copyRows('scans', 'id', { id: 'new_id', created_at_us: 'created_at_us - copy * 60000000' });
  copyRows('hedge_legs', 'scan_id', { scan_id: 'new_id' });
  db.exec('commit; pragma wal_checkpoint(truncate)');
  db.close();
}
