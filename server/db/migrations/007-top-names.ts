import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('top_name_lists')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('list_date', 'text', (column) => column.notNull())
    .addColumn('status', 'text', (column) => column.notNull())
    .addColumn('posted_at', 'bigint', (column) => column.notNull())
    .addColumn('ended_at', 'bigint')
    .execute();

  // Holds two publishers at once to one live list per date.
  await db.schema
    .createIndex('top_name_lists_live_date')
    .on('top_name_lists')
    .column('list_date')
    .unique()
    .where(sql.ref('status'), '=', 'live')
    .execute();

  await db.schema
    .createTable('top_name_items')
    .addColumn('list_id', 'text', (column) => column.notNull().references('top_name_lists.id'))
    .addColumn('rank', 'integer', (column) => column.notNull())
    .addColumn('symbol', 'text', (column) => column.notNull())
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('price', 'bigint', (column) => column.notNull())
    .addColumn('prev_close', 'bigint')
    .addColumn('price_source', 'text', (column) => column.notNull())
    .addColumn('price_as_of', 'bigint', (column) => column.notNull())
    .addColumn('protection_status', 'text', (column) => column.notNull())
    .addColumn('protection_expiry', 'text')
    .addColumn('protection_cost', 'bigint')
    .addColumn('protection_cost_bp', 'integer')
    .addPrimaryKeyConstraint('top_name_items_key', ['list_id', 'rank'])
    .execute();
}
