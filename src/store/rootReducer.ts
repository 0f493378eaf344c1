import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import type { CombinedState, EndpointDefinitions } from '@reduxjs/toolkit/query';
import { persistReducer } from 'redux-persist';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { baseApi } from './api/baseApi';
import { connectionSlice } from './connectionSlice';
import { draftsSlice } from './draftsSlice';
import { outboxSlice } from './messages/outboxSlice';
import { unreadRevisionsSlice } from './messages/unreadRevisionsSlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import { pendingLinkSlice } from './pendingLinkSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { verificationSlice } from './verificationSlice';

const PERSISTED_STATE_VERSION = 1;

/** The type of `baseApi.reducer` lacks the tag types that each resource adds. */
type ApiState = CombinedState<EndpointDefinitions, string, 'api'>;

const reducers = {
  api: baseApi.reducer as Reducer<ApiState>,
  connection: connectionSlice.reducer,
  drafts: draftsSlice.reducer,
  pendingLink: pendingLinkSlice.reducer,
  notifications: notificationsSlice.reducer,
  outbox: outboxSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  unreadRevisions: unreadRevisionsSlice.reducer,
  verification: verificationSlice.reducer,
};

export type StoreState = { [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]> };

export function createRootReducer(storage: KeyValueStorage): Reducer<StoreState> {
  /** Persists a slice under its own storage key: the `whitelist` fields, or all of them. */
  function persistSlice<State>(
    key: string,
    reducer: Reducer<State>,
    whitelist?: (keyof State & string)[],
  ): Reducer<State> {
    // With a timeout, a slow read would be replaced by the initial state and then overwritten.
    const config = { key, storage, whitelist, version: PERSISTED_STATE_VERSION, timeout: 0 };
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  return combineReducers({
    ...reducers,
    pendingLink: persistSlice('pendingLink', reducers.pendingLink),
    preferences: persistSlice('preferences', reducers.preferences),
    session: persistSlice('session', reducers.session, ['user']),
    verification: persistSlice('verification', reducers.verification, ['pending']),
  });
}
