import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {CenteredScreen} from '../../components/CenteredScreen';
import {useAppSelector} from '../../features/hooks';
import {selectIsSessionExpired} from '../../features/session/sessionSlice';
import {useCurrentUser} from '../../features/session/useCurrentUser';
import type {ScreenProps} from '../../navigation/types';
import {SignInForm} from './components/SignInForm';

export function RenewSessionScreen({navigation}: ScreenProps<'RenewSession'>) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const isExpired = useAppSelector(selectIsSessionExpired);

  useEffect(() => {
    if (!isExpired) {
      navigation.goBack();
    }
  }, [isExpired, navigation]);

  return (
    <CenteredScreen
      icon="key"
      title={t('account.expired.title')}
      message={t('account.expired.message')}>
      <SignInForm initialEmail={user.email} />
      <Button
        label={t('account.expired.later')}
        variant="text"
        onPress={() => navigation.goBack()}
      />
    </CenteredScreen>
  );
}
