import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create table price_lines (
    vendor text primary key,
    version bigint not null,
    line text not null
  )`.execute(db);
  await sql`create table fetched_prices (
    key text primary key,
    expires_at bigint not null,
    value text not null
  )`.execute(db);
  await sql`create index fetched_prices_by_expiry on fetched_prices (expires_at)`.execute(db);
}
