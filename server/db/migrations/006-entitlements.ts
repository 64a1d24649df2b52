import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('entitlements')
    .addColumn('source', 'text', (column) => column.notNull())
    .addColumn('is_test', 'integer', (column) => column.notNull())
    .addColumn('transaction_id', 'text', (column) => column.notNull())
    .addColumn('user_id', 'text', (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('product', 'text', (column) => column.notNull())
    .addColumn('status', 'text', (column) => column.notNull())
    .addColumn('expires_at', 'bigint', (column) => column.notNull())
    .addColumn('will_renew', 'integer', (column) => column.notNull())
    .addColumn('next_check_at', 'bigint')
    .addColumn('trusted_until', 'bigint')
    .addPrimaryKeyConstraint('entitlements_transaction', ['source', 'transaction_id', 'is_test'])
    .execute();
  await db.schema
    .createIndex('entitlements_by_user')
    .on('entitlements')
    .columns(['user_id', 'product'])
    .execute();
}
