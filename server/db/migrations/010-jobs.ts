import { type Kysely, sql } from 'kysely';

/** A position without a user is deleted, and waits for its scans to be erased. */
async function letPositionsOutliveUsers(db: Kysely<unknown>, isSqlite: boolean): Promise<void> {
  if (!isSqlite) {
    await sql`alter table positions
      alter column user_id drop not null,
      drop constraint positions_user_id_fkey,
      add foreign key (user_id) references users (id) on delete set null`.execute(db);
    return;
  }
  await sql`create table positions_rebuilt (
    id text primary key,
    user_id text references users (id) on delete set null,
    symbol text not null,
    shares integer not null,
    cost_basis bigint,
    threshold_bp integer not null,
    created_at bigint not null,
    updated_at bigint not null
  )`.execute(db);
  await sql`insert into positions_rebuilt select * from positions`.execute(db);
  await sql`drop table positions`.execute(db);
  await sql`alter table positions_rebuilt rename to positions`.execute(db);
  await sql`create index positions_of_user on positions (user_id, created_at)`.execute(db);
}

export async function up(db: Kysely<unknown>, { isSqlite }: { isSqlite: boolean }): Promise<void> {
  await sql`create table jobs (
    name text primary key,
    last_run_at bigint not null,
    runner text not null,
    leased_until bigint not null
  )`.execute(db);
  await sql`alter table database_mode add column price_source text`.execute(db);
  await letPositionsOutliveUsers(db, isSqlite);
}
