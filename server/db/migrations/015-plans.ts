import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create table plans (
    id text primary key,
    user_id text not null references users (id) on delete cascade,
    number integer not null,
    months integer not null,
    threshold_bp integer not null,
    status text not null,
    done integer not null,
    total integer not null,
    runner text not null,
    leased_until bigint not null,
    attempts integer not null,
    created_at bigint not null,
    result text,
    unique (user_id, number)
  )`.execute(db);
  await sql`create unique index running_plans on plans (user_id)
    where status = 'running'`.execute(db);
}
