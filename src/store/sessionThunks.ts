import type { SessionCredentials } from '@quadside/rules/accounts/types';
import { baseApi } from './api/baseApi';
import { sendRequest } from './api/sendRequest';
import type { AppThunk } from './appThunk';
import { loadCache } from './cache/cacheThunks';
import { deleteDrafts, getStorageOwner, loadDrafts } from './draftThunks';
import { selectUser, sessionEnded, sessionStarted } from './sessionSlice';

function activateSession(credentials: SessionCredentials): AppThunk {
  return async (dispatch) => {
    const owner = dispatch(getStorageOwner(credentials.user.id));
    // Forms read their draft when they mount, so drafts load before the signed-in screens appear.
    if (owner) await Promise.all([dispatch(loadDrafts(owner)), dispatch(loadCache(owner))]);
    dispatch(sessionStarted(credentials));
  };
}

/** Signs in with the response of `/auth/signin` or `/auth/verify`. */
export function startSession(credentials: SessionCredentials): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.tokenVault.saveToken(credentials.token);
    await dispatch(activateSession(credentials));
  };
}

/** Resumes the session at launch, if both the persisted user and the token are readable. */
export function restoreSession(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const user = selectUser(getState());
    if (user === null) return;
    try {
      const token = await services.tokenVault.readToken();
      if (token === null) dispatch(sessionEnded());
      else await dispatch(activateSession({ token, user }));
    } catch {
      dispatch(sessionEnded());
    }
  };
}

/** Runs whenever a session ends. Resetting the API state also aborts its pending requests. */
export function clearSessionData(): AppThunk {
  return async (dispatch, _getState, { services, cacheStorage }) => {
    // Closed first, or the stored copies would replace the queries that the reset drops.
    const cacheDeletion = cacheStorage.closeCache();
    dispatch(baseApi.util.resetApiState());
    await Promise.all([
      cacheDeletion,
      services.tokenVault.deleteToken(),
      services.images.clearCache(),
      services.notifier.unregisterDevice(),
    ]);
  };
}

/**
 * Signs out at once, without waiting for the server, and deletes the drafts of `userId`. The id is
 * a parameter because a 401 may already have ended the session.
 */
export function signOut(userId: string): AppThunk {
  return async (dispatch) => {
    const owner = dispatch(getStorageOwner(userId));
    void dispatch(sendRequest({ url: '/auth/signout', method: 'POST' }));
    dispatch(sessionEnded());
    if (owner) await dispatch(deleteDrafts(owner));
  };
}
