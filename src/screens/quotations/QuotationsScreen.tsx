import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Header} from '../../components/Header';
import {HeaderButton} from '../../components/HeaderButton';
import {LoadingState} from '../../components/LoadingState';
import {Pane} from '../../components/Pane';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import type {QuotationStatus} from '../../domain/quotation';
import {useDraftActions} from '../../features/cart/useDraftActions';
import {useListQuotationsQuery} from '../../features/quotations/quotationsApi';
import {useCurrentUser} from '../../features/session/useCurrentUser';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {QuotationDetail} from './components/QuotationDetail';
import {QuotationList} from './components/QuotationList';
import {QuotationLoader} from './components/QuotationLoader';
import {StatusFilter} from './components/StatusFilter';

const PAGE_SIZE = 50;

type Filter = {search: string; status: QuotationStatus | null; limit: number};

export function QuotationsScreen() {
  const {t} = useTranslation();
  const {startDraft} = useDraftActions();
  const isAdmin = useCurrentUser().role === 'admin';
  const isWide = useIsWideLayout();
  const [filter, setFilter] = useState<Filter>({search: '', status: null, limit: PAGE_SIZE});
  const {search, status, limit} = filter;
  const [selectedId, setSelectedId] = useState<string>();
  const query = useListQuotationsQuery({search, limit, statuses: status ? [status] : undefined});
  const quotations = query.data;
  const paneCandidates = isWide ? quotations?.filter(row => row.status !== 'draft') : undefined;
  const paneQuotation = paneCandidates?.find(row => row.id === selectedId) ?? paneCandidates?.[0];
  const startAction = {
    icon: 'add',
    label: t('quotations.newQuotation'),
    onPress: () => startDraft(),
  } as const;

  function renderList() {
    if (query.isError) {
      return <ErrorState onRetry={query.refetch} />;
    }
    if (quotations === undefined) {
      return <LoadingState />;
    }
    if (quotations.length > 0) {
      return (
        <QuotationList
          key={status}
          quotations={quotations}
          selectedId={paneQuotation?.id}
          onSelect={isWide ? setSelectedId : undefined}
          onEndReached={() =>
            quotations.length === limit && setFilter({...filter, limit: limit + PAGE_SIZE})
          }
        />
      );
    }
    return search.trim() !== '' || status !== null ? (
      <EmptyState
        icon="search-outline"
        tone="gray"
        title={t('quotations.list.noResultsTitle')}
        message={t('quotations.list.noResultsMessage')}
      />
    ) : (
      <EmptyState
        icon="document-text-outline"
        title={t('quotations.list.emptyTitle')}
        message={t(`quotations.list.${isAdmin ? 'adminEmptyMessage' : 'emptyMessage'}`)}
        action={isAdmin ? undefined : startAction}
      />
    );
  }

  const header = (
    <Header
      title={t(`quotations.list.${isAdmin ? 'adminTitle' : 'title'}`)}
      actions={!isAdmin && <HeaderButton {...startAction} />}
      search={
        <SearchField
          placeholder={t('quotations.list.search')}
          onChangeText={text => setFilter({status, search: text, limit: PAGE_SIZE})}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <View className="flex-1 flex-row justify-center">
        <View className={paneQuotation ? 'w-[42%] max-w-form' : 'max-w-content flex-1'}>
          <StatusFilter
            search={search}
            value={status}
            onChange={value => setFilter({search, status: value, limit: PAGE_SIZE})}
          />
          {renderList()}
        </View>
        {paneQuotation && (
          <Pane side="right" className="flex-1 border-l border-border">
            <QuotationLoader key={paneQuotation.id} quotationId={paneQuotation.id}>
              {details => <QuotationDetail details={details} />}
            </QuotationLoader>
          </Pane>
        )}
      </View>
    </Screen>
  );
}
