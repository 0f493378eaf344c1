import type { User } from '@quadside/rules/accounts/types';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  user: User | null;
  /** Held in memory only. The token vault is its persistent store. */
  token: string | null;
  /** True after the server, rather than the user, ended the last session. */
  hasExpired: boolean;
}

const initialState: SessionState = { user: null, token: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<{ token: string; user: User }>) => ({
      user: payload.user,
      token: payload.token,
      hasExpired: false,
    }),
    sessionEnded: () => initialState,
    sessionExpired: () => ({ ...initialState, hasExpired: true }),
    userUpdated: (state, { payload: user }: PayloadAction<User>) => {
      if (state.user?.id === user.id) state.user = user;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectToken: (state) => state.token,
    selectIsSignedIn: (state) => state.token !== null,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const { sessionStarted, sessionEnded, sessionExpired, userUpdated } = sessionSlice.actions;
export const { selectUser, selectToken, selectIsSignedIn, selectHasSessionExpired } =
  sessionSlice.selectors;
