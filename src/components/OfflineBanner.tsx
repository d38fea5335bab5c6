import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../features/sync/useIsOnline';
import {Banner} from './Banner';

/** Renders nothing while the device is online. */
export function OfflineBanner({message}: {message?: string}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <Banner icon="cloud-offline-outline" message={message ?? t('common.offline')} />
  );
}
