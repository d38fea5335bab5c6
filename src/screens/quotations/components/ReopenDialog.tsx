import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {activateDraft} from '../../../features/cart/cartSlice';
import {useAppDispatch} from '../../../features/hooks';
import {signingApi} from '../../../features/quotations/signingApi';
import {useRunMutation} from '../../../features/useRunMutation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

type Props = {quotationId: string; onClose: () => void};

/** Asks, then clears the signature and replaces the current screen with the cart. */
export function ReopenDialog({quotationId, onClose}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const runMutation = useRunMutation();

  async function reopenQuotation() {
    onClose();
    if (await runMutation(signingApi.endpoints.reopenQuotation, quotationId)) {
      dispatch(activateDraft(quotationId));
      navigation.popTo('Cart');
    }
  }

  return (
    <ConfirmDialog
      destructive
      title={t('quotations.reopen.title')}
      message={t('quotations.reopen.message')}
      confirmLabel={t('quotations.reopen.confirm')}
      onConfirm={reopenQuotation}
      onCancel={onClose}
    />
  );
}
