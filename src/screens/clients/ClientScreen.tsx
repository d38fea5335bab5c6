import {useTranslation} from 'react-i18next';

import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useFindClientQuery} from '../../features/clients/clientsApi';
import type {ScreenProps} from '../../navigation/types';
import {ClientActions} from './components/ClientActions';
import {ClientDetail} from './components/ClientDetail';
import {ClientLoader} from './components/ClientLoader';

export function ClientScreen({navigation, route}: ScreenProps<'Client'>) {
  const {t} = useTranslation();
  const {clientId} = route.params;
  const {currentData} = useFindClientQuery(clientId);
  const actions = currentData && <ClientActions client={currentData} variant="header" />;

  return (
    <Screen
      maxColumnCount={2}
      header={<Header title={t('clients.detail.title')} actions={actions} />}>
      <ClientLoader clientId={clientId}>
        {client => <ClientDetail client={client} onDelete={() => navigation.goBack()} />}
      </ClientLoader>
    </Screen>
  );
}
