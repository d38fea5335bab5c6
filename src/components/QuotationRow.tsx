import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {QuotationSummary} from '../database/quotationList';
import {joinDetails} from '../domain/joinDetails';
import {formatMoney} from '../domain/money';
import {useDraftActions} from '../features/cart/useDraftActions';
import {useCurrentUser} from '../features/session/useCurrentUser';
import {useFormatters} from '../hooks/useFormatters';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {Row} from './Row';
import {StatusBadge} from './StatusBadge';
import {Text} from './Text';

type Props = {
  quotation: QuotationSummary;
  /** `client` leads with the number, for a list of one client's quotations. */
  variant?: 'default' | 'client';
  selected?: boolean;
  /** By default, a draft opens in the cart and any other quotation in its detail screen. */
  onPress?: () => void;
};

export const QuotationRow = memo(function QuotationRowView({
  quotation,
  variant = 'default',
  selected,
  onPress,
}: Props) {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const {openDraft} = useDraftActions();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const user = useCurrentUser();
  const {id, number, status, ownerId, ownerName} = quotation;
  const labels =
    variant === 'client'
      ? {title: number, subtitle: formatDay(quotation.createdAt)}
      : {
          title: quotation.clientName ?? t('quotations.noClient'),
          subtitle: joinDetails(number, ownerId !== user.id && ownerName),
        };

  function openQuotation() {
    if (status === 'draft') {
      openDraft(id);
    } else {
      navigation.navigate('QuotationDetail', {quotationId: id});
    }
  }

  return (
    <Row
      {...labels}
      selected={selected}
      aria-selected={selected}
      trailing={null}
      details={
        <View className={isLargeText ? 'items-start gap-0.5' : 'items-end gap-0.5'}>
          <Text weight="bold">{formatMoney(quotation.total, quotation.currency)}</Text>
          <StatusBadge status={status} isRefused={quotation.isRefused} />
        </View>
      }
      onPress={onPress ?? openQuotation}
    />
  );
});
