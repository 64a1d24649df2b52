import { expect, onTestFinished, test, vi } from 'vitest';
import { serverDatabase } from '@/server/db/location';
import { openDatabase } from '@/server/db/open-database';
import { SharedStore } from '@/server/market/vendor/shared-store';
import { readSettings } from '@/server/settings';
import { databaseForTest } from '../support/test-database';

test('values written at once, some under one key, are each read whole by another process', async () => {
  const db = await openDatabase(serverDatabase(readSettings(await databaseForTest()), 'demo'));
  onTestFinished(() => db.destroy());
  const advise = vi.fn();
  const [writer, reader] = [1, 2].map(() => new SharedStore(db, 'vendor', () => 0, advise));
  const keptAs = (key: string) => ({ value: Array(5_000).fill(`${key} é`), expiresAtMs: 1 });

  await Promise.all(
    ['a', 'b', 'a', 'a', 'c'].map(async (key) => {
      await writer.write(key, keptAs(key));
      expect(await reader.read(key)).toEqual(keptAs(key));
    }),
  );
  expect(advise).not.toHaveBeenCalled();
  const rows = await db.selectFrom('fetched_prices').select('value').execute();
  expect(rows.map(({ value }) => value.length < 5_000)).toEqual([true, true, true]);
});
