import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/Chip';
import {HeaderButton} from '../../../components/HeaderButton';
import {OptionSheet} from '../../../components/OptionSheet';
import {PRODUCT_SORT_ORDERS} from '../../../database/productOrdering';
import {
  DISPLAY_MODES,
  selectCatalogPreferences,
  setDisplayMode,
  setSortOrder,
} from '../../../features/catalog/catalogSlice';
import {useAppDispatch, useAppSelector} from '../../../features/hooks';

const DISPLAY_MODE_ICONS = {
  grid: 'grid-outline',
  list: 'list-outline',
  large: 'image-outline',
} as const;

export function SortMenu({variant}: {variant: 'header' | 'chip'}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {sortOrder} = useAppSelector(selectCatalogPreferences);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('catalog.sort.title');
  const buttonProps = {icon: 'swap-vertical-outline', onPress: () => setIsOpen(true)} as const;

  return (
    <>
      {variant === 'header' ? (
        <HeaderButton label={title} {...buttonProps} />
      ) : (
        <Chip
          label={t(`catalog.sort.${sortOrder}`)}
          aria-label={title}
          className="ml-2 mr-4"
          {...buttonProps}
        />
      )}
      {isOpen && (
        <OptionSheet
          title={title}
          options={PRODUCT_SORT_ORDERS.map(value => ({value, label: t(`catalog.sort.${value}`)}))}
          value={sortOrder}
          onSelect={value => dispatch(setSortOrder(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DisplayModeMenu() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {displayMode} = useAppSelector(selectCatalogPreferences);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('catalog.display.title');

  return (
    <>
      <HeaderButton
        icon={DISPLAY_MODE_ICONS[displayMode]}
        size={22}
        label={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={DISPLAY_MODES.map(value => ({
            value,
            label: t(`catalog.display.${value}`),
            icon: DISPLAY_MODE_ICONS[value],
          }))}
          value={displayMode}
          onSelect={value => dispatch(setDisplayMode(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
