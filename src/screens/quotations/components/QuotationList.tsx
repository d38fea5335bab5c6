import {FlashList} from '@shopify/flash-list';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {QuotationRow} from '../../../components/QuotationRow';
import {RowGroupItem} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';
import type {QuotationSummary} from '../../../database/quotationList';
import {useFormatters} from '../../../hooks/useFormatters';

const PAGE_PADDING = 16;

type Props = {
  quotations: QuotationSummary[];
  selectedId?: string;
  /** Replaces the navigation to the detail screen. A draft always opens in the cart. */
  onSelect?: (quotationId: string) => void;
  onEndReached: () => void;
};

/** Groups quotations, newest first, in one card per day. */
export function QuotationList({quotations, selectedId, onSelect, onEndReached}: Props) {
  const {formatDay} = useFormatters();
  const insets = useSafeAreaInsets();

  function getDayLabel(index: number): string {
    const quotation = quotations[index];
    return quotation ? formatDay(quotation.createdAt) : '';
  }

  function renderQuotation({item, index}: {item: QuotationSummary; index: number}) {
    const dayLabel = getDayLabel(index);
    const isFirst = dayLabel !== getDayLabel(index - 1);
    return (
      <View className="px-4">
        {isFirst && (
          <SectionLabel title={dayLabel} className={index === 0 ? 'mb-2 mt-1' : 'mb-2 mt-4'} />
        )}
        <RowGroupItem isFirst={isFirst} isLast={dayLabel !== getDayLabel(index + 1)}>
          <QuotationRow
            quotation={item}
            selected={item.id === selectedId}
            onPress={onSelect && item.status !== 'draft' ? () => onSelect(item.id) : undefined}
          />
        </RowGroupItem>
      </View>
    );
  }

  return (
    <FlashList
      data={quotations}
      keyExtractor={quotation => quotation.id}
      renderItem={renderQuotation}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{paddingBottom: insets.bottom + PAGE_PADDING}}
      onEndReached={onEndReached}
    />
  );
}
