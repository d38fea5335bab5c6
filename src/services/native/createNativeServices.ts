import AsyncStorage from '@react-native-async-storage/async-storage';

import type {Services} from '../Services';
import {createBackgroundFetchService} from './backgroundFetch';
import {buildSettings} from './buildSettings';
import {createBuildConfig} from './config';
import {createCrashReporter} from './crashReporter';
import {createFileService} from './files';
import {fonts} from './fonts';
import {createKeychainService} from './keychain';
import {createNetworkService} from './network';
import {createPdfRenderer} from './pdfRenderer';
import {cameraPermission} from './permissions';
import {createPushService} from './push';
import {serialScanner} from './serialScanner';
import {share} from './share';
import {sqlite} from './sqlite';
import {createSystemService} from './system';
import {deviceViews} from './views/deviceViews';

/** Call it once per process: several adapters register global handlers. */
export function createNativeServices(): Services {
  // Created first, so that a failure in another adapter is reported.
  const crashReporter = createCrashReporter(buildSettings.sentryDsn);
  return {
    backgroundFetch: createBackgroundFetchService(crashReporter),
    cameraPermission,
    config: createBuildConfig(buildSettings),
    crashReporter,
    files: createFileService(),
    fonts,
    keychain: createKeychainService(AsyncStorage),
    keyValueStorage: AsyncStorage,
    network: createNetworkService(),
    pdfRenderer: createPdfRenderer(),
    push: createPushService(),
    serialScanner,
    share,
    sqlite,
    system: createSystemService(),
    views: deviceViews,
  };
}
