import {useAppDispatch} from '../hooks';
import {useRunMutation} from '../useRunMutation';
import {cartApi} from './cartApi';
import {setPreferredCurrency} from './cartSlice';
import {useCartId} from './useCart';

/** Returns a function that sets the currency of the cart, and of the drafts started after it. */
export function useSetCartCurrency(): (currency: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const runMutation = useRunMutation();
  const quotationId = useCartId();

  return async currency => {
    dispatch(setPreferredCurrency(currency));
    if (quotationId !== null) {
      await runMutation(cartApi.endpoints.editDraft, {
        quotationId,
        edit: {type: 'changeCurrency', currency},
      });
    }
  };
}
