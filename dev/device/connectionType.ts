import {useSyncExternalStore} from 'react';

import type {NetworkState} from '../../src/services/NetworkService';
import type {FakeNetwork} from '../standIns/FakeNetwork';

export type ConnectionType = 'wifi' | 'cellular' | 'offline';

export const networkStates: Record<ConnectionType, NetworkState> = {
  wifi: {isConnected: true, isCellular: false},
  cellular: {isConnected: true, isCellular: true},
  offline: {isConnected: false, isCellular: false},
};

export const connectionIcons = {wifi: 'wifi', cellular: 'cellular', offline: 'airplane'} as const;

export function useConnectionType(network: FakeNetwork): ConnectionType {
  const {isConnected, isCellular} = useSyncExternalStore(
    onChange => network.onStateChange(onChange),
    () => network.state,
  );
  if (!isConnected) {
    return 'offline';
  }
  return isCellular ? 'cellular' : 'wifi';
}
