import {AppState} from 'react-native';

import type {NetworkState} from '../../services/NetworkService';
import type {AppThunk} from '../../store';
import {setIsOnline} from './syncSlice';
import {requestSync} from './syncThunks';

/** For the life of the store, syncs on a new connection and on return to the foreground. */
export function startSyncTriggers(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services: {network}}) => {
    let previousState: NetworkState = await network.getState();
    dispatch(setIsOnline(previousState.isConnected));

    network.onStateChange(state => {
      const isNewLink = !previousState.isConnected || previousState.isCellular !== state.isCellular;
      previousState = state;
      dispatch(setIsOnline(state.isConnected));
      if (state.isConnected && isNewLink) {
        dispatch(requestSync());
      }
    });

    AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(requestSync());
      }
    });
  };
}
