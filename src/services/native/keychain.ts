import * as Keychain from 'react-native-keychain';

import type {KeychainService} from '../KeychainService';
import type {KeyValueStorage} from '../KeyValueStorage';

/**
 * iOS keeps keychain items after the app is deleted, but not `storage`. A marker in `storage`
 * therefore identifies the secrets that this installation wrote.
 */
export function createKeychainService(storage: KeyValueStorage): KeychainService {
  return {
    async getSecret(key) {
      if ((await storage.getItem(getMarkerKey(key))) === null) {
        return null;
      }
      const credentials = await Keychain.getGenericPassword({service: key});
      return credentials ? credentials.password : null;
    },

    async setSecret(key, value) {
      await Keychain.setGenericPassword(key, value, {
        service: key,
        // A background fetch reads the token while the device is locked.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await storage.setItem(getMarkerKey(key), 'true');
    },

    async removeSecret(key) {
      await Keychain.resetGenericPassword({service: key});
      await storage.removeItem(getMarkerKey(key));
    },
  };
}

function getMarkerKey(key: string): string {
  return `keychainMarker:${key}`;
}
