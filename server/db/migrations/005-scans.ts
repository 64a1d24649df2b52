import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('scans')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('position_id', 'text', (column) =>
      column.notNull().references('positions.id').onDelete('cascade'),
    )
    .addColumn('created_at_us', 'bigint', required)
    .addColumn('saved', 'integer', required)
    .addColumn('symbol', 'text', required)
    .addColumn('shares', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('threshold_bp', 'integer', required)
    .addColumn('cap_bp', 'integer')
    .addColumn('expiry', 'text')
    .addColumn('cover_all', 'integer', required)
    .addColumn('split', 'integer', required)
    .addColumn('source', 'text', required)
    .addColumn('spot', 'bigint')
    .addColumn('as_of', 'bigint')
    .addColumn('delayed', 'integer', required)
    .addColumn('market_opens_at', 'bigint')
    .addColumn('status', 'text', required)
    .addColumn('error_code', 'text')
    .addColumn('none_reason', 'text')
    .addColumn('suggested_threshold_bp', 'integer')
    .addColumn('total_cost_cents', 'bigint')
    .addColumn('cost_bp', 'integer')
    .addColumn('worst_loss_cents', 'bigint')
    .addColumn('worst_loss_bp', 'integer')
    .addColumn('whole_position_loss_bp', 'integer')
    .addColumn('unhedged_shares', 'integer')
    .addColumn('best_gain_cents', 'bigint')
    .addColumn('put_alone_cost_cents', 'bigint')
    .addColumn('split_cost_cents', 'bigint')
    .addColumn('split_worst_loss_cents', 'bigint')
    .addColumn('by_expiry', 'text', required)
    .addColumn('expiries_without_hedge', 'text', required)
    .execute();

  const history = ['position_id', 'created_at_us', 'id'];
  await db.schema.createIndex('scans_by_position').on('scans').columns(history).execute();
  await db.schema
    .createIndex('saved_scans_by_position')
    .on('scans')
    .columns(history)
    .where(sql.ref('saved'), '=', 1)
    .execute();

  await db.schema
    .createTable('hedge_legs')
    .addColumn('scan_id', 'text', (column) =>
      column.notNull().references('scans.id').onDelete('cascade'),
    )
    .addColumn('leg_number', 'integer', required)
    .addColumn('side', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('strike', 'bigint', required)
    .addColumn('expiry', 'text', required)
    .addColumn('price', 'bigint', required)
    .addColumn('contracts', 'integer', required)
    .addColumn('option_symbol', 'text', required)
    .addColumn('thin_market', 'integer', required)
    .addPrimaryKeyConstraint('hedge_legs_key', ['scan_id', 'leg_number'])
    .execute();
}
