import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table positions add months integer`.execute(db);
  await sql`alter table positions add account text`.execute(db);
}
