import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/EmptyState';
import {ErrorState} from '../../../components/ErrorState';
import {LoadingState} from '../../../components/LoadingState';
import type {LocalClient} from '../../../database/clients';
import {useFindClientQuery} from '../../../features/clients/clientsApi';

type Props = {clientId: string; children: (client: LocalClient) => ReactNode};

/** Shows the loading, error and not-found states of one client. */
export function ClientLoader({clientId, children}: Props) {
  const {t} = useTranslation();
  const {currentData: client, isError, refetch} = useFindClientQuery(clientId);

  if (client === undefined) {
    return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;
  }
  if (client === null) {
    return (
      <EmptyState
        icon="person-remove-outline"
        tone="gray"
        title={t('clients.notFoundTitle')}
        message={t('clients.notFoundMessage')}
      />
    );
  }
  return children(client);
}
