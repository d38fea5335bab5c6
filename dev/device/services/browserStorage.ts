import type {KeychainService} from '../../../src/services/KeychainService';
import type {KeyValueStorage} from '../../../src/services/KeyValueStorage';

export const browserKeyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const browserKeychain: KeychainService = {
  getSecret: key => browserKeyValueStorage.getItem(`keychain:${key}`),
  setSecret: (key, value) => browserKeyValueStorage.setItem(`keychain:${key}`, value),
  removeSecret: key => browserKeyValueStorage.removeItem(`keychain:${key}`),
};
