import {TestServer} from '../../../test/server/TestServer';
import {OTHER_SALESPERSON, SALESPERSON} from '../../../test/server/users';
import {countRows, queueQuotation} from '../../../test/support/deviceRecords';
import {PNG_BASE64} from '../../../test/support/factories';
import {createSyncedDevice, type TestDevice} from '../../../test/support/TestDevice';
import {syncApi} from '../sync/syncApi';
import {clearCache} from '../sync/syncThunks';
import {changeRegion, restoreSession, signIn} from './sessionThunks';

let server: TestServer;
let device: TestDevice;

beforeEach(async () => {
  server = new TestServer();
  device = await createSyncedDevice(server);
  server.requests = [];
});

function getSession() {
  return device.store.getState().session;
}

test('rejects a wrong password', async () => {
  await device.signOut();
  const credentials = {email: SALESPERSON.email, password: 'wrong', region: 'domestic'} as const;

  await expect(device.store.dispatch(signIn(credentials))).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});

test('keeps the tokens out of unencrypted storage', async () => {
  await device.store.persistor.flush();

  expect([...device.services.keyValueStorage.items.values()].join()).not.toMatch(
    /access-|refresh-/,
  );
});

test('restores the session and the time of the last sync without a connection', async () => {
  const {lastSyncAt} = device.syncStatus;
  await device.goOffline();

  await device.restart();

  expect(getSession()).toMatchObject({status: 'signedIn', company: {name: 'Kilnworth'}});
  expect(device.syncStatus).toMatchObject({lastSyncAt, isOnline: false});
});

test('can retry when the database fails to open', async () => {
  device.services.sqlite.failStatements(/user_version/);
  await device.restart();
  expect(getSession().status).toBe('restoreFailed');

  device.services.sqlite.failStatements(null);
  await device.store.dispatch(restoreSession());

  expect(getSession().status).toBe('signedIn');
});

test("sends unsent work to the new region's server", async () => {
  await queueQuotation(device);

  device.store.dispatch(changeRegion('overseas'));
  await device.waitForSync();

  expect(server.listRequests('POST /quotations')[0].url).toBe('https://overseas.test/quotations');
});

describe('when the access token has expired', () => {
  test('refreshes it once for concurrent requests', async () => {
    server.addProduct({imageUrls: [server.addMedia(), server.addMedia(), server.addMedia()]});
    const page = server.faults.holdNextResponse('GET /sync');
    const sync = device.sync();
    await page.handled;

    server.sessions.expireAccessTokens();
    page.release();
    await sync;

    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
    expect(device.syncStatus.downloadFailures).toEqual([]);
  });

  test.each(['dropResponse', 'internalError', 'captivePortal', 'proxyLogin'] as const)(
    'stays signed in after %s on the refresh',
    async faultName => {
      server.sessions.expireAccessTokens();
      server.faults.failNext(faultName, 'POST /auth/refresh');
      await device.sync();

      await device.sync();

      expect(getSession().isExpired).toBe(false);
      expect(device.syncStatus.error).toBeNull();
    },
  );
});

describe('when the session has expired', () => {
  beforeEach(async () => {
    server.sessions.expireAllTokens();
    await device.sync();
  });

  test('keeps the account open, also after a restart', async () => {
    await device.restart();

    expect(getSession()).toMatchObject({status: 'signedIn', isExpired: true});
    expect(await countRows(device, 'products')).toBe(4);
  });

  test('uploads the work done in the meantime after the next sign-in', async () => {
    await queueQuotation(device);

    await device.signIn();

    expect(server.listRows('quotations')).toHaveLength(1);
  });
});

test('asks for a sign-in when the keychain has no tokens', async () => {
  device.services.keychain.secrets.clear();

  await device.restart();
  await device.waitForSync();

  expect(getSession()).toMatchObject({status: 'signedIn', isExpired: true});
});

describe('sign-out', () => {
  test('removes the tokens from the device and revokes them', async () => {
    const logout = server.faults.holdNextResponse('POST /auth/logout');
    logout.release();

    await device.signOut();
    await logout.handled;

    expect(device.services.keychain.secrets.size).toBe(0);
    expect(server.sessions.activeCount).toBe(0);
  });

  test('removes the tokens of an account whose database does not open', async () => {
    device.services.sqlite.failStatements(/user_version/);
    await device.restart();

    await device.signOut();

    expect(device.services.keychain.secrets.size).toBe(0);
  });

  test('can be requested twice at once', async () => {
    await Promise.all([device.signOut(), device.signOut()]);

    expect(getSession().status).toBe('signedOut');
  });

  test('cancels a sync that is waiting for the server', async () => {
    const page = server.faults.holdNextResponse('GET /sync');
    device.sync();
    await page.handled;

    await device.signOut();

    expect(device.syncStatus).toMatchObject({phase: 'idle', error: null, lastSyncAt: null});
  });

  test("shows the next user none of the previous user's work", async () => {
    const loadCounts = () =>
      device.store.dispatch(syncApi.endpoints.getUnsentCounts.initiate()).unwrap();
    await queueQuotation(device);
    expect(await loadCounts()).toMatchObject({clients: 1, quotations: 1});

    await device.signOut();
    await device.signIn(OTHER_SALESPERSON);

    expect(await loadCounts()).toMatchObject({clients: 0, quotations: 0});
    expect(server.listRows('quotations')).toEqual([]);
  });
});

test("delivers signed quotations after a cleared cache, a termination and another user's session", async () => {
  await device.goOffline();
  await queueQuotation(device);
  await queueQuotation(device);
  await queueQuotation(device);

  await device.store.dispatch(clearCache());
  await device.restart();
  await device.signOut();
  await device.goOnline();
  await device.signIn(OTHER_SALESPERSON);
  await device.signOut();
  await device.signIn(SALESPERSON);

  const signatures = server
    .listRows('quotations')
    .map(({signatureUrl}) => Buffer.from(server.files.get(signatureUrl)!.bytes).toString('base64'));
  expect(signatures).toEqual([PNG_BASE64, PNG_BASE64, PNG_BASE64]);
});
