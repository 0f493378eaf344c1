import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';
import { persistStore } from 'redux-persist';
import type { AppServices } from '../services/appServices';
import { baseApi } from './api/baseApi';
import type { ThunkDependencies } from './appThunk';
import { createCacheStorage } from './cache/cacheStorage';
import { syncCache } from './cache/cacheThunks';
import { createDraftStorage } from './draftStorage';
import { chooseLanguage } from './languageThunks';
import { selectLanguageChoice } from './preferencesSlice';
import { createReadGate } from './readGate';
import { createRootReducer, type StoreState } from './rootReducer';
import { sessionEnded, sessionExpired } from './sessionSlice';
import { clearSessionData, restoreSession } from './sessionThunks';
import { createSharedTransfers } from './sharedTransfers';
import { applyStorageChange } from './tabThunks';

export type StoreDispatch = ThunkDispatch<StoreState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<StoreState> & { dispatch: StoreDispatch };

/** Resolves once the persisted state and the session have been restored. */
export async function createAppStore(services: AppServices, i18n: I18n): Promise<AppStore> {
  const cacheStorage = createCacheStorage(services.storage, services.appVersion);
  const dependencies: ThunkDependencies = {
    services,
    i18n,
    draftStorage: createDraftStorage(services.storage, cacheStorage.clearCache),
    cacheStorage,
    sharedTransfers: createSharedTransfers(),
    readGate: createReadGate(),
    threadRequests: new Map(),
  };

  const listeners = createListenerMiddleware<StoreState, StoreDispatch>();
  listeners.startListening({
    matcher: isAnyOf(sessionEnded, sessionExpired),
    effect: (_action, { dispatch }) => dispatch(clearSessionData()),
  });
  listeners.startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    effect: (_action, { dispatch, getState, getOriginalState }) =>
      dispatch(syncCache(getOriginalState().api.queries, getState().api.queries)),
  });

  const store = configureStore({
    reducer: createRootReducer(services.storage),
    // The state holds the bearer token, which a browser extension must not be offered.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks would walk the whole API cache on each keystroke of a draft.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware, baseApi.middleware),
  });

  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  services.browserTab?.subscribeToStorageChanges((key) => store.dispatch(applyStorageChange(key)));
  await store.dispatch(chooseLanguage(selectLanguageChoice(store.getState())));
  await store.dispatch(restoreSession());
  return store;
}
