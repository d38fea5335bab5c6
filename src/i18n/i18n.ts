import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {formatDecimal} from '../domain/decimal';
import {en} from './locales/en';
import {zh} from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so i18next selects `_one` for count=1 in every language.
// The Chinese resources therefore define both `_one` and `_other`.
i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, zh: {translation: zh}},
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: {escapeValue: false},
});

// The built-in format of this name uses Intl.NumberFormat.
i18n.services.formatter?.add('number', value => formatDecimal(value, 0));
