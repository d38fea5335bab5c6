import Big from 'big.js';
import {clsx} from 'clsx';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, useWindowDimensions, View} from 'react-native';

import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {QuantityStepper, type QuantityStepperHandle} from '../../../components/QuantityStepper';
import {RowGroupItem} from '../../../components/RowGroup';
import {SwipeableRow} from '../../../components/SwipeableRow';
import {Text} from '../../../components/Text';
import {findUsefulPriceBreak} from '../../../domain/draftPricing';
import {formatMoney} from '../../../domain/money';
import {formatQuantity, subtractQuantity} from '../../../domain/quantity';
import type {LocalLine} from '../../../domain/quotation';
import type {EditDraft} from '../../../features/cart/useEditDraft';
import {useCompany} from '../../../features/company/useCompany';
import {describeLineDiscount} from '../../quotations/components/describeLineDiscount';
import {LineSummary} from '../../quotations/components/LineSummary';

/** From this window width, at the default text size, a line's parts fit in one row. */
const TABLE_MIN_WIDTH = 1080;

type LineProps = {line: LocalLine; currency: string; editDraft: EditDraft};

/** The functions must keep their identity, so that a change renders only its own line. */
type Props = LineProps & {
  isFirst: boolean;
  isLast: boolean;
  registerStepper: (stepper: QuantityStepperHandle) => () => void;
  onOpen: (skuId: string) => void;
  onRemove: (skuIds: string[]) => void;
};

function PriceBreakHint({
  line,
  currency,
  editDraft,
  isIndented,
}: LineProps & {isIndented: boolean}) {
  const {t} = useTranslation();
  const priceBreak = findUsefulPriceBreak(line);

  if (priceBreak === null) {
    return null;
  }
  return (
    <Pressable
      role="button"
      className={clsx(
        '-mb-3 min-h-11 flex-row items-center gap-1.5 self-start active:opacity-60',
        isIndented && '-mt-3 ml-[84px]',
      )}
      onPress={() => editDraft({type: 'setLineQty', skuId: line.skuId, qty: priceBreak.minQty})}>
      <Icon name="trending-down-outline" size={16} color="accent" />
      <Text variant="caption" weight="semibold" color="accent" className="shrink">
        {t('quotations.cart.priceBreak', {
          qty: formatQuantity(subtractQuantity(priceBreak.minQty, line.qty)),
          price: formatMoney(priceBreak.unitPrice, currency),
        })}
      </Text>
    </Pressable>
  );
}

export const CartLine = memo(function CartLineView({
  line,
  currency,
  editDraft,
  isFirst,
  isLast,
  registerStepper,
  onOpen,
  onRemove,
}: Props) {
  const {t} = useTranslation();
  const {allowDiscountEdit} = useCompany();
  const {width, fontScale} = useWindowDimensions();
  const isTableRow = width / fontScale >= TABLE_MIN_WIDTH;
  const {skuId, name, catalogState} = line;
  const discountText = describeLineDiscount(line, t);
  const removeAction = {
    label: t('common.remove'),
    icon: 'trash-outline',
    onPress: () => onRemove([skuId]),
  } as const;
  const discountAction = {
    label: discountText ?? t('quotations.cart.discount'),
    icon: allowDiscountEdit ? 'pricetag-outline' : 'lock-closed-outline',
    variant: discountText ? 'outlined' : 'muted',
    disabled: !allowDiscountEdit,
    onPress: () => onOpen(skuId),
  } as const;
  const chipAction = line.blockedReason ? removeAction : discountAction;

  // The change is relative, so a second tap counts even before the first is displayed.
  function changeQty(qty: string) {
    editDraft({type: 'adjustLineQty', skuId, qtyDelta: new Big(qty).minus(line.qty).toFixed()});
  }

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      {/* The key keeps a recycled row from inheriting another line's swipe or typed quantity. */}
      <SwipeableRow key={skuId} actions={[{...removeAction, tone: 'rose'}]}>
        <View className="px-3.5 py-3">
          <View className={clsx('gap-2', isTableRow && 'flex-row items-center')}>
            <Pressable
              role="button"
              accessibilityHint={t('quotations.discount.lineTitle')}
              className={clsx('active:opacity-60', isTableRow && 'flex-1')}
              onPress={() => onOpen(skuId)}>
              <LineSummary
                line={line}
                currency={currency}
                caption={catalogState?.promotionName}
                isTableCell={isTableRow}
              />
            </Pressable>
            <View
              className={clsx(
                'flex-row flex-wrap items-center gap-x-2',
                isTableRow && 'min-w-[280px]',
              )}>
              {catalogState && (
                <QuantityStepper
                  ref={registerStepper}
                  name={name}
                  value={line.qty}
                  minBatch={catalogState.minBatch}
                  onChange={changeQty}
                />
              )}
              <Chip
                {...chipAction}
                aria-label={t('quotations.cart.lineAction', {action: chipAction.label, name})}
                className="ml-auto"
              />
            </View>
            {isTableRow && (
              <Text variant="large" weight="bold" className="min-w-28 text-right">
                {!line.blockedReason && formatMoney(line.lineTotal, currency)}
              </Text>
            )}
          </View>
          <PriceBreakHint
            line={line}
            currency={currency}
            editDraft={editDraft}
            isIndented={isTableRow}
          />
        </View>
      </SwipeableRow>
    </RowGroupItem>
  );
});
