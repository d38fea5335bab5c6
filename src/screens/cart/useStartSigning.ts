import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {cartApi} from '../../features/cart/cartApi';
import {useToast} from '../../features/toast/useToast';
import {useRunMutation} from '../../features/useRunMutation';
import {useAppNavigation} from '../../navigation/useAppNavigation';

/**
 * Returns a function that reprices a draft and opens Signature. After a change, such as a
 * promotion that has just ended, it stays in the cart so that the user sees the notice first.
 */
export function useStartSigning(): (quotationId: string) => Promise<void> {
  const {t} = useTranslation();
  const {showToast, hideToast} = useToast();
  const navigation = useAppNavigation();
  const runMutation = useRunMutation();

  return async quotationId => {
    const result = await runMutation(cartApi.endpoints.refreshDraft, quotationId);
    if (result?.data.hasChanges) {
      showToast({
        type: 'warning',
        title: t('quotations.cart.updatedBeforeSigning'),
        message: t('quotations.cart.updatedBeforeSigningHint'),
      });
    } else if (result !== null) {
      hideToast();
      Keyboard.dismiss();
      navigation.navigate('Signature', {quotationId});
    }
  };
}
