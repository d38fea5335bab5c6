import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';

import {markPullComplete} from '../sync/syncSlice';
import {cartApi} from './cartApi';

/** Reprices the open drafts after each pull. */
export function createRepricingMiddleware(): Middleware {
  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: markPullComplete,
    effect(_action, {dispatch}) {
      dispatch(cartApi.endpoints.refreshAllDrafts.initiate(undefined, {track: false}));
    },
  });
  return listener.middleware;
}
