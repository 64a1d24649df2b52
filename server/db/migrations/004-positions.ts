import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create table positions (
    id text primary key,
    user_id text not null references users (id) on delete cascade,
    symbol text not null,
    shares integer not null,
    cost_basis bigint,
    threshold_bp integer not null,
    created_at bigint not null,
    updated_at bigint not null
  )`.execute(db);
  await sql`create index positions_of_user on positions (user_id, created_at)`.execute(db);
}
