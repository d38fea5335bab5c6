import {useEffect} from 'react';

import type {Unsubscribe} from '../../services/Unsubscribe';
import type {AppThunk, RootState} from '../../store';
import {useAppDispatch, useAppSelector} from '../hooks';
import {requireAccount} from '../session/account';
import {selectRegion, selectUser} from '../session/sessionSlice';
import {requestSync} from '../sync/syncThunks';

/** A message only starts a sync. The pulled rows decide the badges and the notifications. */
function connectPush(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, extra) => {
    const {api} = requireAccount(extra);
    const {push} = extra.services;
    const pullChanges = () => dispatch(requestSync());
    const removeListener = push.onMessage(pullChanges);
    const unregister = push.register({
      serverUrl: api.getBaseUrl(),
      getAccessToken: async () => (await api.refreshTokens()).accessToken,
      onReconnect: pullChanges,
    });
    return () => {
      removeListener();
      unregister();
    };
  };
}

function selectCanConnect({session, sync}: RootState): boolean {
  return session.status === 'signedIn' && !session.isExpired && sync.isOnline;
}

/** Listens for the server's document events while a user is signed in and online. */
export function usePushConnection(): void {
  const dispatch = useAppDispatch();
  const canConnect = useAppSelector(selectCanConnect);
  const userId = useAppSelector(selectUser)?.id;
  const region = useAppSelector(selectRegion);

  useEffect(
    () => (canConnect ? dispatch(connectPush()) : undefined),
    [canConnect, userId, region, dispatch],
  );
}
