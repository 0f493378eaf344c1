import type { KeyValueStorage } from '../services/keyValueStorage';
import type { Draft, DraftsState } from './draftsSlice';

/** Increment when the shape of a stored draft changes. Drafts of other versions are not loaded. */
const DRAFT_VERSION = 1;
/** Lists the storage key of every draft, because KeyValueStorage cannot enumerate its keys. */
const INDEX_KEY = 'drafts:index';

export interface DraftOwner {
  serverUrl: string;
  userId: string;
}

/**
 * Stores each draft under its own key, so that a keystroke rewrites only that draft and one
 * browser tab does not overwrite the drafts of another.
 */
export interface DraftStorage {
  readDrafts(owner: DraftOwner): Promise<DraftsState>;
  writeDraft(owner: DraftOwner, draftKey: string, draft: Draft): Promise<void>;
  deleteDraft(owner: DraftOwner, draftKey: string): Promise<void>;
  deleteAllDrafts(): Promise<void>;
}

function getKeyPrefix({ serverUrl, userId }: DraftOwner): string {
  return `drafts:v${DRAFT_VERSION}:${encodeURIComponent(serverUrl)}:${userId}:`;
}

export function createDraftStorage(storage: KeyValueStorage): DraftStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Serialises operations, because each one reads and then rewrites the index. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  /** Resolves to null if the entry is missing or corrupt. */
  async function readJson<Value>(storageKey: string): Promise<Value | null> {
    const json = await storage.getItem(storageKey);
    try {
      return json === null ? null : (JSON.parse(json) as Value);
    } catch {
      return null;
    }
  }

  async function readIndex(): Promise<string[]> {
    return (await readJson<string[]>(INDEX_KEY)) ?? [];
  }

  function writeIndex(storageKeys: string[]): Promise<void> {
    return storage.setItem(INDEX_KEY, JSON.stringify(storageKeys));
  }

  return {
    readDrafts: (owner) =>
      enqueueOperation(async () => {
        const prefix = getKeyPrefix(owner);
        const drafts: DraftsState = {};
        for (const storageKey of await readIndex()) {
          const draft = storageKey.startsWith(prefix) ? await readJson<Draft>(storageKey) : null;
          if (draft !== null) drafts[storageKey.slice(prefix.length)] = draft;
        }
        return drafts;
      }),

    writeDraft: (owner, draftKey, draft) =>
      enqueueOperation(async () => {
        const storageKey = getKeyPrefix(owner) + draftKey;
        const index = await readIndex();
        if (!index.includes(storageKey)) await writeIndex([...index, storageKey]);
        await storage.setItem(storageKey, JSON.stringify(draft));
      }),

    deleteDraft: (owner, draftKey) =>
      enqueueOperation(async () => {
        const storageKey = getKeyPrefix(owner) + draftKey;
        await storage.removeItem(storageKey);
        await writeIndex((await readIndex()).filter((key) => key !== storageKey));
      }),

    deleteAllDrafts: () =>
      enqueueOperation(async () => {
        for (const storageKey of await readIndex()) await storage.removeItem(storageKey);
        await storage.removeItem(INDEX_KEY);
      }),
  };
}
