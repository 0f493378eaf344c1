import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DraftAttachment } from '../../utils/draftAttachments';
import { listDraftValues, type DraftsState } from '../draftsSlice';

const DRAFT_KEY_PREFIX = 'outbox:';

export interface MessageContent {
  text: string;
  attachments: DraftAttachment[];
}

/** An unacknowledged message. It is stored as a draft, so it has a draft's owner and lifetime. */
export interface OutboxEntry extends MessageContent {
  clientId: string;
  conversationId: string;
  /** The sort key. It increases with each entry, even if the device's clock goes back. */
  queuedAtMs: number;
  timeoutCount: number;
  hasRestartedUploads: boolean;
  /** Null while the entry waits. A failed entry is sent again only at the user's request. */
  failureReason: string | null;
}

/** Whether a flush is running, by conversation id. One at a time keeps the messages in order. */
const initialState: Record<string, boolean> = {};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    flushStarted: (state, { payload: conversationId }: PayloadAction<string>) => {
      state[conversationId] = true;
    },
    flushEnded: (state, { payload: conversationId }: PayloadAction<string>) => {
      delete state[conversationId];
    },
  },
  selectors: {
    selectIsFlushing: (state, conversationId: string) => conversationId in state,
  },
});

export const { flushStarted, flushEnded } = outboxSlice.actions;
export const { selectIsFlushing } = outboxSlice.selectors;

export function getOutboxDraftKey(clientId: string): string {
  return DRAFT_KEY_PREFIX + clientId;
}

export function selectOutboxEntry(
  { drafts }: { drafts: DraftsState },
  clientId: string,
): OutboxEntry | undefined {
  return drafts[getOutboxDraftKey(clientId)]?.values as OutboxEntry | undefined;
}

/** Oldest first. */
export const selectOutbox = createSelector(
  (state: { drafts: DraftsState }) => state.drafts,
  (drafts): OutboxEntry[] =>
    listDraftValues<OutboxEntry>(drafts, DRAFT_KEY_PREFIX).sort(
      (a, b) => a.queuedAtMs - b.queuedAtMs,
    ),
);

/** Returns a new array each time, so subscribe to it with `shallowEqual`. */
export function selectConversationOutbox(
  state: { drafts: DraftsState },
  conversationId: string,
): OutboxEntry[] {
  return selectOutbox(state).filter((entry) => entry.conversationId === conversationId);
}
