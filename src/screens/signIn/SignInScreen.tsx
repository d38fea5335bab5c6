import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {CenteredScreen} from '../../components/CenteredScreen';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useAppDispatch} from '../../features/hooks';
import {setLanguage} from '../../features/settings/settingsSlice';
import {useLanguage} from '../../hooks/useLanguage';
import {languageNames} from '../../i18n/languages';
import {SignInForm} from './components/SignInForm';

export function SignInScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();

  return (
    <CenteredScreen icon="briefcase" title={t('account.appName')} message={t('account.tagline')}>
      <SignInForm />
      <Pressable
        role="button"
        aria-label={t('account.switchLanguage')}
        className="min-h-11 flex-row items-center gap-1.5 self-center px-4 active:opacity-60"
        onPress={() => dispatch(setLanguage(language === 'en' ? 'zh' : 'en'))}>
        <Icon name="globe-outline" size={16} color="textMuted" />
        <Text variant="caption" color="textMuted">
          {Object.values(languageNames).join(' · ')}
        </Text>
      </Pressable>
    </CenteredScreen>
  );
}
