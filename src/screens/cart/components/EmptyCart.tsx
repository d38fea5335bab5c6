import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BottomBar} from '../../../components/BottomBar';
import {EmptyState} from '../../../components/EmptyState';
import {AddProductButtons} from './AddProductButtons';

export function EmptyCart({clientCard}: {clientCard: ReactNode}) {
  const {t} = useTranslation();

  return (
    <>
      <View className="w-full max-w-content self-center px-4 pt-3">{clientCard}</View>
      <EmptyState
        icon="cart-outline"
        title={t('quotations.cart.emptyTitle')}
        message={t('quotations.cart.emptyMessage')}
      />
      <BottomBar>
        <AddProductButtons isPrimary />
      </BottomBar>
    </>
  );
}
