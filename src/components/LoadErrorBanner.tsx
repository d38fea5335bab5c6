import {useTranslation} from 'react-i18next';

import {Banner} from './Banner';

/** Replaces one section whose read failed. `ErrorState` replaces a whole screen. */
export function LoadErrorBanner({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();

  return (
    <Banner
      rounded
      tone="rose"
      message={t('common.loadFailed')}
      action={{label: t('common.tryAgain'), onPress: () => onRetry()}}
    />
  );
}
