import {check, request} from 'react-native-permissions';

import {cameraPermission} from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['granted', 'granted'],
] as const)('reports the native status %s as %s', async (nativeStatus, expectedStatus) => {
  jest.mocked(check).mockResolvedValueOnce(nativeStatus);

  expect(await cameraPermission.getStatus()).toBe(expectedStatus);
});

test('reports a refusal as denied even when Android would prompt again', async () => {
  jest.mocked(request).mockResolvedValueOnce('denied');

  expect(await cameraPermission.requestPermission()).toBe('denied');
});
