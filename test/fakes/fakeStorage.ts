const MEGABYTE = 1024 * 1024;

/** Fails like Android's AsyncStorage: above 2 MB a key or 6 MB in all. */
export function createMemoryStorage() {
  const entries = new Map<string, string>();
  const limits = { maxEntryBytes: 2 * MEGABYTE, maxTotalBytes: 6 * MEGABYTE };

  // Measuring every value at every write would dominate the tests that fill the storage.
  const byteCountsByKey = new Map<string, number>();

  function getTotalBytes() {
    return [...entries.keys()].reduce((total, key) => total + (byteCountsByKey.get(key) ?? 0), 0);
  }

  return {
    entries,
    limits,
    getTotalBytes,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key: string) => entries.get(key) ?? null,
    async setItem(key: string, value: string) {
      const entryBytes = Buffer.byteLength(value);
      const totalBytes = getTotalBytes() - (byteCountsByKey.get(key) ?? 0) + entryBytes;
      if (entryBytes > limits.maxEntryBytes || totalBytes > limits.maxTotalBytes) {
        throw new Error(`Storage limit exceeded by key ${key}`);
      }
      entries.set(key, value);
      byteCountsByKey.set(key, entryBytes);
    },
    removeItem: async (key: string) => void entries.delete(key),
  };
}
