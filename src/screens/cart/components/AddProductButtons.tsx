import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

/** The two ways to add a line, for a row. `isPrimary` makes them the screen's main action. */
export const AddProductButtons = memo(function AddProductButtonsView({
  isPrimary = false,
}: {
  isPrimary?: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const size = isPrimary ? 'regular' : 'small';

  return (
    <>
      <Button
        variant="secondary"
        size={size}
        icon="barcode-outline"
        label={t('quotations.cart.scan')}
        onPress={() => navigation.navigate('CameraScanner')}
      />
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        size={size}
        icon="add"
        label={t('quotations.cart.addProducts')}
        onPress={() => navigation.navigate('Catalog', undefined, {pop: true})}
      />
    </>
  );
});
