import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create table top_name_results (
    list_id text primary key references top_name_lists (id),
    end_date text not null,
    measures text not null,
    frozen_at bigint
  )`.execute(db);
  await sql`create table top_name_revision (revision integer not null)`.execute(db);
  await sql`insert into top_name_revision values (0)`.execute(db);
}
