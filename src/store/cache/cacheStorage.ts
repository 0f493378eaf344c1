import type { KeyValueStorage } from '../../services/keyValueStorage';
import { createOperationQueue } from '../../utils/operationQueue';
import { buildKeyPrefix, deleteEntries, readEntries, type StorageOwner } from '../accountStorage';
import { storedEndpoints } from './storedEndpoints';

const ROOT_PREFIX = 'cache:';
const WRITE_DELAY_MS = 500;
const MAX_ENTRIES_PER_ENDPOINT = 100;

export interface CachedQuery {
  endpointName: string;
  arg: unknown;
  value: unknown;
}

interface CacheEntry {
  query: CachedQuery;
  updatedAtMs: number;
  /** Zero until the entry is written. */
  sizeBytes: number;
}

/** The bounded, persistent copy of one account's API responses, with one storage key for each. */
export interface CacheStorage {
  /** Returns the queries of `owner`, and deletes those of other owners and app versions. */
  openCache(owner: StorageOwner): Promise<CachedQuery[]>;
  getQuery(cacheKey: string): CachedQuery | undefined;
  listQueries(): [cacheKey: string, query: CachedQuery][];
  /** Null deletes the entry. Does nothing unless the cache is open. */
  setQuery(cacheKey: string, query: CachedQuery | null): void;
  /** Deletes every entry. */
  clearCache(): Promise<void>;
  /** Deletes every entry, and ignores writes until the cache is opened again. */
  closeCache(): Promise<void>;
}

/** `entries` is ordered from the least to the most recently updated. */
function findKeysOverBudget(entries: Map<string, CacheEntry>): string[] {
  const usageByEndpoint = new Map<string, { entryCount: number; totalBytes: number }>();
  const keysOverBudget: string[] = [];
  for (const [cacheKey, { query, sizeBytes }] of [...entries].reverse()) {
    const { entryCount = 0, totalBytes = 0 } = usageByEndpoint.get(query.endpointName) ?? {};
    const usage = { entryCount: entryCount + 1, totalBytes: totalBytes + sizeBytes };
    const maxBytes = (storedEndpoints[query.endpointName]?.maxKilobytes ?? 0) * 1024;
    if (usage.entryCount > MAX_ENTRIES_PER_ENDPOINT || usage.totalBytes > maxBytes) {
      keysOverBudget.push(cacheKey);
    } else {
      usageByEndpoint.set(query.endpointName, usage);
    }
  }
  return keysOverBudget;
}

/** Entries are keyed by `appVersion`, because any release may change the shape of cached data. */
export function createCacheStorage(storage: KeyValueStorage, appVersion: string): CacheStorage {
  // An earlier write must not complete after a later deletion.
  const enqueueOperation = createOperationQueue();
  const changedKeys = new Set<string>();
  let entries = new Map<string, CacheEntry>();
  let keyPrefix: string | null = null;

  async function writeEntry(storageKey: string, entry: CacheEntry): Promise<void> {
    try {
      await storage.setItem(storageKey, JSON.stringify(entry));
    } catch {
      // The outdated copy may hold text that has since been deleted.
      await storage.removeItem(storageKey);
    }
  }

  async function writeChanges(): Promise<void> {
    for (const cacheKey of changedKeys) {
      const entry = entries.get(cacheKey);
      if (entry) entry.sizeBytes = new TextEncoder().encode(JSON.stringify(entry.query)).length;
    }
    for (const cacheKey of findKeysOverBudget(entries)) {
      entries.delete(cacheKey);
      changedKeys.add(cacheKey);
    }
    const writes = [...changedKeys].map((cacheKey) => {
      const entry = entries.get(cacheKey);
      const storageKey = `${keyPrefix}${cacheKey}`;
      return entry ? writeEntry(storageKey, entry) : storage.removeItem(storageKey);
    });
    changedKeys.clear();
    // A failed write is not reported, because the server still has the data.
    await Promise.allSettled(writes);
  }

  function clearCache(): Promise<void> {
    entries.clear();
    changedKeys.clear();
    return enqueueOperation(() => deleteEntries(storage, ROOT_PREFIX));
  }

  return {
    openCache: (owner) =>
      enqueueOperation(async () => {
        const prefix = buildKeyPrefix(ROOT_PREFIX, appVersion, owner);
        await deleteEntries(storage, ROOT_PREFIX, prefix);
        const storedEntries = Object.entries(await readEntries<CacheEntry>(storage, prefix));
        storedEntries.sort(([, first], [, second]) => first.updatedAtMs - second.updatedAtMs);
        entries = new Map(storedEntries);
        keyPrefix = prefix;
        return storedEntries.map(([, { query }]) => query);
      }),

    getQuery: (cacheKey) => entries.get(cacheKey)?.query,

    listQueries: () => [...entries].map(([cacheKey, { query }]) => [cacheKey, query]),

    setQuery(cacheKey, query) {
      if (keyPrefix === null) return;
      // Deleting first moves the entry to the end of the map's order.
      entries.delete(cacheKey);
      if (query) entries.set(cacheKey, { query, updatedAtMs: Date.now(), sizeBytes: 0 });
      if (changedKeys.size === 0) setTimeout(() => enqueueOperation(writeChanges), WRITE_DELAY_MS);
      changedKeys.add(cacheKey);
    },

    clearCache,

    closeCache() {
      keyPrefix = null;
      return clearCache();
    },
  };
}
