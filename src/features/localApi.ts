import {createApi, fakeBaseQuery, type BaseQueryApi} from '@reduxjs/toolkit/query/react';

import type {Company, User} from '../api/types';
import {QuotationError, type QuotationErrorCode} from '../domain/quotation';
import type {Services} from '../services/Services';
import type {AppDispatch, RootState} from '../store';
import {getFailureReason, reportFailure, type FailureReason} from '../sync/failures';
import {SYNC_TABLE_NAMES} from '../sync/tables';
import type {Account, ThunkExtra} from './session/account';

/** The error of every endpoint. `code` is `storage_full` when the disk is full. */
export type LocalError = {code: FailureReason | QuotationErrorCode; message: string};

export type AccountContext = Account & {
  services: Services;
  user: User;
  company: Company;
  dispatch: AppDispatch;
  getState: () => RootState;
};

/**
 * Reads and writes the device database; each area injects its endpoints. A tag type is the name of
 * a table. Invalidation waits for running endpoints, so a long job belongs in a thunk.
 */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<LocalError>(),
  tagTypes: [...SYNC_TABLE_NAMES, 'mediaFiles'],
  endpoints: () => ({}),
});

/** Creates a `queryFn` that runs on the open account. An exception becomes a `LocalError`. */
export function withAccount<Result, Argument = void>(
  run: (context: AccountContext, argument: Argument) => Promise<Result>,
): (argument: Argument, api: BaseQueryApi) => Promise<{data: Result} | {error: LocalError}> {
  return async (argument, api) => {
    const {services, account} = api.extra as ThunkExtra;
    const getState = api.getState as () => RootState;
    const {user, company} = getState().session;
    if (account === null || user === null || company === null) {
      return {error: {code: 'cancelled', message: 'No account is open'}};
    }
    try {
      const context = {...account, services, user, company, dispatch: api.dispatch, getState};
      // RTK Query does not accept `data: undefined`, which a void mutation would give.
      return {data: ((await run(context, argument)) ?? null) as Result};
    } catch (error) {
      if (error instanceof QuotationError) {
        return {error: {code: error.code, message: error.message}};
      }
      reportFailure(services.crashReporter, api.endpoint, error);
      return {error: {code: getFailureReason(error), message: String(error)}};
    }
  };
}

/** Transactions run one at a time, so concurrent changes never overwrite each other. */
export function runInTransaction<Result>(
  context: AccountContext,
  run: (context: AccountContext) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(db => run({...context, db}));
}
