import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/EmptyState';
import type {ProductFilter} from '../../../database/productSearch';
import {useAppSelector} from '../../../features/hooks';
import {selectIsPresenting} from '../../../features/presentation/presentationSlice';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

type Props = {filter: ProductFilter; onClearFilters: () => void; onClearQuery: () => void};

export function NoProducts({
  filter: {query, categoryId, tagIds = []},
  onClearFilters,
  onClearQuery,
}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isPresenting = useAppSelector(selectIsPresenting);
  const hasFilters = Boolean(categoryId) || tagIds.length > 0;

  if (!query && !hasFilters) {
    const syncAction = {
      label: t('catalog.empty.action'),
      onPress: () => navigation.navigate('Sync'),
    };
    return (
      <EmptyState
        icon="grid-outline"
        title={t('catalog.empty.title')}
        message={t('catalog.empty.message')}
        action={isPresenting ? undefined : syncAction}
      />
    );
  }
  const clearFiltersLabel = t(query ? 'catalog.noResults.searchAll' : 'catalog.noResults.showAll');
  return (
    <EmptyState
      icon="search-outline"
      tone="gray"
      title={t('catalog.noResults.title')}
      message={
        query ? t('catalog.noResults.queryMessage', {query}) : t('catalog.noResults.filterMessage')
      }
      action={
        hasFilters
          ? {label: clearFiltersLabel, onPress: onClearFilters}
          : {label: t('common.clearSearch'), onPress: onClearQuery}
      }
    />
  );
}
