import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { commandDatabase } from '../db/location';
import { messageOf } from '../log';
import { readSettings } from '../settings';

/** One read transaction, so the copy is of one moment and writers carry on. Nothing is migrated. */
function copyDatabase(source: string, copy: string): void {
  writeFileSync(copy, '', { mode: 0o600 });
  const connection = new Sqlite(source, { fileMustExist: true });
  try {
    connection.pragma('synchronous = FULL');
    connection.prepare('vacuum into ?').run(copy);
  } finally {
    connection.close();
  }
}

export function backup(file: string): void {
  const source = commandDatabase(readSettings(process.env));
  if (!('file' in source)) {
    throw new Error('This command copies the embedded database. For PostgreSQL, use pg_dump.');
  }
  if (existsSync(file)) throw new Error(`${file} already exists. Give the copy a new name.`);

  // Under another name until it is whole, so that half a copy never passes for a backup.
  const partial = `${file}.${process.pid}.partial`;
  try {
    copyDatabase(source.file, partial);
    renameSync(partial, file);
  } catch (cause) {
    rmSync(partial, { force: true });
    throw new Error(`Cannot copy ${source.file} to ${file}: ${messageOf(cause)}`, { cause });
  }
  console.log(`Copied ${source.file} to ${file}`);
}
