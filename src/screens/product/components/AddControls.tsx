import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {QuantityStepper, type QuantityStepperHandle} from '../../../components/QuantityStepper';
import {formatMoney} from '../../../domain/money';
import {useAddToCart} from '../../../features/cart/useAddToCart';
import {hideSoftKeyboard} from '../../../features/scanning/hideSoftKeyboard';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {describeRounding} from '../quantityText';
import type {SkuSelection} from '../useSkuSelection';

type Props = {selection: SkuSelection; onAdded?: () => void};

/** The quantity stepper and the Add button, for a row. */
export function AddControls({
  selection: {product, sku, qty, setQty, total, currency},
  onAdded,
}: Props) {
  const {t} = useTranslation();
  const addToCart = useAddToCart();
  const isNarrow = useIsNarrowLayout();
  const hasOwnRow = useIsLargeText();
  const labelKey = isNarrow && !hasOwnRow ? 'catalog.product.addStacked' : 'catalog.product.add';
  const stepperRef = useRef<QuantityStepperHandle>(null);

  async function handleAdd() {
    const entry = stepperRef.current?.commitText();
    if (entry && (await addToCart([{skuId: sku.id, qty: entry.qty}], describeRounding(entry, t)))) {
      hideSoftKeyboard();
      onAdded?.();
    }
  }

  return (
    <>
      <QuantityStepper
        ref={stepperRef}
        name={product.name}
        value={qty}
        minBatch={product.minBatch}
        onChange={setQty}
      />
      <Button
        label={
          total === null
            ? t('catalog.product.addUnpriced')
            : t(labelKey, {total: formatMoney(total, currency)})
        }
        onPress={handleAdd}
      />
    </>
  );
}
