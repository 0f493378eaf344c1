import { clear, createStore, delMany, entries, get, set } from 'idb-keyval';
import type { CachedImageProps } from '../../src/services/images';

type ImageSource = Pick<CachedImageProps, 'uri' | 'headers' | 'cacheKey'>;

interface CacheEntry {
  blob: Blob;
  savedAt: number;
}

const MAX_CACHE_BYTES = 100 * 1024 * 1024;
const MAX_ENTRY_COUNT = 500;

const imageStore = createStore('quadside-images', 'images');
const pendingLoadsByKey = new Map<string, Promise<Blob>>();
// Aborted by clearImageCache, so that a slow response cannot refill the cache after sign-out.
let sessionController = new AbortController();

export function loadImage(source: ImageSource): Promise<Blob> {
  const { cacheKey } = source;
  const { signal } = sessionController;
  if (!cacheKey) return fetchImage(source, signal);

  const pendingLoad =
    pendingLoadsByKey.get(cacheKey) ??
    loadThroughCache(source, cacheKey, signal).finally(() => pendingLoadsByKey.delete(cacheKey));
  pendingLoadsByKey.set(cacheKey, pendingLoad);
  return pendingLoad;
}

export function clearImageCache(): Promise<void> {
  sessionController.abort();
  sessionController = new AbortController();
  return clear(imageStore);
}

async function fetchImage({ uri, headers }: ImageSource, signal: AbortSignal): Promise<Blob> {
  // The HTTP cache is bypassed because a page cannot clear it.
  const response = await fetch(uri, { headers, signal, cache: 'no-store' });
  if (!response.ok) throw new Error(`Image request failed with status ${response.status}`);
  return response.blob();
}

async function loadThroughCache(
  source: ImageSource,
  cacheKey: string,
  signal: AbortSignal,
): Promise<Blob> {
  const entry = await get<CacheEntry>(cacheKey, imageStore);
  if (entry) return entry.blob;

  const blob = await fetchImage(source, signal);
  signal.throwIfAborted();
  // An exceeded storage quota must not hide an image that has loaded.
  await saveEntry(cacheKey, blob).catch(() => undefined);
  return blob;
}

/** Stores `blob` and evicts the oldest entries that exceed the limits. */
async function saveEntry(cacheKey: string, blob: Blob): Promise<void> {
  await set(cacheKey, { blob, savedAt: Date.now() } satisfies CacheEntry, imageStore);

  const storedEntries = await entries<string, CacheEntry>(imageStore);
  storedEntries.sort(([, first], [, second]) => second.savedAt - first.savedAt);
  const evictedKeys: string[] = [];
  let totalBytes = 0;
  storedEntries.forEach(([key, entry], index) => {
    totalBytes += entry.blob.size;
    if (totalBytes > MAX_CACHE_BYTES || index >= MAX_ENTRY_COUNT) evictedKeys.push(key);
  });
  await delMany(evictedKeys, imageStore);
}
