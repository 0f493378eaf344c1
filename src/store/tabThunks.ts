import { getStoredState, KEY_PREFIX } from 'redux-persist';
import type { AppThunk } from './appThunk';
import { reloadDraft } from './draftThunks';
import { selectUser, sessionSlice, type SessionState } from './sessionSlice';

/** Tabs share one token and one cache, so a sign-in or sign-out in one applies to all. */
function restartIfUserChanged(): AppThunk {
  return async (_dispatch, getState, { services: { storage, browserTab } }) => {
    const storedSession: Partial<SessionState> | undefined = await getStoredState({
      key: sessionSlice.name,
      storage,
    });
    if (storedSession?.user?.id !== selectUser(getState())?.id) browserTab?.restartApp();
  };
}

/** Applies a change that another browser tab made to the storage. */
export function applyStorageChange(storageKey: string): AppThunk {
  return storageKey === KEY_PREFIX + sessionSlice.name
    ? restartIfUserChanged()
    : reloadDraft(storageKey);
}
