import type { DraftAttachment } from '../utils/draftAttachments';
import type { StorageOwner } from './accountStorage';
import type { AppThunk } from './appThunk';
import {
  draftChanged,
  draftDiscarded,
  draftsLoaded,
  selectDraft,
  selectHasDraft,
  type Draft,
} from './draftsSlice';
import { parseDraftKey } from './draftStorage';
import { selectServerUrl } from './preferencesSlice';
import { selectUser } from './sessionSlice';

export function getStorageOwner(userId: string | undefined): AppThunk<StorageOwner | null> {
  return (_dispatch, getState, { services }) => {
    const serverUrl = selectServerUrl(getState(), services.defaultServerUrl);
    return serverUrl === null || userId === undefined ? null : { serverUrl, userId };
  };
}

export function loadDrafts(owner: StorageOwner): AppThunk {
  return async (dispatch, _getState, { draftStorage }) => {
    dispatch(draftsLoaded(await draftStorage.readDrafts(owner)));
  };
}

/** Reads the draft under `storageKey` again. Does nothing for any other kind of key. */
export function reloadDraft(storageKey: string): AppThunk {
  return async (dispatch, getState, { draftStorage }) => {
    const owner = dispatch(getStorageOwner(selectUser(getState())?.id));
    const draftKey = owner && parseDraftKey(owner, storageKey);
    if (owner === null || draftKey === null) return;

    const knownDraft = selectDraft(getState(), draftKey);
    const draft = await draftStorage.readDraft(owner, draftKey);
    if (selectUser(getState())?.id !== owner.userId) return;
    // The result may predate a change that was made during the read, such as a keystroke.
    if (selectDraft(getState(), draftKey) !== knownDraft) return dispatch(reloadDraft(storageKey));
    if (JSON.stringify(draft) !== JSON.stringify(knownDraft ?? null)) {
      dispatch(draft ? draftChanged({ draftKey, draft }) : draftDiscarded(draftKey));
    }
  };
}

/** Does nothing while signed out. Rejects if the storage write fails. */
export function saveDraft(draftKey: string, draft: Draft): AppThunk {
  return async (dispatch, getState, { draftStorage }) => {
    const owner = dispatch(getStorageOwner(selectUser(getState())?.id));
    if (owner === null) return;
    dispatch(draftChanged({ draftKey, draft }));
    await draftStorage.writeDraft(owner, draftKey, draft);
  };
}

export function discardDraft(draftKey: string): AppThunk {
  return async (dispatch, getState, { draftStorage }) => {
    const owner = dispatch(getStorageOwner(selectUser(getState())?.id));
    if (owner === null || !selectHasDraft(getState(), draftKey)) return;
    dispatch(draftDiscarded(draftKey));
    await draftStorage.deleteDraft(owner, draftKey);
  };
}

function listFileIds({ values }: Draft): string[] {
  const { attachments = [] } = values as { attachments?: DraftAttachment[] };
  return attachments.map(({ file }) => file.id);
}

/** Also deletes every local file, except those in the drafts of accounts whose session expired. */
export function deleteDrafts(owner: StorageOwner): AppThunk {
  return async (_dispatch, _getState, { services, draftStorage }) => {
    await draftStorage.deleteDrafts(owner);
    const remainingDrafts = await draftStorage.readDraftsOfAllOwners();
    await services.localFiles.deleteFilesExcept(remainingDrafts.flatMap(listFileIds));
  };
}
