import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded, sessionExpired } from './sessionSlice';

export interface Draft<Values = unknown> {
  /** A JSON-serialisable object of form values. Its files, if any, are in `attachments`. */
  values: Values;
  /** The idempotency key, stored so that a retry after a restart creates no duplicate. */
  clientId: string;
}

/** The signed-in account's drafts, by keys such as `answer:<postId>`. */
export type DraftsState = Record<string, Draft>;

const initialState: DraftsState = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsLoaded: (_state, { payload }: PayloadAction<DraftsState>) => payload,
    draftChanged: (state, { payload }: PayloadAction<{ draftKey: string; draft: Draft }>) => {
      state[payload.draftKey] = payload.draft;
    },
    draftDiscarded: (state, { payload: draftKey }: PayloadAction<string>) => {
      delete state[draftKey];
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(sessionEnded, sessionExpired), () => initialState);
  },
  selectors: {
    selectDraft: (state, draftKey: string) => state[draftKey],
    selectHasDraft: (state, draftKey: string) => draftKey in state,
    selectDraftCount: (state) => Object.keys(state).length,
  },
});

export const { draftsLoaded, draftChanged, draftDiscarded } = draftsSlice.actions;
export const { selectDraft, selectHasDraft, selectDraftCount } = draftsSlice.selectors;

export function listDraftValues<Values>(drafts: DraftsState, keyPrefix: string): Values[] {
  return Object.entries(drafts)
    .filter(([draftKey]) => draftKey.startsWith(keyPrefix))
    .map(([, { values }]) => values as Values);
}
