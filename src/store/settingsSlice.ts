import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getDeviceLanguage, type Language } from '../locales';

export interface SettingsState {
  /** Null follows the phone. */
  language: Language | null;
}

const initialState: SettingsState = { language: null };
const deviceLanguage = getDeviceLanguage();

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageChosen(state, action: PayloadAction<Language | null>) {
      state.language = action.payload;
    },
  },
});

export const { languageChosen } = settingsSlice.actions;

export function selectLanguage(state: { settings: SettingsState }): Language {
  return state.settings.language ?? deviceLanguage;
}
