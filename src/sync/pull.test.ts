import {TestServer} from '../../test/server/TestServer';
import {ADMIN, OTHER_SALESPERSON} from '../../test/server/users';
import {countRows, editClient, queueQuotation} from '../../test/support/deviceRecords';
import {buildProduct, buildQuotation} from '../../test/support/factories';
import {createSyncedDevice, type TestDevice} from '../../test/support/TestDevice';
import {findClient} from '../database/clients';
import {getQuotation} from '../database/quotations';

let server: TestServer;
let device: TestDevice;

beforeEach(async () => {
  server = new TestServer();
  device = await createSyncedDevice(server);
  server.requests = [];
});

function findProduct(id: string) {
  return device.db.selectFrom('products').selectAll().where('id', '=', id).executeTakeFirst();
}

function addProducts(productCount: number) {
  for (let index = 0; index < productCount; index++) {
    server.saveRow('products', buildProduct());
  }
}

test('stores decimals and codes as the exact text that the server sent', async () => {
  const {id} = server.addProduct({code: '0042', minBatch: '0.500', name: `陶瓷杯 "O'Neil" 🍵`});

  await device.sync();

  expect(await findProduct(id)).toMatchObject({
    code: '0042',
    minBatch: '0.500',
    name: `陶瓷杯 "O'Neil" 🍵`,
  });
});

test('sends one request when nothing has changed', async () => {
  await device.sync();

  expect(server.requests).toHaveLength(1);
});

test.each([
  [1, {receivedCount: 2, remainingCount: 5}],
  [2, {receivedCount: 4, remainingCount: 3}],
])('reports the received and remaining rows after page %i', async (pageCount, expected) => {
  addProducts(7);
  server.pageSize = 2;
  for (let index = 0; index < pageCount; index++) {
    server.faults.holdNextResponse('GET /sync').release();
  }
  const nextPage = server.faults.holdNextResponse('GET /sync');

  device.sync();
  await nextPage.handled;

  expect(device.syncStatus.received.products).toEqual(expected);
});

test('receives all 1,200 changes when the app is terminated while it writes the second page', async () => {
  const initialCount = await countRows(device, 'products');
  addProducts(1_200);
  server.pageSize = 500;
  server.faults.holdNextResponse('GET /sync').release();
  const secondPage = server.faults.holdNextResponse('GET /sync');
  device.sync();
  await secondPage.handled;

  const interruptedWrite = device.suspendAtStatement(sql => sql === 'COMMIT');
  secondPage.release();
  await interruptedWrite;
  await device.restart();
  await device.waitForSync();

  expect(await countRows(device, 'products')).toBe(initialCount + 1_200);
  expect(device.syncStatus.received.products?.receivedCount).toBe(700);
});

test('does not advance the cursor past rows that could not be written', async () => {
  const {id} = server.addProduct({name: 'Salt Cellar'});
  device.services.sqlite.failStatements(/INSERT INTO "skus"/);
  await device.sync();
  expect(device.syncStatus.error).toBe('device_error');
  expect(await findProduct(id)).toBeUndefined();

  device.services.sqlite.failStatements(null);
  await device.sync();

  expect(await findProduct(id)).toBeDefined();
});

test('applies removals when the device clock is an hour ahead', async () => {
  const {teapot, mug} = server.seed;
  const client = server.addClient();
  jest.useFakeTimers({now: Date.now() + 3_600_000, advanceTimers: true});
  await device.sync();

  server.removeProduct(teapot.id);
  server.updateRow('products', mug.id, {tagIds: []});
  server.assignClient(client.id, OTHER_SALESPERSON.id);
  await device.sync();
  jest.useRealTimers();

  expect(await findProduct(teapot.id)).toBeUndefined();
  expect(await findProduct(mug.id)).toMatchObject({tagIds: '[]'});
  expect(await findClient(device.db, client.id)).toBeNull();
});

test.each([
  ['a change', (id: string) => server.updateRow('clients', id, {contact: 'From the office'})],
  ['a removal', (id: string) => server.assignClient(id, OTHER_SALESPERSON.id)],
])(
  'keeps an edit made while the pull was receiving %s of that client',
  async (_title, changeClient) => {
    const {id} = server.addClient();
    await device.sync();
    changeClient(id);
    const page = server.faults.holdNextResponse('GET /sync');
    const sync = device.sync();
    await page.handled;

    await editClient(device, id, {contact: 'From the fair'});
    page.release();
    await sync;

    expect(await findClient(device.db, id)).toMatchObject({
      contact: 'From the fair',
      syncState: 'pending',
    });
  },
);

test('keeps the signature and PDF when the back office changes a status', async () => {
  const {id, signaturePath, pdfPath} = await queueQuotation(device);
  await device.sync();

  server.changeQuotationStatus(id, 'accepted');
  await device.sync();

  expect(await getQuotation(device.db, id)).toMatchObject({
    status: 'accepted',
    signaturePath,
    pdfPath,
  });
});

test("gives an administrator the whole company's quotations", async () => {
  server.saveRow('quotations', buildQuotation());

  expect(await countRows(await createSyncedDevice(server, ADMIN), 'quotations')).toBe(1);
});

test("removes other users' quotations from a former administrator's device", async () => {
  server.saveRow('quotations', buildQuotation());
  const adminDevice = await createSyncedDevice(server, ADMIN);

  server.users.find(user => user.id === ADMIN.id)!.role = 'salesperson';
  const {id} = server.saveRow('quotations', buildQuotation({ownerId: ADMIN.id}));
  await adminDevice.sync();

  expect(await adminDevice.db.selectFrom('quotations').select('id').execute()).toEqual([{id}]);
});

test('applies new branding without a restart', async () => {
  server.updateCompany({primaryColor: '#FACC15'});

  await device.sync();

  expect(device.store.getState().session.company?.primaryColor).toBe('#FACC15');
});

test('treats only the documents that arrive after the first sync as unseen', async () => {
  server.addDocument({title: 'Existing'});
  const newDevice = await createSyncedDevice(server);
  server.addDocument({title: 'Later'});

  await newDevice.sync();

  const query = newDevice.db
    .selectFrom('documents')
    .select('title')
    .where('seenVersion', 'is', null);
  expect(await query.execute()).toEqual([{title: 'Later'}]);
});

test('ignores a field that a newer server adds', async () => {
  const {id} = server.saveRow('products', Object.assign(buildProduct(), {weight: '1.2'}));

  await device.sync();

  expect(await findProduct(id)).toBeDefined();
});

test('reports JSON that is not a page as an invalid response', async () => {
  jest.spyOn(server.faults, 'handleRequest').mockResolvedValue(Response.json({status: 'ok'}));

  await device.sync();

  expect(device.syncStatus.error).toBe('invalid_response');
});

test.each(['captivePortal', 'proxyLogin', 'truncateResponse'] as const)(
  'reports %s as an invalid response and keeps the session',
  async faultName => {
    const {lastSyncAt} = device.syncStatus;
    server.faults.failAll(faultName);

    await device.sync();

    expect(device.syncStatus).toMatchObject({error: 'invalid_response', lastSyncAt});
    expect(device.store.getState().session.isExpired).toBe(false);
  },
);
