import {deleteDraft} from '../../database/quotations';
import {type AccountContext, localApi, runInTransaction, withAccount} from '../localApi';
import {
  addCartItems,
  duplicateQuotation,
  editDraft,
  refreshAllDrafts,
  refreshDraft,
  removeDraftLines,
  setCartClient,
  startDraft,
} from './draftOperations';

export const cartApi = localApi.injectEndpoints({
  endpoints: build => {
    function defineWrite<Result, Argument = void>(
      write: (context: AccountContext, argument: Argument) => Promise<Result>,
    ) {
      return build.mutation<Result, Argument>({
        queryFn: withAccount((context, argument) =>
          runInTransaction(context, transaction => write(transaction, argument)),
        ),
        invalidatesTags: ['quotations'],
      });
    }

    return {
      startDraft: defineWrite(startDraft),
      addCartItems: defineWrite(addCartItems),
      setCartClient: defineWrite(setCartClient),
      editDraft: defineWrite(editDraft),
      removeDraftLines: defineWrite(removeDraftLines),
      duplicateQuotation: defineWrite(duplicateQuotation),
      refreshDraft: defineWrite(refreshDraft),
      refreshAllDrafts: defineWrite(refreshAllDrafts),
      deleteDraft: defineWrite(({db}, quotationId: string) => deleteDraft(db, quotationId)),
    };
  },
});
