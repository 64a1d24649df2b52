import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import { deflate, inflate } from 'node:zlib';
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

/** Compressed off the main thread, which SQLite holds up for as long as it writes. */
const pack = async (value: unknown): Promise<string> =>
  (await promisify(deflate)(JSON.stringify(value), { level: 1, chunkSize: 2 ** 18 })).toString(
    'base64',
  );

const unpack = async <Value>(packed: string): Promise<Value> =>
  JSON.parse((await promisify(inflate)(Buffer.from(packed, 'base64'))).toString());

/**
 * What the processes on one database share of one vendor: the line for its quota, and what they
 * have fetched. Without a database, or while it fails, prices flow on with this process's own line.
 */
export class SharedStore {
  private lastLine: string | undefined;
  private restsUntilMs = 0;
  private readonly unwritten = new Map<
    string,
    { key: string; value: string; expires_at: number }
  >();
  private nextWrite: Promise<void> | undefined;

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
    return row && { value: await unpack<Value>(row.value), expiresAtMs: row.expires_at };
  }

  /** Values that arrive together share one commit, as each waits for the disk. */
  async write(key: string, { value, expiresAtMs }: Kept<unknown>): Promise<void> {
    if (!this.db) return;
    const row = { key: `${this.vendor} ${key}`, value: await pack(value), expires_at: expiresAtMs };
    this.unwritten.set(key, row);
    await (this.nextWrite ??= nextTurn().then(() => this.writeAll()));
  }

  private async writeAll(): Promise<void> {
    const rows = [...this.unwritten.values()];
    this.unwritten.clear();
    this.nextWrite = undefined;
    await this.using(async (db) => {
      await db.deleteFrom('fetched_prices').where('expires_at', '<=', this.now()).execute();
      await db
        .insertInto('fetched_prices')
        // In one order, or two processes could each wait for a row that the other has locked.
        .values(rows.sort((a, b) => a.key.localeCompare(b.key)))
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
    // SQLite answers at once, so without a pause no changes would gather for the next write.
    await nextTurn();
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
