import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {type Language, resolveLanguage} from '../../i18n/languages';
import type {SystemService} from '../../services/SystemService';
import type {ColorScheme} from '../../theme/tokens';

type LanguageSetting = Language | 'system';
type AppearanceSetting = ColorScheme | 'system';

type SettingsState = {
  language: LanguageSetting;
  appearance: AppearanceSetting;
  hasRequestedNotificationPermission: boolean;
};

const initialState: SettingsState = {
  language: 'system',
  appearance: 'system',
  hasRequestedNotificationPermission: false,
};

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
    markNotificationPermissionRequested(state) {
      state.hasRequestedNotificationPermission = true;
    },
  },
  selectors: {
    selectSettings: state => state,
  },
});

export const {setLanguage, setAppearance, markNotificationPermissionRequested} =
  settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;

export function resolveLanguageSetting(setting: LanguageSetting, system: SystemService): Language {
  return setting === 'system' ? resolveLanguage(...system.getLanguageCodes()) : setting;
}
