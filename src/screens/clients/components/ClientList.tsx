import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ClientRow} from '../../../components/ClientRow';
import {EmptyState} from '../../../components/EmptyState';
import {FilterBar} from '../../../components/FilterBar';
import {RowGroupItem} from '../../../components/RowGroup';
import {SwipeableRow, type SwipeAction} from '../../../components/SwipeableRow';
import type {ClientSummary} from '../../../database/clients';
import {searchClients} from '../../../domain/client';
import {useDraftActions} from '../../../features/cart/useDraftActions';
import {useUpdateClient} from '../../../features/clients/useUpdateClient';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

const ALL_FILTER = {
  labelKey: 'common.all',
  matches: (client: ClientSummary) => client.active,
} as const;

const FILTERS = [
  ALL_FILTER,
  {
    labelKey: 'clients.important',
    matches: (client: ClientSummary) => client.active && client.important,
  },
  {labelKey: 'clients.inactive', matches: (client: ClientSummary) => !client.active},
] as const;

type Props = {
  clients: ClientSummary[];
  query: string;
  selectedClientId?: string;
  onSelect: (clientId: string) => void;
};

export function ClientList({clients, query, selectedClientId, onSelect}: Props) {
  const {t} = useTranslation();
  const {startDraft} = useDraftActions();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const updateClient = useUpdateClient();
  const [selectedFilter, setSelectedFilter] = useState<(typeof FILTERS)[number]>(ALL_FILTER);
  const results = searchClients(clients, query);
  const filters = FILTERS.filter(filter => filter === ALL_FILTER || results.some(filter.matches));
  const activeFilter = filters.includes(selectedFilter) ? selectedFilter : ALL_FILTER;
  const filterOptions = filters.map(filter => ({
    value: filter,
    label: t(filter.labelKey),
    count: results.filter(filter.matches).length,
  }));
  const visibleClients = results.filter(activeFilter.matches);

  function listSwipeActions({id, active, important}: ClientSummary): SwipeAction[] {
    if (!active) {
      const label = t('clients.detail.reactivate');
      return [
        {label, icon: 'refresh', tone: 'green', onPress: () => updateClient(id, {active: true})},
      ];
    }
    return [
      {
        label: important ? t('clients.unstar') : t('clients.star'),
        icon: important ? 'star' : 'star-outline',
        tone: 'amber',
        onPress: () => updateClient(id, {important: !important}),
      },
      {
        label: t('clients.quote'),
        icon: 'cart-outline',
        tone: 'accent',
        onPress: () => startDraft(id),
      },
    ];
  }

  return (
    <>
      {filters.length > 1 ? (
        <FilterBar options={filterOptions} value={activeFilter} onChange={setSelectedFilter} />
      ) : (
        <View className="h-2" />
      )}
      {visibleClients.length === 0 ? (
        <EmptyState
          icon="search-outline"
          tone="gray"
          title={t('clients.noResultsTitle')}
          message={query === '' ? t('clients.emptyMessage') : t('clients.noResultsMessage')}
          action={{
            label: t('clients.addClient'),
            icon: 'add',
            onPress: () => navigation.navigate('ClientForm', {initialName: query.trim()}),
          }}
        />
      ) : (
        <FlashList
          data={visibleClients}
          keyExtractor={client => client.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.list}
          ListFooterComponent={<View style={{height: insets.bottom}} />}
          renderItem={({item, index}) => (
            <RowGroupItem isFirst={index === 0} isLast={index === visibleClients.length - 1}>
              {/* The key keeps a recycled row from staying swiped open for another client. */}
              <SwipeableRow key={item.id} actions={listSwipeActions(item)}>
                <ClientRow
                  client={item}
                  selected={item.id === selectedClientId}
                  onPress={() => onSelect(item.id)}
                />
              </SwipeableRow>
            </RowGroupItem>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({list: {padding: 16, paddingTop: 8}});
