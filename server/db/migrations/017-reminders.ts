import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table users add wants_reminders integer not null default 1`.execute(db);
  await sql`alter table users add stop_token text`.execute(db);
  await sql`alter table users add site_url text`.execute(db);
  await sql`create unique index users_by_stop_token on users (stop_token)`.execute(db);

  await sql`create table sent_reminders (
    user_id text not null references users (id) on delete cascade,
    position_id text not null references positions (id) on delete cascade,
    ends_on text not null,
    stage text not null,
    primary key (position_id, ends_on, stage)
  )`.execute(db);
  await sql`create index sent_reminders_of_user on sent_reminders (user_id)`.execute(db);
}
