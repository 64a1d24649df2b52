import { ExpiringCache } from './expiring-cache';
import { endOfDay } from './freshness';
import type { SharedStore } from './shared-store';

/** Lists and tables that change only overnight: from memory, else the database, else fetched. */
export class DailyValues {
  readonly inMemory: ExpiringCache<object>;

  constructor(
    private readonly store: SharedStore,
    private readonly now: () => number,
  ) {
    this.inMemory = new ExpiringCache(
      now,
      (value) => (Array.isArray(value) ? value : Object.keys(value)).length,
    );
  }

  /** Null is not kept. */
  async get<Value extends object>(
    name: string,
    fetch: () => Promise<Value | null>,
  ): Promise<Value | null> {
    const known = this.inMemory.get(name);
    if (known) return known as Value;
    const key = `daily ${name}`;
    const shared = await this.store.read<Value>(key);
    const value = shared?.value ?? (await fetch());
    if (value === null) return null;
    const expiresAtMs = shared?.expiresAtMs ?? endOfDay(this.now());
    this.inMemory.set(name, value, expiresAtMs);
    if (!shared) await this.store.write(key, { value, expiresAtMs });
    return value;
  }
}
