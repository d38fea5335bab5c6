import {useTranslation} from 'react-i18next';

import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import type {ScreenProps} from '../../navigation/types';
import {ClientForm} from './components/ClientForm';
import {ClientLoader} from './components/ClientLoader';

export function ClientFormScreen({navigation, route}: ScreenProps<'ClientForm'>) {
  const {t} = useTranslation();
  const isWide = useIsWideLayout();
  const {clientId, initialName} = route.params;

  function showNewClient(newClientId: string) {
    if (isWide) {
      navigation.popTo('Clients', {selectedClientId: newClientId});
    } else {
      navigation.replace('Client', {clientId: newClientId});
    }
  }

  if (clientId === undefined) {
    return (
      <Screen maxColumnCount={1} header={<Header title={t('clients.newClient')} />}>
        <ClientForm initialName={initialName} onSave={showNewClient} />
      </Screen>
    );
  }
  return (
    <Screen maxColumnCount={1} header={<Header title={t('clients.detail.edit')} />}>
      <ClientLoader clientId={clientId}>
        {client => <ClientForm client={client} onSave={() => navigation.goBack()} />}
      </ClientLoader>
    </Screen>
  );
}
