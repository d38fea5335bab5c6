import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useFindProductDetailsQuery} from '../../features/catalog/catalogApi';
import type {ScreenProps} from '../../navigation/types';
import {ScanReceiver} from '../scanner/ScanReceiver';
import {ProductSkeleton} from './components/ProductSkeleton';
import {ProductView} from './components/ProductView';

function ProductContent({productId}: {productId: string}) {
  const {t} = useTranslation();
  const {data: details, isError, refetch} = useFindProductDetailsQuery(productId);

  if (details) {
    return <ProductView details={details} />;
  }
  if (details === undefined && !isError) {
    return <ProductSkeleton />;
  }
  return (
    <Screen header={<Header title={t('catalog.product.title')} />}>
      {isError ? (
        <ErrorState onRetry={refetch} />
      ) : (
        <EmptyState
          icon="cube-outline"
          tone="gray"
          title={t('catalog.product.removedTitle')}
          message={t('catalog.product.removedMessage')}
        />
      )}
    </Screen>
  );
}

export function ProductScreen({route}: ScreenProps<'Product'>) {
  return (
    <>
      <ProductContent productId={route.params.productId} />
      <ScanReceiver />
    </>
  );
}
