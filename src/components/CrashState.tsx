import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

/** The error boundary's fallback. Restart mounts the navigator again at its first screen. */
export function CrashState({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        tone="amber"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{
          label: t('common.crash.restart'),
          icon: 'refresh',
          onPress: () => resetErrorBoundary(),
        }}
      />
    </Screen>
  );
}
