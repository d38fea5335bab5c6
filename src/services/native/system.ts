import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Linking} from 'react-native';
import {getLocales} from 'react-native-localize';

import type {SystemService} from '../SystemService';

export function createSystemService(): SystemService {
  // The library keeps no reference count.
  const keepAwakeRequests = new Set<symbol>();

  return {
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    openAppSettings: () => Linking.openSettings(),

    keepScreenAwake() {
      const request = Symbol('keepAwakeRequest');
      keepAwakeRequests.add(request);
      activateKeepAwake();
      return () => {
        keepAwakeRequests.delete(request);
        if (keepAwakeRequests.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
