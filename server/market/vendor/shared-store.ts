import type { Db } from '@/server/db/tables';
import { messageOf } from '@/server/log';
import type { Line } from '../quota/line';

export interface Kept<Value> {
  value: Value;
  expiresAtMs: number;
}

type LineUpdate<Result> = (stored: Line | undefined) => { line: Line; result: Result };

/** A database that has failed is left alone for this long, as each try may take seconds. */
const REST_AFTER_FAILURE_MS = 10_000;

/**
 * What the processes on one database share of one vendor: the line for its quota, and what they
 * have fetched. Without a database, or while it fails, prices flow on with this process's own line.
 */
export class SharedStore {
  private lastLine: string | undefined;
  private restsUntilMs = 0;

  constructor(
    private readonly db: Db | undefined,
    private readonly vendor: string,
    private readonly now: () => number,
    private readonly advise: (advice: string) => void,
  ) {}

  /** `update` is called again whenever another process has changed the line meanwhile. */
  async updateLine<Result>(update: LineUpdate<Result>): Promise<Result> {
    const apply = (text: string | undefined): { text: string; result: Result } => {
      const { line, result } = update(text ? JSON.parse(text) : undefined);
      return { text: JSON.stringify(line), result };
    };
    const shared = await this.using(async (db) => {
      for (;;) {
        const row = await db
          .selectFrom('price_lines')
          .select(['version', 'line'])
          .where('vendor', '=', this.vendor)
          .executeTakeFirst();
        const updated = apply(row?.line);
        if (updated.text === row?.line) return updated;
        if (await this.replaceLine(db, row?.version ?? 0, updated.text)) return updated;
      }
    });
    const { text, result } = shared ?? apply(this.lastLine);
    this.lastLine = text;
    return result;
  }

  async read<Value>(key: string): Promise<Kept<Value> | undefined> {
    const row = await this.using((db) =>
      db
        .selectFrom('fetched_prices')
        .select(['value', 'expires_at'])
        .where('key', '=', `${this.vendor} ${key}`)
        .where('expires_at', '>', this.now())
        .executeTakeFirst(),
    );
    return row && { value: JSON.parse(row.value), expiresAtMs: row.expires_at };
  }

  async write(key: string, { value, expiresAtMs }: Kept<unknown>): Promise<void> {
    await this.using(async (db) => {
      await db.deleteFrom('fetched_prices').where('expires_at', '<=', this.now()).execute();
      const fields = { value: JSON.stringify(value), expires_at: expiresAtMs };
      await db
        .insertInto('fetched_prices')
        .values({ key: `${this.vendor} ${key}`, ...fields })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet(({ ref }) => ({
            value: ref('excluded.value'),
            expires_at: ref('excluded.expires_at'),
          })),
        )
        .execute();
    });
  }

  /** False if the stored line is no longer of this version. */
  private async replaceLine(db: Db, version: number, line: string): Promise<boolean> {
    const fields = { version: version + 1, line };
    const written = await db
      .insertInto('price_lines')
      .values({ vendor: this.vendor, ...fields })
      .onConflict((conflict) =>
        conflict.column('vendor').doUpdateSet(fields).where('price_lines.version', '=', version),
      )
      .returning('version')
      .executeTakeFirst();
    return written !== undefined;
  }

  private async using<Result>(work: (db: Db) => Promise<Result>): Promise<Result | undefined> {
    if (!this.db || Date.now() < this.restsUntilMs) return undefined;
    try {
      return await work(this.db);
    } catch (error) {
      this.restsUntilMs = Date.now() + REST_AFTER_FAILURE_MS;
      this.advise(
        `The quota and prices cannot be shared through the database: ${messageOf(error)}`,
      );
      return undefined;
    }
  }
}
