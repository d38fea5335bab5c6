import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';

import type {NetworkService, NetworkState} from '../NetworkService';

export function createNetworkService(): NetworkService {
  // The reachability probe requests a Google URL that is blocked in mainland China. This call
  // discards existing listeners, so it comes before any subscription.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    getState: async () => toNetworkState(await NetInfo.fetch()),
    onStateChange: listener => NetInfo.addEventListener(state => listener(toNetworkState(state))),
    fetch: request => fetch(request),
  };
}

function toNetworkState({isConnected, type}: NetInfoState): NetworkState {
  // null means unknown, and must not block a request.
  return {isConnected: isConnected !== false, isCellular: type === 'cellular'};
}
