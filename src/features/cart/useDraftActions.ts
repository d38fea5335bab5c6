import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useAppDispatch} from '../hooks';
import {useToast} from '../toast/useToast';
import {useRunMutation} from '../useRunMutation';
import {cartApi} from './cartApi';
import {activateDraft} from './cartSlice';

/** Each action makes a draft the cart and shows it. */
type DraftActions = {
  openDraft: (quotationId: string) => void;
  startDraft: (clientId?: string) => Promise<void>;
  /** Also serves Reorder. */
  duplicateQuotation: (quotationId: string) => Promise<void>;
};

export function useDraftActions(): DraftActions {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const runMutation = useRunMutation();

  function showCart() {
    navigation.navigate('Cart', undefined, {pop: true});
  }

  return {
    openDraft(quotationId) {
      dispatch(activateDraft(quotationId));
      showCart();
    },
    async startDraft(clientId) {
      if (await runMutation(cartApi.endpoints.startDraft, clientId ?? null)) {
        showCart();
      }
    },
    async duplicateQuotation(quotationId) {
      const result = await runMutation(cartApi.endpoints.duplicateQuotation, quotationId);
      if (result === null) {
        return;
      }
      showCart();
      showToast({
        title: t('quotations.duplicated'),
        message: result.data.hasChanges
          ? t('quotations.duplicatedChanged')
          : t('quotations.duplicatedUnchanged'),
      });
    },
  };
}
