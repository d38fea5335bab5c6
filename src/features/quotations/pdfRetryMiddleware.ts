import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';

import {selectUnsentPdfs} from '../../database/unsentWork';
import type {AppDispatch, AppThunk} from '../../store';
import {reportFailure} from '../../sync/failures';
import {requireAccount} from '../session/account';
import {markPullComplete} from '../sync/syncSlice';
import {prepareQuotationPdf} from './quotationPdf';

function prepareUnsentPdfs(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, extra) => {
    const rows = await selectUnsentPdfs(requireAccount(extra).db).select('id').execute();
    for (const {id} of rows) {
      await dispatch(prepareQuotationPdf(id)).catch(error =>
        reportFailure(extra.services.crashReporter, 'prepareUnsentPdfs', error),
      );
    }
  };
}

/** After each pull, prints the PDFs of the quotations that were submitted without one. */
export function createPdfRetryMiddleware(): Middleware {
  const listener = createListenerMiddleware<unknown, AppDispatch>();
  listener.startListening({
    actionCreator: markPullComplete,
    async effect(_action, {dispatch, subscribe, unsubscribe}) {
      // A failing print can take a minute. The pulls during it must not queue further attempts.
      unsubscribe();
      await dispatch(prepareUnsentPdfs()).finally(subscribe);
    },
  });
  return listener.middleware;
}
