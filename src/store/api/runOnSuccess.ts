import type { UnknownAction } from '@reduxjs/toolkit';
import type { ApiDispatch } from './baseApi';
import type { CacheThunk } from './patchCachedList';

interface RequestLifecycle<Data> {
  dispatch: ApiDispatch;
  queryFulfilled: Promise<{ data: Data }>;
}

/** For `onQueryStarted`. Ignores a failed request, which the code that started it reports. */
export function runOnSuccess<Data>(
  queryFulfilled: Promise<{ data: Data }>,
  onSuccess: (data: Data) => void,
): Promise<void> {
  return queryFulfilled.then(
    ({ data }) => onSuccess(data),
    () => undefined,
  );
}

/** Returns an `onQueryStarted` that dispatches the action made from a successful response. */
export function dispatchOnSuccess<Data>(
  createAction: (data: Data) => CacheThunk | UnknownAction,
): (argument: unknown, lifecycle: RequestLifecycle<Data>) => Promise<void> {
  return (_argument, { dispatch, queryFulfilled }) =>
    runOnSuccess(queryFulfilled, (data) => dispatch(createAction(data)));
}
