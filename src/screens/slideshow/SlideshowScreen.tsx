import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {BusyState} from '../../components/BusyState';
import {DarkScreen} from '../../components/DarkScreen';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {useSearchProductsQuery} from '../../features/catalog/catalogApi';
import {useProductOrdering} from '../../features/catalog/useProductOrdering';
import {useCompany} from '../../features/company/useCompany';
import type {ScreenProps} from '../../navigation/types';
import {useServices} from '../../services/ServicesContext';
import {ScanReceiver} from '../scanner/ScanReceiver';
import {SlideshowPlayer} from './components/SlideshowPlayer';

export function SlideshowScreen({route}: ScreenProps<'Slideshow'>) {
  const {t} = useTranslation();
  const {system} = useServices();
  const company = useCompany();
  const search = {...route.params, ...useProductOrdering(), requiresImage: true};
  const {data: results, isError, refetch} = useSearchProductsQuery(search);

  useEffect(() => system.keepScreenAwake(), [system]);

  function renderContent() {
    if (results === undefined) {
      return isError ? (
        <ErrorState onRetry={refetch} />
      ) : (
        <BusyState message={t('common.loading')} />
      );
    }
    if (results.rowIds.length === 0) {
      return (
        <EmptyState
          icon="images-outline"
          tone="gray"
          title={t('catalog.slideshow.emptyTitle')}
          message={t('catalog.slideshow.emptyMessage')}
        />
      );
    }
    return <SlideshowPlayer results={results} />;
  }

  return (
    <DarkScreen title={company.name}>
      {renderContent()}
      <ScanReceiver />
    </DarkScreen>
  );
}
