import NetInfo from '@react-native-community/netinfo';

import {createNetworkService} from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns off the reachability probe', () => {
  createNetworkService();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [{type: 'wifi', isConnected: true, isInternetReachable: false}, true, false],
  [{type: 'cellular', isConnected: true}, true, true],
  [{type: 'unknown', isConnected: null}, true, false],
  [{type: 'none', isConnected: false}, false, false],
])('maps %j to isConnected=%s, isCellular=%s', async (nativeState, isConnected, isCellular) => {
  (NetInfo.fetch as jest.Mock).mockResolvedValueOnce(nativeState);

  expect(await createNetworkService().getState()).toEqual({isConnected, isCellular});
});
