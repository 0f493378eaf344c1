import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppearanceMode } from '../contexts/AppearanceContext';
import type { LanguageChoice } from '../localization/applyLanguage';

/** Settings of this device. They outlive a session. */
export interface PreferencesState {
  appearanceMode: AppearanceMode;
  languageChoice: LanguageChoice;
  /** Overrides `AppServices.defaultServerUrl`. Change it only while signed out. */
  customServerUrl: string | null;
}

const initialState: PreferencesState = {
  appearanceMode: 'system',
  languageChoice: 'system',
  customServerUrl: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceModeChanged: (state, { payload }: PayloadAction<AppearanceMode>) => {
      state.appearanceMode = payload;
    },
    languageChoiceChanged: (state, { payload }: PayloadAction<LanguageChoice>) => {
      state.languageChoice = payload;
    },
    serverUrlChanged: (state, { payload }: PayloadAction<string | null>) => {
      state.customServerUrl = payload;
    },
  },
  selectors: {
    selectAppearanceMode: (state) => state.appearanceMode,
    selectLanguageChoice: (state) => state.languageChoice,
    selectServerUrl: (state, defaultServerUrl: string | null) =>
      state.customServerUrl ?? defaultServerUrl,
  },
});

export const { appearanceModeChanged, languageChoiceChanged, serverUrlChanged } =
  preferencesSlice.actions;
export const { selectAppearanceMode, selectLanguageChoice, selectServerUrl } =
  preferencesSlice.selectors;
