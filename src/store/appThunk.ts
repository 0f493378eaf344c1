import type { CommentPageWithPost } from '@quadside/rules/posts/types';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';
import type { AppServices } from '../services/appServices';
import type { ApiResult } from '../services/httpClient';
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
  /** The requests for a post with its comments that the current task sent, by post id. */
  threadRequests: Map<string, Promise<ApiResult<CommentPageWithPost>>>;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  CoreState,
  ThunkDependencies,
  UnknownAction
>;
