import type { VerificationPurpose, VerificationTicket } from '@quadside/rules/accounts/types';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { serverUrlChanged } from './preferencesSlice';
import { sessionStarted } from './sessionSlice';

/** A sign-up or password reset that waits for its mailed code. */
interface PendingVerification extends VerificationTicket {
  purpose: VerificationPurpose;
  email: string;
}

interface VerificationState {
  /** Persisted, because the system may close the app while the user reads the mail. */
  pending: PendingVerification | null;
  /** Prefills the reset form. A route param would put the address in the browser's history. */
  suggestedEmail: string;
}

const initialState: VerificationState = { pending: null, suggestedEmail: '' };

export const verificationSlice = createSlice({
  name: 'verification',
  initialState,
  reducers: {
    verificationStarted: (state, { payload }: PayloadAction<PendingVerification>) => {
      state.pending = payload;
    },
    verificationCancelled: () => initialState,
    emailSuggested: (state, { payload }: PayloadAction<string>) => {
      state.suggestedEmail = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(sessionStarted, serverUrlChanged), () => initialState);
  },
  selectors: {
    selectPendingVerification: (state) => state.pending,
    selectSuggestedEmail: (state) => state.suggestedEmail,
  },
});

export const { verificationStarted, verificationCancelled, emailSuggested } =
  verificationSlice.actions;
export const { selectPendingVerification, selectSuggestedEmail } = verificationSlice.selectors;
