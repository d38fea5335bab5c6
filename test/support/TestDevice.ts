import {setTimeout} from 'node:timers/promises';

import type {Fetch} from '../../dev/standIns/FakeNetwork';
import {localApi} from '../../src/features/localApi';
import {requireAccount} from '../../src/features/session/account';
import {signIn, signOut} from '../../src/features/session/sessionThunks';
import {requestSync} from '../../src/features/sync/syncThunks';
import {getAppStore} from '../../src/store';
import type {TestServer} from '../server/TestServer';
import {PASSWORD, SALESPERSON} from '../server/users';
import {createTestServices, type TestServices} from '../services/createTestServices';

const runningDevices = new Set<TestDevice>();

afterEach(async () => {
  for (const device of runningDevices) {
    await device.terminate();
  }
  // The store notifies its subscribers in an animation frame, which must precede Jest's teardown.
  await setTimeout();
});

/** The app without its screens: the real store, database and sync on in-memory services. */
export class TestDevice {
  services: TestServices;

  private shouldSuspend: ((sql: string) => boolean) | null = null;

  constructor(fetch: Fetch) {
    this.services = createTestServices({fetch});
    const {sqlite} = this.services;
    const openDatabase = sqlite.openDatabase.bind(sqlite);
    sqlite.openDatabase = async fileName => {
      const {execute, close} = await openDatabase(fileName);
      return {
        close,
        execute: (sql, parameters) =>
          this.shouldSuspend?.(sql) ? new Promise(() => {}) : execute(sql, parameters),
      };
    };
  }

  get store() {
    return getAppStore(this.services);
  }

  get account() {
    return requireAccount(this.thunkExtra);
  }

  get db() {
    return this.account.db;
  }

  get syncStatus() {
    return this.store.getState().sync;
  }

  private get thunkExtra() {
    return this.store.dispatch((_dispatch, _getState, extra) => extra);
  }

  async start() {
    runningDevices.add(this);
    await this.store.ready;
  }

  /** Resolves when the app has stopped before a matching statement, to be terminated there. */
  suspendAtStatement(isMatch: (sql: string) => boolean) {
    return new Promise<void>(resolve => {
      this.shouldSuspend = sql => {
        const isSuspended = isMatch(sql);
        if (isSuspended) {
          resolve();
        }
        return isSuspended;
      };
    });
  }

  /** Ends the app at once, as the system would. Its database, files and settings remain. */
  async terminate() {
    runningDevices.delete(this);
    await this.store.persistor.flush();
    this.store.persistor.pause();
    this.services.simulateTermination();
    this.shouldSuspend = null;
    // Not awaited: the terminated database never answers.
    this.thunkExtra.account?.syncEngine.stop();
    this.thunkExtra.account?.api.close();
    this.store.dispatch(localApi.util.resetApiState());
  }

  async restart() {
    await this.terminate();
    // A new process has a new Services object, and therefore a new store.
    this.services = {...this.services};
    await this.start();
  }

  /** Signs in and waits for the first sync. */
  async signIn({email}: {email: string} = SALESPERSON) {
    await this.store.dispatch(signIn({email, password: PASSWORD, region: 'domestic'}));
    await this.waitForSync();
  }

  async signOut() {
    await this.store.dispatch(signOut());
  }

  /** Runs a whole sync, including its downloads. */
  async sync() {
    await this.store.dispatch(requestSync());
    await this.waitForSync();
  }

  async waitForSync() {
    await this.thunkExtra.account?.syncEngine.waitUntilIdle();
  }

  async goOffline() {
    this.services.network.setState({isConnected: false});
    await this.waitForSync();
  }

  /** Reconnects and waits for the sync that this triggers. */
  async goOnline() {
    this.services.network.setState({isConnected: true});
    await this.waitForSync();
  }
}

/** Returns a device that has signed in to `server` and finished its first sync. */
export async function createSyncedDevice(server: TestServer, user = SALESPERSON) {
  const device = new TestDevice(server.fetch);
  await device.start();
  await device.signIn(user);
  return device;
}
