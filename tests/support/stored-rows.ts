import path from 'node:path';
import Sqlite from 'better-sqlite3';
import type { ServerProcess } from './server-process';

/** What a demo server's database file holds of one position, whatever its API says. */
export function countRows(server: ServerProcess, positionId: string) {
  const db = new Sqlite(path.join(server.env.DATA_DIR!, 'demo.db'), { readonly: true });
  const count = (from: string) =>
    db.prepare(`select count(*) from ${from} = ?`).pluck().get(positionId);
  try {
    return { positions: count('positions where id'), scans: count('scans where position_id') };
  } finally {
    db.close();
  }
}
