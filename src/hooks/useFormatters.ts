import {useMemo} from 'react';

import {createFormatters, type Formatters} from '../i18n/formatters';
import {useLanguage} from './useLanguage';

export function useFormatters(): Formatters {
  const language = useLanguage();
  return useMemo(() => createFormatters(language), [language]);
}
