import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { DAY_MS } from '@/common/dates';
import { CACHE_VERSION, readCache } from './cache-migrations';
import { queryKeys } from './query-keys';

const KEY_PREFIX = 'cache.';
const MAX_AGE_MS = 30 * DAY_MS;
/** Android cannot read back a row of over 2 MB. */
const MAX_BYTES = 1_500_000;

type StoredQuery = DehydratedState['queries'][number];

const isEssential = ({ queryKey: [root] }: StoredQuery): boolean =>
  root === queryKeys.positions[0] || root === queryKeys.entitlements[0];

const mostNeededFirst = (a: StoredQuery, b: StoredQuery): number =>
  Number(isEssential(b)) - Number(isEssential(a)) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** Data outlives a refresh that failed; the failure is not worth keeping. */
const withoutFailure = (query: StoredQuery): StoredQuery => ({
  ...query,
  state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
});

function serializeWithinLimit(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const queries: StoredQuery[] = [];
  let bytesLeft = MAX_BYTES;
  for (const query of client.clientState.queries.map(withoutFailure).sort(mostNeededFirst)) {
    const bytes = encoder.encode(JSON.stringify(query)).length;
    if (bytes > bytesLeft) continue;
    bytesLeft -= bytes;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** How one user's queries are kept on the device, for as long as `isSignedIn` holds. */
export const offlineCacheOptions = (
  userId: string,
  isSignedIn: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> => ({
  buster: CACHE_VERSION,
  maxAge: MAX_AGE_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, gcTime }) => state.data !== undefined && gcTime === Infinity,
  },
  persister: createAsyncStoragePersister({
    key: KEY_PREFIX + userId,
    serialize: serializeWithinLimit,
    deserialize: readCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // Writes are throttled, so one can fall due after sign-out has wiped the cache.
      setItem: (key, value) => (isSignedIn() ? AsyncStorage.setItem(key, value) : undefined),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  }),
});

export async function wipeOfflineCaches(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
