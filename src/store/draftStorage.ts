import type { KeyValueStorage } from '../services/keyValueStorage';
import { createOperationQueue } from '../utils/operationQueue';
import {
  buildKeyPrefix,
  deleteEntries,
  readEntries,
  readJson,
  type StorageOwner,
} from './accountStorage';
import type { Draft, DraftsState } from './draftsSlice';

const ROOT_PREFIX = 'drafts:';
/** Only this version is loaded, so a new version needs a migration of the stored drafts. */
const DRAFT_VERSION = '1';

/**
 * Stores each draft under its own key, so that a keystroke rewrites only that draft and one
 * browser tab does not overwrite the drafts of another.
 */
export interface DraftStorage {
  readDrafts(owner: StorageOwner): Promise<DraftsState>;
  readDraftsOfAllOwners(): Promise<Draft[]>;
  readDraft(owner: StorageOwner, draftKey: string): Promise<Draft | null>;
  writeDraft(owner: StorageOwner, draftKey: string, draft: Draft): Promise<void>;
  deleteDraft(owner: StorageOwner, draftKey: string): Promise<void>;
  deleteDrafts(owner: StorageOwner): Promise<void>;
}

function getKeyPrefix(owner: StorageOwner): string {
  return buildKeyPrefix(ROOT_PREFIX, DRAFT_VERSION, owner);
}

/** Returns null unless `storageKey` holds a draft of `owner`. */
export function parseDraftKey(owner: StorageOwner, storageKey: string): string | null {
  const prefix = getKeyPrefix(owner);
  return storageKey.startsWith(prefix) ? storageKey.slice(prefix.length) : null;
}

/** A write that fails is retried once, after `releaseSpace`. */
export function createDraftStorage(
  storage: KeyValueStorage,
  releaseSpace: () => Promise<void>,
): DraftStorage {
  // An earlier write must not complete after a later deletion.
  const enqueueOperation = createOperationQueue();

  return {
    readDrafts: (owner) => enqueueOperation(() => readEntries(storage, getKeyPrefix(owner))),

    readDraftsOfAllOwners: () =>
      enqueueOperation(async () => Object.values(await readEntries<Draft>(storage, ROOT_PREFIX))),

    readDraft: (owner, draftKey) =>
      enqueueOperation(() => readJson(storage, getKeyPrefix(owner) + draftKey)),

    writeDraft: (owner, draftKey, draft) =>
      enqueueOperation(async () => {
        const storageKey = getKeyPrefix(owner) + draftKey;
        const json = JSON.stringify(draft);
        try {
          await storage.setItem(storageKey, json);
        } catch {
          await releaseSpace();
          await storage.setItem(storageKey, json);
        }
      }),

    deleteDraft: (owner, draftKey) =>
      enqueueOperation(() => storage.removeItem(getKeyPrefix(owner) + draftKey)),

    deleteDrafts: (owner) => enqueueOperation(() => deleteEntries(storage, getKeyPrefix(owner))),
  };
}
