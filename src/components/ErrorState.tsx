import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';

export function ErrorState({message, onRetry}: {message?: string; onRetry: () => void}) {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="rose"
      title={t('common.errorTitle')}
      message={message ?? t('common.loadFailed')}
      action={{label: t('common.tryAgain'), onPress: () => onRetry()}}
    />
  );
}
