import {version} from '../../package.json';
import {i18n} from '../../src/i18n/i18n';
import type {Language} from '../../src/i18n/languages';
import type {Services} from '../../src/services/Services';
import {FakeBackgroundFetch} from '../standIns/FakeBackgroundFetch';
import {FakeNetwork} from '../standIns/FakeNetwork';
import {FakePermission} from '../standIns/FakePermission';
import {FakeSerialScanner} from '../standIns/FakeSerialScanner';
import {FakeShare} from '../standIns/FakeShare';
import {setFontScale} from './fontScale';
import {getFocusedField, pressEnter, trackFocus, typeText} from './keyboard';
import {BrowserFiles} from './services/BrowserFiles';
import {browserFonts} from './services/browserFonts';
import {BrowserPush} from './services/BrowserPush';
import {browserKeychain, browserKeyValueStorage} from './services/browserStorage';
import {browserSystem} from './services/browserSystem';
import {createBrowserSqlite} from './services/createBrowserSqlite';
import {cameraErrorEmitter, cameraScanEmitter, CameraView} from './views/CameraView';
import {DatePicker} from './views/DatePicker';
import {MusicPlayer} from './views/MusicPlayer';
import {PdfView} from './views/PdfView';
import {VideoView} from './views/VideoView';

/** The simulated device, as the control panel and the Playwright tests see it. */
export type Device = Awaited<ReturnType<typeof createDevice>>;

export type ScanInput = 'camera' | 'serial' | 'keyboard' | 'none';

declare global {
  interface Window {
    device: Device;
  }
  interface WindowEventMap {
    devicestart: CustomEvent<Device>;
  }
}

const SYSTEM_SETTINGS_KEY = 'systemSettings';

/** Keeps the connection state and the permissions across a reload, which restarts only the app. */
function persistSystemSettings(network: FakeNetwork, push: FakePermission, camera: FakePermission) {
  const storedSettings = sessionStorage.getItem(SYSTEM_SETTINGS_KEY);
  if (storedSettings !== null) {
    [network.state, push.status, camera.status] = JSON.parse(storedSettings);
  }
  window.addEventListener('pagehide', () => {
    const settings = [network.state, push.status, camera.status];
    sessionStorage.setItem(SYSTEM_SETTINGS_KEY, JSON.stringify(settings));
  });
}

export async function createDevice() {
  const network = new FakeNetwork(request => fetch(request));
  const [files, sqlite] = await Promise.all([BrowserFiles.load(network), createBrowserSqlite()]);

  const services = {
    backgroundFetch: new FakeBackgroundFetch(),
    cameraPermission: new FakePermission(),
    config: {
      serverUrls: {domestic: location.origin, overseas: location.origin},
      appVersion: version,
    },
    crashReporter: {captureError: (error, tags) => console.warn('Crash report:', error, tags)},
    files,
    fonts: browserFonts,
    keychain: browserKeychain,
    keyValueStorage: browserKeyValueStorage,
    network,
    pdfRenderer: {
      async renderPdf(html, path) {
        // A phone prints locally, so this request bypasses `network` and works while "offline".
        const response = await fetch('print', {method: 'POST', body: html});
        if (!response.ok) {
          throw new Error(`POST /preview/print returned ${response.status}`);
        }
        await files.writeBlob(path, await response.blob());
      },
    },
    push: new BrowserPush(network),
    serialScanner: new FakeSerialScanner(),
    share: new FakeShare(files),
    sqlite,
    system: browserSystem,
    views: {
      datePickerPresentation: 'inline',
      DatePicker,
      PdfView,
      VideoView,
      MusicPlayer,
      OfficeView: null,
      CameraView,
    },
  } satisfies Services;
  persistSystemSettings(network, services.push, services.cameraPermission);
  trackFocus();

  /** Delivers `code` through the first input that the app listens to, and returns that input. */
  function scanCode(code: string): ScanInput {
    if (cameraScanEmitter.hasListeners) {
      cameraScanEmitter.emit(code);
      return 'camera';
    }
    if (services.serialScanner.isConnected) {
      services.serialScanner.scan(code);
      return 'serial';
    }
    const field = getFocusedField();
    if (field !== null) {
      [...code].forEach(key => typeText(field, key));
      pressEnter(field);
      return 'keyboard';
    }
    return 'none';
  }

  function failCamera(): void {
    cameraErrorEmitter.emit();
  }

  /** Translates the open screen without a visit to Settings. */
  async function setLanguage(language: Language): Promise<void> {
    await i18n.changeLanguage(language);
  }

  function restartApp(): void {
    location.reload();
  }

  async function eraseData(): Promise<void> {
    await Promise.all([files.erase(), sqlite.erase()]);
    localStorage.clear();
    restartApp();
  }

  return {
    services,
    document,
    scanCode,
    failCamera,
    setFontScale,
    setLanguage,
    restartApp,
    eraseData,
  };
}
