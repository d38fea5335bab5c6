import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {resolveLanguage, type Language} from '../../i18n/languages';
import type {SystemService} from '../../services/SystemService';
import type {ColorScheme} from '../../theme/tokens';

export type LanguageSetting = Language | 'system';
export type AppearanceSetting = ColorScheme | 'system';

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
    notificationPermissionRequested(state) {
      state.hasRequestedNotificationPermission = true;
    },
  },
});

export const {setLanguage, setAppearance, notificationPermissionRequested} = settingsSlice.actions;

export function resolveLanguageSetting(setting: LanguageSetting, system: SystemService): Language {
  return setting === 'system' ? resolveLanguage(...system.getLanguageCodes()) : setting;
}
