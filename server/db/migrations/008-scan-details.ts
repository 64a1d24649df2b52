import { type Kysely, sql } from 'kysely';

const NEW_COLUMNS = {
  scans: [
    'months integer',
    'until_date text',
    'is_replay integer not null default 0',
    'no_longer_quoted integer',
    'price_problem text',
    'collar_would_work integer',
    'highest_cost_cents bigint',
    'cover_all_cost_cents bigint',
    "by_period text not null default '[]'",
    "expiries_without_prices text not null default '[]'",
  ],
  hedge_legs: ['bid bigint', 'ask bigint', 'open_interest integer'],
};

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
    for (const column of columns) await sql.raw(`alter table ${table} add ${column}`).execute(db);
  }
  await sql`update scans set price_problem = 'unquoted' where none_reason = 'no_prices'`.execute(
    db,
  );
  await sql`update scans set is_replay = 1
    where source = 'saved' and status <> 'error'
      and exists (select 1 from database_mode where mode = 'demo')`.execute(db);

  await sql`create table daily_scan_counts (
    user_id text primary key references users (id) on delete cascade,
    day text not null,
    count integer not null
  )`.execute(db);
}
