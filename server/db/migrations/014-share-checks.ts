import { type Kysely, sql } from 'kysely';

const POSITIONS_PER_BATCH = 1_000;
/** In release 1.0.0. */
const ONLY_VENDOR = 'Tradier';

interface StoredPrice {
  id: string;
  source: string;
  name: string | null;
  price: number;
  prev_close: number | null;
  as_of: number;
}

/** Each position starts from its latest stored price: its symbol's quote, or a later scan's. */
async function watchFromStoredPrices(db: Kysely<unknown>, afterId: string): Promise<void> {
  const { rows } = await sql<StoredPrice>`
    select p.id, coalesce(s.source, q.source) as source, coalesce(s.spot, q.price) as price,
      coalesce(s.as_of, q.as_of) as as_of,
      case when s.id is null or s.source = q.source then q.name end as name,
      case when s.id is null then q.prev_close end as prev_close
    from positions p
    left join quotes q on q.symbol = p.symbol
    left join scans s on s.as_of > coalesce(q.as_of, 0) and s.id = (
      select id from scans where position_id = p.id and symbol = p.symbol and spot is not null
      order by created_at_us desc limit 1)
    where p.id > ${afterId} and coalesce(s.spot, q.price) is not null
    order by p.id limit ${POSITIONS_PER_BATCH}`.execute(db);
  for (const { id, source, name, price, prev_close, as_of } of rows) {
    const vendor = source === 'market' ? ONLY_VENDOR : undefined;
    const seen = { source, name, vendor, price, prevClose: prev_close, asOfMs: as_of };
    const watch = JSON.stringify(seen);
    await sql`update positions set price_watch = ${watch} where id = ${id}`.execute(db);
  }
  if (rows.length > 0) await watchFromStoredPrices(db, rows.at(-1)!.id);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table positions add price_watch text`.execute(db);
  await sql`alter table positions add share_check text`.execute(db);
  await sql`alter table positions add split_count integer not null default 0`.execute(db);
  await sql`alter table scans add split_count integer not null default 0`.execute(db);
  await sql`alter table quotes add vendor text`.execute(db);
  await sql`update quotes set vendor = ${ONLY_VENDOR} where source = 'market'`.execute(db);
  await watchFromStoredPrices(db, '');
}
