import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../../components/EmptyState';
import {Pane} from '../../../components/Pane';
import type {ClientSummary} from '../../../database/clients';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {ClientDetail} from './ClientDetail';
import {ClientList} from './ClientList';
import {ClientLoader} from './ClientLoader';

type Props = {clients: ClientSummary[]; query: string; chosenClientId?: string};

/** The list beside a client's details. It opens on the first client. */
export function ClientPanes({clients, query, chosenClientId}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const activeClientIds = clients.filter(client => client.active).map(client => client.id);
  // Fixed at mount, because removing a client's star reorders the list.
  const [initialClientId] = useState(activeClientIds[0]);
  const selectedClientId = chosenClientId ?? activeClientIds.find(id => id === initialClientId);

  return (
    <View className="flex-1 flex-row">
      <View className="w-2/5 max-w-md border-r border-border">
        <ClientList
          clients={clients}
          query={query}
          selectedClientId={selectedClientId}
          onSelect={clientId => navigation.setParams({selectedClientId: clientId})}
        />
      </View>
      <Pane key={selectedClientId} side="right" className="flex-1">
        {selectedClientId === undefined ? (
          <EmptyState
            icon="person-outline"
            title={t('clients.noSelectionTitle')}
            message={t('clients.noSelectionMessage')}
          />
        ) : (
          <ClientLoader clientId={selectedClientId}>
            {client => (
              <ClientDetail
                client={client}
                showsActions
                onDelete={() => navigation.setParams({selectedClientId: undefined})}
              />
            )}
          </ClientLoader>
        )}
      </Pane>
    </View>
  );
}
