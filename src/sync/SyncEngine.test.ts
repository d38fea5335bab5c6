import {AppState} from 'react-native';

import {TestServer} from '../../test/server/TestServer';
import {queueQuotation} from '../../test/support/deviceRecords';
import {createSyncedDevice, type TestDevice} from '../../test/support/TestDevice';
import {registerBackgroundSync} from '../features/sync/backgroundSync';

let server: TestServer;
let device: TestDevice;

beforeEach(async () => {
  server = new TestServer();
  device = await createSyncedDevice(server);
  server.requests = [];
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
});

afterEach(() => {
  jest.useRealTimers();
});

test('runs once more for all the requests that arrive during a sync', async () => {
  const page = server.faults.holdNextResponse('GET /sync');
  device.sync();
  await page.handled;

  const laterSyncs = [device.sync(), device.sync(), device.sync()];
  page.release();
  await Promise.all(laterSyncs);

  expect(server.listRequests('GET /sync')).toHaveLength(2);
});

test('stops after one timeout of 30 s, however many items wait', async () => {
  const {id: clientId} = server.addClient();
  await queueQuotation(device, {clientId});
  await queueQuotation(device, {clientId});
  server.faults.failAll('neverRespond');

  const sync = device.sync();
  await jest.advanceTimersByTimeAsync(30_000);
  await sync;

  expect(server.requests).toHaveLength(1);
  expect(device.syncStatus).toMatchObject({phase: 'idle', error: 'timeout'});
});

describe('after the upload of a quotation has timed out', () => {
  async function syncUntilTimeout() {
    const sync = device.sync();
    await jest.advanceTimersByTimeAsync(30_000);
    await sync;
  }

  test.each(['POST /quotations', 'PUT /quotations'])(
    'the pull runs although %s times out again',
    async route => {
      await queueQuotation(device);
      server.faults.failAll('neverRespond', route);
      await syncUntilTimeout();

      await syncUntilTimeout();

      expect(server.listRequests('GET /sync')).toHaveLength(1);
      expect(device.syncStatus).toMatchObject({error: null, pushFailures: [{reason: 'timeout'}]});
    },
  );

  test('a later quotation is sent before it', async () => {
    const slowQuotation = await queueQuotation(device);
    server.faults.failNext('neverRespond', 'POST /quotations');
    await syncUntilTimeout();
    const laterQuotation = await queueQuotation(device);

    await device.sync();

    expect(server.listRows('quotations')).toMatchObject([
      {id: laterQuotation.id},
      {id: slowQuotation.id},
    ]);
  });
});

test('gives a large quotation more than 30 s', async () => {
  await queueQuotation(device, {notes: 'x'.repeat(100_000)});
  const response = server.faults.holdNextResponse('POST /quotations');

  const sync = device.sync();
  await jest.advanceTimersByTimeAsync(39_000);
  response.release();
  await sync;

  expect(device.syncStatus).toMatchObject({error: null, sent: {quotations: 1}});
});

test('retries a failed push by itself', async () => {
  await queueQuotation(device);
  server.faults.failNext('internalError', 'POST /quotations');
  await device.sync();

  await jest.advanceTimersByTimeAsync(5_000);
  await device.waitForSync();

  expect(server.listRows('quotations')).toHaveLength(1);
});

test('schedules no retry for a refused quotation', async () => {
  await queueQuotation(device);
  server.faults.failNext('validationError', 'POST /quotations');
  await device.sync();
  server.requests = [];

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(server.requests).toEqual([]);
});

test('sends no request while offline', async () => {
  await device.goOffline();
  await queueQuotation(device);

  await device.sync();

  expect(server.requests).toEqual([]);
  expect(device.syncStatus).toMatchObject({isOnline: false, error: null});
});

test('syncs on reconnect', async () => {
  await device.goOffline();
  await queueQuotation(device);

  await device.goOnline();

  expect(server.listRows('quotations')).toHaveLength(1);
});

test('syncs on return to the foreground', async () => {
  await queueQuotation(device);
  const [, changeAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  changeAppState('active');
  await device.waitForSync();

  expect(server.listRows('quotations')).toHaveLength(1);
});

test('syncs in the background task', async () => {
  await queueQuotation(device);
  registerBackgroundSync(device.services);

  await device.services.backgroundFetch.runTask();

  expect(server.listRows('quotations')).toHaveLength(1);
});
