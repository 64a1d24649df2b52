import { expect, test } from 'vitest';
import { entitlementsSchema } from '@/common/api/entitlements';
import { positionSchema } from '@/common/api/positions';
import { scanSchema } from '@/common/api/scans';
import { topNamesListSchema } from '@/common/api/top-names';
import { CACHE_VERSION, readCache } from '@/src/utils/cache-migrations';
import { storage } from '../fixtures/app-cache-1.0.0.json';

test("release 1.0.0's app cache loses nothing, and fits today's schemas exactly", () => {
  const [stored] = Object.values(storage);
  const cache = readCache(stored);
  expect(cache).toMatchObject({ ...JSON.parse(stored), buster: CACHE_VERSION });
  expect(readCache(JSON.stringify(cache))).toEqual(cache);

  const under = (root: string): any[] =>
    cache.clientState.queries
      .filter(({ queryKey }) => queryKey[0] === root)
      .map(({ state }) => state.data);
  const scans = under('scans').flatMap(({ pages }) => pages.flatMap((page: any) => page.scans));
  for (const [schema, records] of [
    [entitlementsSchema, under('entitlements')],
    [positionSchema, under('positions').flat()],
    [topNamesListSchema, under('top-names').flat()],
    [scanSchema, scans],
  ] as const) {
    expect(records.length).toBeGreaterThan(0);
    for (const record of records) expect(schema.parse(record)).toEqual(record);
  }
});
