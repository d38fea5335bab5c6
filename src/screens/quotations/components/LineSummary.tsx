import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MediaImage} from '../../../components/MediaImage';
import {Text} from '../../../components/Text';
import {findDiscountedUnitPrice} from '../../../domain/discounts';
import {joinDetails} from '../../../domain/joinDetails';
import {formatMoney} from '../../../domain/money';
import type {LocalLine} from '../../../domain/quotation';
import {useIsLargeText} from '../../../hooks/useIsLargeText';

type Props = {line: LocalLine; currency: string};

function UnitPriceText({line, currency}: Props) {
  const {t} = useTranslation();
  const unitPrice = formatMoney(line.unitPrice, currency);
  const discountedPrice = findDiscountedUnitPrice(line);
  const unitSuffix = line.unit && `\u00A0/\u00A0${line.unit}`;

  if (line.blockedReason) {
    return (
      <Text variant="caption" weight="semibold" color="rose">
        {t(`quotations.blocked.${line.blockedReason}`, {currency})}
      </Text>
    );
  }
  if (discountedPrice === null) {
    return unitPrice + unitSuffix;
  }
  return (
    <>
      <Text variant="caption" color="textMuted" className="line-through">
        {unitPrice}
      </Text>
      {` ${formatMoney(discountedPrice, currency)}${unitSuffix}`}
    </>
  );
}

type SummaryProps = Props & {
  caption?: string | null;
  /** Enlarges the photo, adds the code and the second name, and leaves the total to its column. */
  isTableCell?: boolean;
};

/** A line's photo, name, unit price and total, with `caption` below the price. */
export function LineSummary({line, currency, caption, isTableCell = false}: SummaryProps) {
  const isLargeText = useIsLargeText();
  const pricePrefix = isTableCell ? line.variantName : line.variantName || line.code;

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <MediaImage
          url={line.imageUrl}
          size="thumbnail"
          className={clsx('rounded-input', isTableCell ? 'h-[72px] w-[72px]' : 'h-12 w-12')}
        />
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text
              weight="semibold"
              numberOfLines={2}
              className={isLargeText ? 'w-full' : 'grow basis-24'}>
              {line.productName}
            </Text>
            {!line.blockedReason && !isTableCell && (
              <Text weight="bold">{formatMoney(line.lineTotal, currency)}</Text>
            )}
          </View>
          {isTableCell && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {joinDetails(line.code, line.secondaryName)}
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {pricePrefix && `${pricePrefix} · `}
            <UnitPriceText line={line} currency={currency} />
          </Text>
          {caption ? (
            <Text variant="caption" weight="semibold" color="gray">
              {caption}
            </Text>
          ) : null}
        </View>
      </View>
      {line.note ? (
        <View className="rounded-lg bg-surface-raised px-2.5 py-1.5">
          <Text variant="caption" color="gray">
            {line.note}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
