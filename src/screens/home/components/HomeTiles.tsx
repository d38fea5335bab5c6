import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isNewOrUpdated} from '../../../domain/document';
import {formatMoney} from '../../../domain/money';
import {useCart, useIsCartError} from '../../../features/cart/useCart';
import {useCountProductsQuery} from '../../../features/catalog/catalogApi';
import {useCountActiveClientsQuery} from '../../../features/clients/clientsApi';
import {useAppSelector} from '../../../features/hooks';
import {useListDocumentsQuery} from '../../../features/library/libraryApi';
import {useGetQuotationTotalsQuery} from '../../../features/quotations/quotationsApi';
import {useCurrentUser} from '../../../features/session/useCurrentUser';
import {useGetUnsentCountsQuery} from '../../../features/sync/syncApi';
import {
  selectIsSyncing,
  selectLastSyncAt,
  selectSyncFailures,
  selectSyncStatus,
} from '../../../features/sync/syncSlice';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {Tile} from './Tile';

function CatalogTile() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: count, isError} = useCountProductsQuery();

  return (
    <Tile
      icon="grid-outline"
      tone="accent"
      title={t('catalog.title')}
      subtitle={count === undefined ? undefined : t('home.productCount', {count})}
      isError={isError}
      onPress={() => navigation.navigate('Catalog')}
    />
  );
}

function CartTile() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const cart = useCart();
  const isError = useIsCartError();
  const subtitle =
    cart === null || cart.lines.length === 0
      ? t('home.emptyCart')
      : t('home.cartSummary', {
          count: cart.lines.length,
          total: formatMoney(cart.total, cart.currency),
        });

  return (
    <Tile
      icon="cart-outline"
      tone="amber"
      title={t('quotations.cart.title')}
      subtitle={subtitle}
      isError={isError}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}

function QuotationsTile() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  // Each change in the cart repeats both queries. Their fetching state must not render the tile.
  const {counts, isError} = useGetQuotationTotalsQuery(undefined, {
    selectFromResult: result => ({counts: result.data, isError: result.isError}),
  });
  const {unsentCount} = useGetUnsentCountsQuery(undefined, {
    selectFromResult: ({data}) => ({unsentCount: data?.quotations ?? 0}),
  });
  const {totalCount = 0, draftCount = 0} = counts ?? {};
  const subtitle =
    draftCount > 0
      ? t('home.draftCount', {count: draftCount})
      : t('home.quotationCount', {count: totalCount});

  return (
    <Tile
      icon="document-text-outline"
      tone="blue"
      title={isAdmin ? t('quotations.list.adminTitle') : t('quotations.list.title')}
      subtitle={counts && subtitle}
      isError={isError}
      badge={
        unsentCount > 0
          ? {label: t('home.unsentCount', {count: unsentCount}), tone: 'amber'}
          : undefined
      }
      onPress={() => navigation.navigate('Quotations')}
    />
  );
}

function ClientsTile() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: count, isError} = useCountActiveClientsQuery();

  return (
    <Tile
      icon="people-outline"
      tone="violet"
      title={t('clients.title')}
      subtitle={count === undefined ? undefined : t('home.clientCount', {count})}
      isError={isError}
      onPress={() => navigation.navigate('Clients')}
    />
  );
}

function LibraryTile() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: documents, isError} = useListDocumentsQuery();
  const changedCount = documents?.filter(isNewOrUpdated).length ?? 0;

  return (
    <Tile
      icon="library-outline"
      tone="rose"
      title={t('library.title')}
      subtitle={documents && t('library.documentCount', {count: documents.length})}
      isError={isError}
      badge={
        changedCount > 0
          ? {label: t('library.changedCount', {count: changedCount}), tone: 'rose'}
          : undefined
      }
      onPress={() => navigation.navigate('Library', {})}
    />
  );
}

function useSyncBadge() {
  const {t} = useTranslation();
  const failureCount = useAppSelector(selectSyncFailures).length;
  const isPaused = useAppSelector(state => {
    const {error, downloadBlock} = selectSyncStatus(state);
    return error !== null || downloadBlock !== null;
  });

  if (failureCount > 0) {
    return {label: t('home.failureCount', {count: failureCount}), tone: 'rose'} as const;
  }
  return isPaused ? ({label: t('home.paused'), tone: 'amber'} as const) : undefined;
}

function SyncTile() {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const isSyncing = useAppSelector(selectIsSyncing);
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  const badge = useSyncBadge();
  const lastSyncText =
    lastSyncAt === null
      ? undefined
      : t('home.syncedAt', {time: formatRelativeTime(lastSyncAt, now)});

  return (
    <Tile
      icon="sync-outline"
      tone="green"
      title={t('sync.title')}
      subtitle={isSyncing ? t('sync.syncing') : lastSyncText}
      badge={badge}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

const TILE_COMPONENTS = [CatalogTile, CartTile, QuotationsTile, ClientsTile, LibraryTile, SyncTile];

// Each is below its exact share, so that rounding to pixels cannot wrap the last column.
const COLUMN_CLASS_NAMES = {1: 'w-full', 2: 'w-2/5', 3: 'w-[30%]'};

export function HomeTiles({columnCount}: {columnCount: keyof typeof COLUMN_CLASS_NAMES}) {
  return (
    <View className="-m-1.5 grow flex-row flex-wrap content-stretch">
      {TILE_COMPONENTS.map((TileComponent, index) => (
        <View key={index} className={clsx('grow p-1.5', COLUMN_CLASS_NAMES[columnCount])}>
          <TileComponent />
        </View>
      ))}
    </View>
  );
}
