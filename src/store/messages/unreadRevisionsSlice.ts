import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { socketStatusChanged } from '../connectionSlice';

const initialState: Partial<Record<string, number>> = {};

/** The highest revision of an unread count received on this connection, by conversation id. */
export const unreadRevisionsSlice = createSlice({
  name: 'unreadRevisions',
  initialState,
  reducers: {
    unreadRevisionReceived: (
      state,
      { payload }: PayloadAction<{ conversationId: string; revision: number }>,
    ) => {
      state[payload.conversationId] = payload.revision;
    },
  },
  extraReducers: (builder) => builder.addCase(socketStatusChanged, () => initialState),
  selectors: {
    selectUnreadRevision: (state, conversationId: string) => state[conversationId] ?? 0,
  },
});

export const { unreadRevisionReceived } = unreadRevisionsSlice.actions;
export const { selectUnreadRevision } = unreadRevisionsSlice.selectors;
