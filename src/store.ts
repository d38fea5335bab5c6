import {
  combineReducers,
  configureStore,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  FLUSH,
  PAUSE,
  PERSIST,
  persistReducer,
  persistStore,
  REHYDRATE,
  type Persistor,
} from 'redux-persist';

import {cartSlice} from './features/cart/cartSlice';
import {createRepricingMiddleware} from './features/cart/repricingMiddleware';
import {catalogSlice} from './features/catalog/catalogSlice';
import {revealedFieldsSlice} from './features/clients/revealedFieldsSlice';
import {librarySlice} from './features/library/librarySlice';
import {localApi} from './features/localApi';
import {presentationSlice} from './features/presentation/presentationSlice';
import {createPdfRetryMiddleware} from './features/quotations/pdfRetryMiddleware';
import {scannerSlice} from './features/scanning/scannerSlice';
import type {ThunkExtra} from './features/session/account';
import {endSession, sessionSlice} from './features/session/sessionSlice';
import {restoreSession} from './features/session/sessionThunks';
import {settingsSlice} from './features/settings/settingsSlice';
import {syncSlice} from './features/sync/syncSlice';
import {startSyncTriggers} from './features/sync/syncTriggers';
import type {KeyValueStorage} from './services/KeyValueStorage';
import type {Services} from './services/Services';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  persistor: Persistor;
  /** Resolves when `session.status` is no longer `restoring`. */
  ready: Promise<void>;
};

function resetOnSignOut<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(endSession.match(action) ? undefined : state, action);
}

function createRootReducer(storage: KeyValueStorage) {
  function persistSlice<State>(
    key: string,
    reducer: Reducer<State>,
    whitelist?: (keyof State & string)[],
  ) {
    // After its default timeout, redux-persist would overwrite a slow read with the initial state.
    return persistReducer({key, storage, whitelist, timeout: 0}, reducer);
  }

  return combineReducers({
    session: persistSlice('session', sessionSlice.reducer, ['user', 'region', 'isExpired']),
    sync: persistSlice('sync', syncSlice.reducer, ['images', 'imageFraction', 'attachments']),
    settings: persistSlice('settings', settingsSlice.reducer),
    scanner: persistSlice('scanner', scannerSlice.reducer),
    cart: persistSlice('cart', resetOnSignOut(cartSlice.reducer), [
      'activeQuotationId',
      'preferredCurrency',
    ]),
    catalog: persistSlice('catalog', resetOnSignOut(catalogSlice.reducer)),
    presentation: persistSlice('presentation', resetOnSignOut(presentationSlice.reducer)),
    revealedFields: resetOnSignOut(revealedFieldsSlice.reducer),
    library: resetOnSignOut(librarySlice.reducer),
    [localApi.reducerPath]: localApi.reducer,
  });
}

/** Creates the store, loads its persisted state and restores the session. */
export function createAppStore(services: Services): AppStore {
  const extraArgument: ThunkExtra = {services, account: null};
  // The development checks would walk every cached row on every action.
  const checkOptions = {ignoredPaths: [localApi.reducerPath], warnAfter: 1_000};
  const store = configureStore({
    reducer: createRootReducer(services.keyValueStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: checkOptions,
        serializableCheck: {...checkOptions, ignoredActions: [FLUSH, PAUSE, PERSIST, REHYDRATE]},
      }).concat(localApi.middleware, createRepricingMiddleware(), createPdfRetryMiddleware()),
  });

  const persistor = persistStore(store);
  const ready = waitForRehydration(persistor)
    .then(() => store.dispatch(startSyncTriggers()))
    .then(() => store.dispatch(restoreSession()));
  return {...store, persistor, ready};
}

function waitForRehydration(persistor: Persistor): Promise<void> {
  return new Promise(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
}

const storesByServices = new WeakMap<Services, AppStore>();

/** Returns the process's one store, which the app and the background task share. */
export function getAppStore(services: Services): AppStore {
  const store = storesByServices.get(services) ?? createAppStore(services);
  storesByServices.set(services, store);
  return store;
}
