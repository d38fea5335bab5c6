import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../features/hooks';
import {selectIsSessionExpired} from '../features/session/sessionSlice';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {Banner} from './Banner';

/** Renders nothing while the session is valid. */
export function SessionExpiredBanner({rounded}: {rounded?: boolean}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isExpired = useAppSelector(selectIsSessionExpired);

  return isExpired ? (
    <Banner
      rounded={rounded}
      tone="blue"
      icon="key-outline"
      message={t('account.expired.banner')}
      action={{label: t('account.signIn'), onPress: () => navigation.navigate('RenewSession')}}
    />
  ) : null;
}
