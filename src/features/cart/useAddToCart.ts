import type {TFunction} from 'i18next';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import type {CartItem} from '../../domain/draftLines';
import {joinDetails} from '../../domain/joinDetails';
import {formatQuantity} from '../../domain/quantity';
import {useAppSelector} from '../hooks';
import {selectIsPresenting} from '../presentation/presentationSlice';
import {useToast} from '../toast/useToast';
import {useRunMutation} from '../useRunMutation';
import {cartApi} from './cartApi';
import type {CartAddition} from './draftOperations';

/** In presentation mode, it omits the client and what the cart already held. */
function describeAddition(
  {addedItems, lines, clientName}: CartAddition,
  isPresenting: boolean,
  t: TFunction,
): {title: string; message: string} {
  const [item] = addedItems;
  const [line] = lines;
  const clientText =
    !isPresenting && clientName && t('quotations.cart.forClient', {client: clientName});
  if (addedItems.length > 1 || item === undefined || line === undefined) {
    const title = t('quotations.cart.addedMany', {itemCount: addedItems.length});
    return {title, message: clientText || ''};
  }
  const lineQtyText =
    !isPresenting &&
    line.qty !== item.qty &&
    t('quotations.cart.lineQty', {qty: formatQuantity(line.qty)});
  const blockedText =
    line.blockedReason && t(`quotations.blocked.${line.blockedReason}`, {currency: item.currency});
  return {
    title: t('quotations.cart.added', {qty: formatQuantity(item.qty), name: line.name}),
    message: joinDetails(clientText, lineQtyText, blockedText),
  };
}

/**
 * Returns a function that adds items, shows a toast with Undo, and resolves to true on success.
 * The toast's message starts with notice.
 */
export function useAddToCart(): (items: CartItem[], notice?: string) => Promise<boolean> {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const runMutation = useRunMutation();
  const isPresenting = useAppSelector(selectIsPresenting);

  return useCallback(
    async (items, notice) => {
      const result = await runMutation(cartApi.endpoints.addCartItems, items);
      if (result === null) {
        return false;
      }
      const {quotationId, addedItems} = result.data;
      const undoAddition = () =>
        runMutation(cartApi.endpoints.editDraft, {
          quotationId,
          edit: {type: 'undoAddedItems', addedItems},
        });
      const {title, message} = describeAddition(result.data, isPresenting, t);
      showToast({
        title,
        message: joinDetails(notice, message),
        action: {label: t('common.undo'), onPress: undoAddition},
      });
      return true;
    },
    [isPresenting, runMutation, showToast, t],
  );
}
