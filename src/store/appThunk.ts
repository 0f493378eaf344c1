import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';
import type { AppServices } from '../services/appServices';
import type { CacheStorage } from './cache/cacheStorage';
import type { ConnectionState } from './connectionSlice';
import type { DraftsState } from './draftsSlice';
import type { DraftStorage } from './draftStorage';
import type { PreferencesState } from './preferencesSlice';
import type { ReadGate } from './readGate';
import type { SessionState } from './sessionSlice';
import type { SharedTransfers } from './sharedTransfers';

/** The state that thunks read. It omits the API cache, whose type depends on those thunks. */
interface CoreState {
  session: SessionState;
  preferences: PreferencesState;
  connection: ConnectionState;
  drafts: DraftsState;
}

export interface ThunkDependencies {
  services: AppServices;
  i18n: I18n;
  draftStorage: DraftStorage;
  cacheStorage: CacheStorage;
  sharedTransfers: SharedTransfers;
  readGate: ReadGate;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  CoreState,
  ThunkDependencies,
  UnknownAction
>;
