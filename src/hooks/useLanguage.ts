import {useTranslation} from 'react-i18next';

import {resolveLanguage, type Language} from '../i18n/languages';

/** Returns the language that the interface is displayed in. */
export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
