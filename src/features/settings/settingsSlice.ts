import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Language} from '../../i18n/languages';
import type {ColorScheme} from '../../theme/tokens';

export type LanguageSetting = Language | 'system';
export type AppearanceSetting = ColorScheme | 'system';

type SettingsState = {language: LanguageSetting; appearance: AppearanceSetting};

const initialState: SettingsState = {language: 'system', appearance: 'system'};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setLanguage(state, action: PayloadAction<LanguageSetting>) {
      state.language = action.payload;
    },
    setAppearance(state, action: PayloadAction<AppearanceSetting>) {
      state.appearance = action.payload;
    },
  },
});

export const {setLanguage, setAppearance} = settingsSlice.actions;
