import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create table users (
    id text primary key,
    email text not null unique,
    password_hash text,
    created_at bigint not null
  )`.execute(db);

  await sql`create table sessions (
    token_hash text primary key,
    user_id text not null references users (id) on delete cascade,
    expires_at bigint not null
  )`.execute(db);
  await sql`create index sessions_of_user on sessions (user_id)`.execute(db);

  await sql`create table sign_in_codes (
    email text primary key,
    code_hash text not null,
    tries integer not null,
    expires_at bigint not null
  )`.execute(db);

  await sql`create table sign_in_counts (
    email text not null,
    client text not null,
    rule text not null,
    count integer not null,
    resets_at bigint not null,
    primary key (email, client, rule)
  )`.execute(db);
}
