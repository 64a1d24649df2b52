import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create table quotes (
    symbol text primary key,
    name text,
    price bigint not null,
    prev_close bigint,
    source text not null,
    as_of bigint not null
  )`.execute(db);
}
