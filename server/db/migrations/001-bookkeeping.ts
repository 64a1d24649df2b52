import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create table migrations (name text primary key)`.execute(db);
  await sql`create table database_mode (mode text primary key)`.execute(db);
}
