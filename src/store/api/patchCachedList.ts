import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { baseApi } from './baseApi';

export type CacheState = { api: ReturnType<typeof baseApi.reducer> };

/** A thunk that reads or updates the API cache. */
export type CacheThunk = ThunkAction<unknown, CacheState, unknown, UnknownAction>;

/**
 * Applies the idempotent `patch` now, and again after a request for the list that is in flight,
 * whose response would overwrite it.
 */
export function patchCachedList(
  patch: CacheThunk,
  ...runningQueryGetters: CacheThunk[]
): CacheThunk {
  return (dispatch) => {
    dispatch(patch);
    return Promise.all(
      runningQueryGetters.map(async (getRunningQuery) => {
        if (await dispatch(getRunningQuery)) dispatch(patch);
      }),
    );
  };
}
