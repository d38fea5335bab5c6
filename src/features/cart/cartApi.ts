import {deleteDraft} from '../../database/quotations';
import {type AccountContext, localApi, withAccount} from '../localApi';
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
  endpoints(builder) {
    // Transactions run one at a time, so concurrent changes never overwrite each other.
    function defineTransaction<Result, Argument = void>(
      run: (context: AccountContext, argument: Argument) => Promise<Result>,
    ) {
      return builder.mutation<Result, Argument>({
        queryFn: withAccount((context, argument) =>
          context.db.transaction().execute(db => run({...context, db}, argument)),
        ),
        invalidatesTags: ['quotations'],
      });
    }

    return {
      startDraft: defineTransaction(startDraft),
      addCartItems: defineTransaction(addCartItems),
      setCartClient: defineTransaction(setCartClient),
      editDraft: defineTransaction(editDraft),
      removeDraftLines: defineTransaction(removeDraftLines),
      duplicateQuotation: defineTransaction(duplicateQuotation),
      refreshDraft: defineTransaction(refreshDraft),
      refreshAllDrafts: defineTransaction(refreshAllDrafts),
      deleteDraft: defineTransaction(({db}, quotationId: string) => deleteDraft(db, quotationId)),
    };
  },
});
