import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create table hedges (
    id text primary key,
    position_id text not null references positions (id) on delete cascade,
    symbol text not null,
    legs text not null,
    entered_version integer not null,
    opened_on text not null,
    closed_on text,
    closing_amount_cents bigint,
    recorded_loss_bp bigint,
    settled_through text,
    request_hash text,
    created_at bigint not null
  )`.execute(db);
  await sql`create index hedges_of_position on hedges (position_id, closed_on)`.execute(db);
  await sql`alter table positions add hedge_version integer not null default 0`.execute(db);
  await sql`alter table positions add open_hedges text`.execute(db);
  await sql`alter table scans add hedge_version integer not null default 0`.execute(db);
  await sql`alter table scans add replacement text`.execute(db);
}
