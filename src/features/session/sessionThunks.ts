import {ApiSession} from '../../api/ApiSession';
import {sendRequest} from '../../api/http';
import {RequestError} from '../../api/RequestError';
import type {LoginRequest, LoginResponse, Region, User} from '../../api/types';
import {getCompany} from '../../database/company';
import {closeDatabase, openDatabase} from '../../database/connection';
import {getLastSyncAt} from '../../database/syncCursors';
import type {AppThunk} from '../../store';
import {reportFailure} from '../../sync/failures';
import {upsertServerRow} from '../../sync/serverRows';
import {SyncEngine} from '../../sync/SyncEngine';
import {localApi} from '../localApi';
import {createSyncListener} from '../sync/syncListener';
import {requestSync} from '../sync/syncThunks';
import {
  endSession,
  markRestoreFailed,
  markSessionExpired,
  markSessionRenewed,
  setRegion,
  startSession,
} from './sessionSlice';

function createApiSession(user: User): AppThunk<ApiSession> {
  return (dispatch, getState, {services}) =>
    new ApiSession({
      services,
      userId: user.id,
      getBaseUrl: () => services.config.serverUrls[getState().session.region],
      onExpired: () => dispatch(markSessionExpired()),
    });
}

/** Opens the user's own database and files. `login` is absent when a session is restored. */
function openAccount(user: User, login?: LoginResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const {services} = extra;
    const directory = `accounts/${user.id}`;
    const api = dispatch(createApiSession(user));
    const db = await openDatabase(services.sqlite, `account-${user.id}.sqlite`);
    try {
      if (login) {
        await upsertServerRow(db, 'company', login.company);
        await api.saveTokens(login);
      }
      const company = await getCompany(db);
      const lastSyncAt = await getLastSyncAt(db);
      const listener = createSyncListener(db, dispatch);
      const syncEngine = new SyncEngine({db, api, services, directory, listener});
      extra.account = {db, api, directory, syncEngine, downloadControllers: new Map()};
      dispatch(startSession({user, company, lastSyncAt}));
    } catch (error) {
      await closeDatabase(db);
      throw error;
    }
  };
}

/** Reopens the account that was signed in when the app last ran. Needs no connection. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const {user} = getState().session;
    if (user === null) {
      dispatch(endSession());
      return;
    }
    try {
      await dispatch(openAccount(user));
      dispatch(requestSync());
    } catch (error) {
      reportFailure(services.crashReporter, 'restoreSession', error);
      dispatch(markRestoreFailed());
    }
  };
}

/**
 * Signs in and starts a sync. It also renews an expired session, without closing the account.
 * Rejects on failure; pass the error to `getFailureReason`.
 */
export function signIn(credentials: LoginRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const {network, config} = extra.services;
    const login = await sendRequest(
      {network, baseUrl: config.serverUrls[credentials.region]},
      client => client.POST('/auth/login', {body: credentials}),
    );
    if (!login.accessToken) {
      throw new RequestError('invalid_response');
    }

    dispatch(setRegion(credentials.region));
    if (extra.account !== null && getState().session.user?.id === login.user.id) {
      await extra.account.api.saveTokens(login);
    } else {
      await dispatch(signOut());
      await dispatch(openAccount(login.user, login));
    }
    dispatch(markSessionRenewed());
    dispatch(requestSync());
  };
}

/** Closes the account. Its database and files, with any unsent work, stay for its next sign-in. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const {account} = extra;
    account?.api.close();
    await account?.syncEngine.stop();
    if (extra.account !== account) {
      return; // A concurrent sign-out has closed it.
    }

    const {user} = getState().session;
    account?.downloadControllers.forEach(controller => controller.abort());
    extra.account = null;
    dispatch(endSession());
    dispatch(localApi.util.resetApiState());
    if (account !== null) {
      await Promise.all([account.api.revokeTokens(), closeDatabase(account.db)]);
    } else if (user !== null) {
      // The user's database did not open, but the keychain still has the tokens.
      await dispatch(createApiSession(user)).revokeTokens();
    }
  };
}

/** Switches to the region's base URL. Both regions serve the same data, so nothing is reset. */
export function changeRegion(region: Region): AppThunk {
  return dispatch => {
    dispatch(setRegion(region));
    dispatch(requestSync());
  };
}

/** Asks the server to email a reset link. Resolves whether or not the address has an account. */
export function requestPasswordReset(email: string, region: Region): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services: {network, config}}) => {
    await sendRequest({network, baseUrl: config.serverUrls[region]}, client =>
      client.POST('/auth/password-reset', {body: {email}}),
    );
  };
}
