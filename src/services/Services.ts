import type {BackgroundFetchService} from './BackgroundFetchService';
import type {BuildConfig} from './BuildConfig';
import type {CrashReporter} from './CrashReporter';
import type {DeviceViews} from './DeviceViews';
import type {FileService} from './FileService';
import type {FontService} from './FontService';
import type {KeychainService} from './KeychainService';
import type {KeyValueStorage} from './KeyValueStorage';
import type {NetworkService} from './NetworkService';
import type {PdfRenderer} from './PdfRenderer';
import type {Permission} from './Permission';
import type {PushService} from './PushService';
import type {SerialScannerService} from './SerialScannerService';
import type {ShareService} from './ShareService';
import type {SqliteService} from './SqliteService';
import type {SystemService} from './SystemService';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export type Services = {
  backgroundFetch: BackgroundFetchService;
  cameraPermission: Permission;
  config: BuildConfig;
  crashReporter: CrashReporter;
  files: FileService;
  fonts: FontService;
  keychain: KeychainService;
  keyValueStorage: KeyValueStorage;
  network: NetworkService;
  pdfRenderer: PdfRenderer;
  push: PushService;
  serialScanner: SerialScannerService;
  share: ShareService;
  sqlite: SqliteService;
  system: SystemService;
  views: DeviceViews;
};
