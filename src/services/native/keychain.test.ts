import {setGenericPassword} from 'react-native-keychain';

import {MemoryKeyValueStorage} from '../../../test/services/memoryStorage';
import {createKeychainService} from './keychain';

jest.mock('react-native-keychain', () => require('../../../test/native/mocks/reactNativeKeychain'));

test('returns a secret after a restart', async () => {
  const storage = new MemoryKeyValueStorage();
  await createKeychainService(storage).setSecret('tokens', 'secret');

  expect(await createKeychainService(storage).getSecret('tokens')).toBe('secret');
});

test('ignores a secret that an earlier installation left in the keychain', async () => {
  await createKeychainService(new MemoryKeyValueStorage()).setSecret('tokens', 'secret');

  const reinstalledKeychain = createKeychainService(new MemoryKeyValueStorage());

  expect(await reinstalledKeychain.getSecret('tokens')).toBeNull();
});

test('returns null for a removed secret', async () => {
  const keychain = createKeychainService(new MemoryKeyValueStorage());
  await keychain.setSecret('tokens', 'secret');

  await keychain.removeSecret('tokens');

  expect(await keychain.getSecret('tokens')).toBeNull();
});

test('stores a secret so that a background task can read it on a locked device', async () => {
  await createKeychainService(new MemoryKeyValueStorage()).setSecret('tokens', 'secret');

  expect(setGenericPassword).toHaveBeenLastCalledWith('tokens', 'secret', {
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
