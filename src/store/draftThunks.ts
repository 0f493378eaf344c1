import type { AppThunk } from './appThunk';
import {
  draftChanged,
  draftDiscarded,
  draftsLoaded,
  selectHasDraft,
  type Draft,
} from './draftsSlice';
import type { DraftOwner } from './draftStorage';
import { selectServerUrl } from './preferencesSlice';
import { selectUser } from './sessionSlice';

function getDraftOwner(userId: string | undefined): AppThunk<DraftOwner | null> {
  return (_dispatch, getState, { services }) => {
    const serverUrl = selectServerUrl(getState(), services.defaultServerUrl);
    return serverUrl === null || userId === undefined ? null : { serverUrl, userId };
  };
}

export function loadDrafts(userId: string): AppThunk {
  return async (dispatch, _getState, { draftStorage }) => {
    const owner = dispatch(getDraftOwner(userId));
    if (owner !== null) dispatch(draftsLoaded(await draftStorage.readDrafts(owner)));
  };
}

/** Does nothing while signed out. Rejects if the storage write fails. */
export function saveDraft(draftKey: string, draft: Draft): AppThunk {
  return async (dispatch, getState, { draftStorage }) => {
    const owner = dispatch(getDraftOwner(selectUser(getState())?.id));
    if (owner === null) return;
    dispatch(draftChanged({ draftKey, draft }));
    await draftStorage.writeDraft(owner, draftKey, draft);
  };
}

export function discardDraft(draftKey: string): AppThunk {
  return async (dispatch, getState, { draftStorage }) => {
    const owner = dispatch(getDraftOwner(selectUser(getState())?.id));
    if (owner === null || !selectHasDraft(getState(), draftKey)) return;
    dispatch(draftDiscarded(draftKey));
    await draftStorage.deleteDraft(owner, draftKey);
  };
}
