import {clsx} from 'clsx';
import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Banner} from '../../../components/Banner';
import {CurrencySheet} from '../../../components/CurrencySheet';
import {SectionLabel} from '../../../components/SectionLabel';
import {Text} from '../../../components/Text';
import {formatMoney} from '../../../domain/money';
import {calculateSavingPercent, type PriceTier} from '../../../domain/priceTiers';
import {formatQuantity, subtractQuantity} from '../../../domain/quantity';
import {useCompany} from '../../../features/company/useCompany';
import {useAppSelector} from '../../../features/hooks';
import {selectIsPresenting} from '../../../features/presentation/presentationSlice';
import type {SkuSelection} from '../useSkuSelection';

/** Describes the orderable quantities of tier, such as "12–96" or "108 and up". */
function describeRange(tier: PriceTier, {tiers, product}: SkuSelection, t: TFunction): string {
  const minQty = formatQuantity(tier.minQty);
  const nextTier = tiers[tiers.indexOf(tier) + 1];
  if (nextTier === undefined) {
    return t('catalog.price.andUp', {qty: minQty});
  }
  const maxQty = formatQuantity(subtractQuantity(nextTier.minQty, product.minBatch));
  return minQty === maxQty ? minQty : `${minQty}–${maxQty}`;
}

/** A press sets the quantity that brings the cart's line to the tier. */
function TierCell({tier, selection}: {tier: PriceTier; selection: SkuSelection}) {
  const {t} = useTranslation();
  const {tiers, currentTier, currency, cartQty, setQty} = selection;
  const [firstTier = tier] = tiers;
  const isCurrent = tier === currentTier;
  const percent = calculateSavingPercent(firstTier.unitPrice, tier.unitPrice);

  return (
    <Pressable
      role="button"
      aria-selected={isCurrent}
      className={clsx(
        'grow basis-2/5 rounded-button border px-3.5 py-2.5 active:opacity-70',
        isCurrent ? 'border-accent bg-accent-soft' : 'border-border bg-surface',
      )}
      onPress={() => setQty(subtractQuantity(tier.minQty, cartQty))}>
      <Text variant="caption" color={isCurrent ? 'gray' : 'textMuted'}>
        {describeRange(tier, selection, t)}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text weight="bold" color={isCurrent ? 'accent' : 'text'}>
          {formatMoney(tier.unitPrice, currency)}
        </Text>
        {percent > 0 && (
          <Text variant="caption" weight="semibold" color="accent">
            {t('catalog.price.saving', {percent})}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export function PriceTable({selection}: {selection: SkuSelection}) {
  const {t} = useTranslation();
  const {currencies} = useCompany();
  const isPresenting = useAppSelector(selectIsPresenting);
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const {tiers, currentTier, currency, cartQty} = selection;
  const hasRanges = tiers.some(tier => tier !== currentTier);
  const canChooseCurrency = currencies.length > 1 && !isPresenting;
  const currencyAction = {
    label: currency,
    icon: 'chevron-down',
    onPress: () => setIsChoosingCurrency(true),
  } as const;

  return (
    <View className="gap-2">
      {(hasRanges || canChooseCurrency) && (
        <>
          <SectionLabel
            title={t(hasRanges ? 'catalog.price.tiersTitle' : 'catalog.price.title')}
            action={canChooseCurrency ? currencyAction : undefined}
          />
          <View className="flex-row flex-wrap gap-2.5">
            {tiers.map(tier => (
              <TierCell key={tier.minQty} tier={tier} selection={selection} />
            ))}
          </View>
        </>
      )}
      {tiers.length === 0 && <Banner rounded message={t('catalog.price.missingHint')} />}
      {cartQty !== '0' && (
        <Text variant="caption" color="textMuted">
          {t(hasRanges ? 'catalog.price.inQuoteCounted' : 'catalog.price.inQuote', {
            qty: formatQuantity(cartQty),
          })}
        </Text>
      )}
      {isChoosingCurrency && <CurrencySheet onClose={() => setIsChoosingCurrency(false)} />}
    </View>
  );
}
