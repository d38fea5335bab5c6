import {FakeBackgroundFetch} from '../../dev/standIns/FakeBackgroundFetch';
import {FakeNetwork, type Fetch} from '../../dev/standIns/FakeNetwork';
import {FakePermission} from '../../dev/standIns/FakePermission';
import {FakePush} from '../../dev/standIns/FakePush';
import {FakeSerialScanner} from '../../dev/standIns/FakeSerialScanner';
import {FakeShare} from '../../dev/standIns/FakeShare';
import {MemoryFiles} from '../../dev/standIns/MemoryFiles';
import type {Services} from '../../src/services/Services';
import {FakePdfRenderer} from './FakePdfRenderer';
import {FakeSystem} from './FakeSystem';
import {MemorySqlite} from './MemorySqlite';
import {MemoryKeychain, MemoryKeyValueStorage} from './memoryStorage';
import {testFonts} from './testFonts';
import {testViews} from './testViews';

export type TestServices = ReturnType<typeof createTestServices>;

async function rejectRequest(request: Request): Promise<Response> {
  throw new TypeError(`No server for url=${request.url}; pass fetch to createTestServices`);
}

/** Creates one simulated device. `fetch` answers its API requests, downloads and uploads. */
export function createTestServices({fetch = rejectRequest}: {fetch?: Fetch} = {}) {
  const network = new FakeNetwork(fetch);
  const files = new MemoryFiles(network);
  const services = {
    backgroundFetch: new FakeBackgroundFetch(),
    cameraPermission: new FakePermission(),
    config: {
      serverUrls: {domestic: 'https://domestic.test', overseas: 'https://overseas.test'},
      appVersion: '1.0.0',
    },
    crashReporter: {captureError: jest.fn()},
    files,
    fonts: testFonts,
    keychain: new MemoryKeychain(),
    keyValueStorage: new MemoryKeyValueStorage(),
    network,
    pdfRenderer: new FakePdfRenderer(files),
    push: new FakePush(),
    serialScanner: new FakeSerialScanner(),
    share: new FakeShare(files),
    sqlite: new MemorySqlite(),
    system: new FakeSystem(),
    views: {...testViews},
  } satisfies Services;

  return {
    ...services,
    /** Drops the app's connections and listeners and keeps its stored data, for a restart. */
    simulateTermination() {
      services.sqlite.simulateTermination();
      services.network.simulateTermination();
      services.push.simulateTermination();
      services.serialScanner.simulateTermination();
    },
  };
}
