import {useLayoutEffect, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';

import {i18n} from '../../i18n/i18n';
import {useServices} from '../../services/ServicesContext';
import {ThemeProvider} from '../../theme/ThemeProvider';
import {useAppSelector} from '../hooks';
import {selectCompany} from '../session/sessionSlice';
import {resolveLanguageSetting, selectSettings} from './settingsSlice';

/** Applies the language and appearance settings and the company's colors. */
export function SettingsProvider({children}: PropsWithChildren) {
  const {system} = useServices();
  const company = useAppSelector(selectCompany);
  const {language, appearance} = useAppSelector(selectSettings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useLayoutEffect(() => {
    i18n.changeLanguage(resolveLanguageSetting(language, system));
  }, [language, system]);

  return (
    <ThemeProvider
      scheme={appearance === 'system' ? systemScheme : appearance}
      primaryColor={company?.primaryColor}
      buttonColor={company?.buttonColor}>
      {children}
    </ThemeProvider>
  );
}
