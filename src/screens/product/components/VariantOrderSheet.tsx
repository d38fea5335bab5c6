import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Sku} from '../../../api/types';
import {Button} from '../../../components/Button';
import {ListSheet} from '../../../components/ListSheet';
import {QuantityStepper, type QuantityStepperHandle} from '../../../components/QuantityStepper';
import {Row} from '../../../components/Row';
import type {ProductDetails} from '../../../database/productDetails';
import {joinDetails} from '../../../domain/joinDetails';
import {formatMoney} from '../../../domain/money';
import {calculateOrderTotals} from '../../../domain/pricing';
import {formatQuantity} from '../../../domain/quantity';
import {getVariantName} from '../../../domain/variants';
import {useAddToCart} from '../../../features/cart/useAddToCart';
import {useCartCurrency} from '../../../features/cart/useCart';
import {useToast} from '../../../features/toast/useToast';
import {describeRounding} from '../quantityText';
import {useSkuPricing} from '../useSkuPricing';

type Props = {details: ProductDetails; onClose: () => void};

/** Lists every SKU of a product with a stepper, and adds the chosen quantities in one step. */
export function VariantOrderSheet({details, onClose}: Props) {
  const {t} = useTranslation();
  const {product, skus} = details;
  const {showToast} = useToast();
  const addToCart = useAddToCart();
  const currency = useCartCurrency();
  const priceSku = useSkuPricing(details);
  const steppersRef = useRef(new Map<string, QuantityStepperHandle | null>());
  const [qtyBySkuId, setQtyBySkuId] = useState<Partial<Record<string, string>>>({});
  const [isAdding, setIsAdding] = useState(false);

  const getQty = (sku: Sku) => qtyBySkuId[sku.id] ?? '0';
  const chosenSkus = skus.filter(sku => getQty(sku) !== '0');
  const {total} = calculateOrderTotals(
    chosenSkus.flatMap(sku => priceSku(sku, getQty(sku)).total ?? []),
    '0',
  );

  async function handleAdd() {
    const items = [];
    let notice: string | undefined;
    for (const sku of skus) {
      const stepper = steppersRef.current.get(sku.id);
      const entry = stepper ? stepper.commitText() : {qty: getQty(sku), wasRounded: false};
      if (entry === null) {
        return;
      }
      if (entry.qty !== '0') {
        items.push({skuId: sku.id, qty: entry.qty});
        notice ??= describeRounding(entry, t);
      }
    }
    if (items.length === 0) {
      showToast({type: 'info', title: t('catalog.variants.empty')});
      return;
    }
    setIsAdding(true);
    const wasAdded = await addToCart(items, notice);
    setIsAdding(false);
    if (wasAdded) {
      onClose();
    }
  }

  function renderRow(sku: Sku) {
    const name = getVariantName(sku, product.attributes);
    const {currentTier, cartQty} = priceSku(sku, getQty(sku));
    return (
      <Row
        title={name}
        subtitle={joinDetails(
          currentTier
            ? formatMoney(currentTier.unitPrice, currency)
            : t('catalog.price.missing', {currency}),
          cartQty !== '0' && t('catalog.price.inQuote', {qty: formatQuantity(cartQty)}),
        )}
        trailing={
          <QuantityStepper
            ref={stepper => {
              steppersRef.current.set(sku.id, stepper);
            }}
            allowZero
            name={name}
            value={getQty(sku)}
            minBatch={product.minBatch}
            onChange={qty => setQtyBySkuId(quantities => ({...quantities, [sku.id]: qty}))}
          />
        }
      />
    );
  }

  const addLabel =
    chosenSkus.length === 0
      ? t('catalog.product.addUnpriced')
      : t('catalog.variants.add', {count: chosenSkus.length, total: formatMoney(total, currency)});

  return (
    <ListSheet
      title={product.name}
      items={skus}
      getKey={sku => sku.id}
      renderRow={renderRow}
      footer={<Button className="flex-1" label={addLabel} loading={isAdding} onPress={handleAdd} />}
      hasChanges={chosenSkus.length > 0}
      onClose={onClose}
    />
  );
}
