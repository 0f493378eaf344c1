import type { KeyValueStorage } from '../services/keyValueStorage';

/** Stored drafts and cached responses belong to one account on one server. */
export interface StorageOwner {
  serverUrl: string;
  userId: string;
}

export function buildKeyPrefix(rootPrefix: string, version: string, owner: StorageOwner): string {
  return `${rootPrefix}v${version}:${encodeURIComponent(owner.serverUrl)}:${owner.userId}:`;
}

/** Resolves to null if the entry is missing or corrupt. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  storageKey: string,
): Promise<Value | null> {
  const json = await storage.getItem(storageKey);
  try {
    return json === null ? null : (JSON.parse(json) as Value);
  } catch {
    return null;
  }
}

/** Returns the readable entries under `prefix`, by the rest of their storage key. */
export async function readEntries<Value>(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Record<string, Value>> {
  const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = await Promise.all(
    storageKeys.map(async (key) => [
      key.slice(prefix.length),
      await readJson(storage, key).catch(() => null),
    ]),
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

/** Deletes the entries under `prefix`, except those under `retainedPrefix`. */
export async function deleteEntries(
  storage: KeyValueStorage,
  prefix: string,
  retainedPrefix?: string,
): Promise<void> {
  const storageKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(prefix) && !(retainedPrefix && key.startsWith(retainedPrefix)),
  );
  await Promise.all(storageKeys.map((key) => storage.removeItem(key)));
}
