import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppearanceMode } from '../contexts/AppearanceContext';

/** Settings of this device. They outlive a session. */
export interface PreferencesState {
  appearanceMode: AppearanceMode;
  /** Overrides `AppServices.defaultServerUrl`. Change it only while signed out. */
  customServerUrl: string | null;
}

const initialState: PreferencesState = { appearanceMode: 'system', customServerUrl: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceModeChanged: (state, { payload }: PayloadAction<AppearanceMode>) => {
      state.appearanceMode = payload;
    },
    serverUrlChanged: (state, { payload }: PayloadAction<string | null>) => {
      state.customServerUrl = payload;
    },
  },
  selectors: {
    selectAppearanceMode: (state) => state.appearanceMode,
    selectServerUrl: (state, defaultServerUrl: string | null) =>
      state.customServerUrl ?? defaultServerUrl,
  },
});

export const { appearanceModeChanged, serverUrlChanged } = preferencesSlice.actions;
export const { selectAppearanceMode, selectServerUrl } = preferencesSlice.selectors;
