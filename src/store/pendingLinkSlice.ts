import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PendingLink {
  /** An absolute path, such as `/app/posts/1`. */
  path: string;
  /** Restricts the link to one account. Without it, the link opens for whoever signs in. */
  userId?: string;
}

interface PendingLinkState {
  /** Persisted, because the system may close the app while the user reads a mailed code. */
  link: PendingLink | null;
}

const initialState: PendingLinkState = { link: null };

/** The screen to open after the next sign-in. */
export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState,
  reducers: {
    linkDeferred: (_state, { payload: link }: PayloadAction<PendingLink>) => ({ link }),
    pendingLinkCleared: () => initialState,
  },
  selectors: { selectPendingLink: (state) => state.link },
});

export const { linkDeferred, pendingLinkCleared } = pendingLinkSlice.actions;
export const { selectPendingLink } = pendingLinkSlice.selectors;
