import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RowGroupItem} from '../../../components/RowGroup';
import {joinDetails} from '../../../domain/joinDetails';
import {formatQuantity} from '../../../domain/quantity';
import type {LocalLine, LocalQuotation} from '../../../domain/quotation';
import {describeLineDiscount} from './describeLineDiscount';
import {LineSummary} from './LineSummary';
import {QuotationTotals} from './QuotationTotals';
import {TextSection} from './TextSection';

const COLUMN_CLASS_NAME = 'w-full max-w-content self-center px-4';

type Props = {quotation: LocalQuotation; header?: ReactNode; footer?: ReactNode};

/** Scrolls `header`, a card of the lines and totals, the notes and terms, and `footer`. */
export function ReadOnlyLineList({quotation, header, footer}: Props) {
  const {t} = useTranslation();

  function renderLine({item: line, index}: {item: LocalLine; index: number}) {
    const quantity = `${formatQuantity(line.qty)} ${line.unit}`.trim();
    const caption = joinDetails(quantity, describeLineDiscount(line, t));
    return (
      <View className={COLUMN_CLASS_NAME}>
        <RowGroupItem isFirst={index === 0} isLast={false}>
          <View className="px-3.5 py-3">
            <LineSummary line={line} currency={quotation.currency} caption={caption} />
          </View>
        </RowGroupItem>
      </View>
    );
  }

  return (
    <FlashList
      data={quotation.lines}
      keyExtractor={line => line.skuId}
      renderItem={renderLine}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={<View className={COLUMN_CLASS_NAME}>{header}</View>}
      ListFooterComponent={
        <View className={`${COLUMN_CLASS_NAME} gap-3 pb-4`}>
          <RowGroupItem isFirst={quotation.lines.length === 0} isLast>
            <View className="px-3.5 py-3">
              <QuotationTotals quotation={quotation} />
            </View>
          </RowGroupItem>
          <TextSection title={t('quotations.details.notes')} text={quotation.notes} />
          <TextSection title={t('quotations.details.terms')} text={quotation.terms} />
          {footer}
        </View>
      }
    />
  );
}
