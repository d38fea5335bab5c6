import {TestServer} from '../../test/server/TestServer';
import {OTHER_SALESPERSON} from '../../test/server/users';
import {getPdfContent, queueQuotation} from '../../test/support/deviceRecords';
import {buildQuotation} from '../../test/support/factories';
import {createSyncedDevice, type TestDevice} from '../../test/support/TestDevice';
import {getQuotation} from '../database/quotations';
import {countUnsentWork} from '../database/unsentWork';

let server: TestServer;
let device: TestDevice;

beforeEach(async () => {
  server = new TestServer();
  device = await createSyncedDevice(server);
});

test('uploads the client, then the quotation, then its PDF', async () => {
  const {id} = await queueQuotation(device);

  await device.sync();

  const pdf = server.files.get(`/quotations/${id}/pdf`)!;
  expect(Buffer.from(pdf.bytes).toString()).toBe(getPdfContent(id));
  expect(await countUnsentWork(device.db)).toEqual({clients: 0, quotations: 0, pdfs: 0});
});

test('stores a quotation once, with its number, when the response is lost after the commit', async () => {
  const {id, number} = await queueQuotation(device);
  server.faults.failNext('dropResponse', 'POST /quotations');
  await device.sync();

  await device.sync();

  expect(server.listRows('quotations')).toMatchObject([{id, number, originalNumber: null}]);
  expect(await getQuotation(device.db, id)).toMatchObject({status: 'submitted'});
});

test.each([
  'dropRequest',
  'internalError',
  'badGateway',
  'captivePortal',
  'proxyLogin',
  'rateLimit',
] as const)('keeps a quotation queued after %s', async faultName => {
  const {id, number} = await queueQuotation(device);
  server.faults.failNext(faultName, 'POST /quotations');

  await device.sync();

  expect(await getQuotation(device.db, id)).toMatchObject({status: 'queued'});
  expect(device.syncStatus.pushFailures).toMatchObject([{kind: 'quotation', name: number}]);
});

test('takes the next free number and keeps the one that the client saw', async () => {
  server.saveRow('quotations', buildQuotation({number: 'LW-20270315-001'}));
  server.saveRow('quotations', buildQuotation({number: 'LW-20270315-002'}));
  const {id} = await queueQuotation(device, {number: 'LW-20270315-001'});

  await device.sync();

  expect(server.getRow('quotations', id)).toMatchObject({
    number: 'LW-20270315-003',
    originalNumber: 'LW-20270315-001',
  });
});

describe('when the server refuses the second of three quotations', () => {
  let quotations: Awaited<ReturnType<typeof queueQuotation>>[];

  beforeEach(async () => {
    quotations = [
      await queueQuotation(device),
      await queueQuotation(device, {orderDiscountPct: '5'}),
      await queueQuotation(device),
    ];
    server.updateCompany({allowDiscountEdit: false});
    await device.sync();
  });

  test('submits the other two', () => {
    expect(server.listRows('quotations').map(row => row.id)).toEqual([
      quotations[0].id,
      quotations[2].id,
    ]);
  });

  test('returns it to signed with its signature, its PDF and the reason', async () => {
    const {id, signaturePath, pdfPath} = quotations[1];

    expect(await getQuotation(device.db, id)).toMatchObject({
      status: 'signed',
      signaturePath,
      pdfPath,
      submitError: {code: 'discount_not_allowed'},
    });
  });

  test('drops the reason if a delayed request stores it after all', async () => {
    const {id} = server.saveRow('quotations', buildQuotation({id: quotations[1].id}));

    await device.sync();

    expect(await getQuotation(device.db, id)).toMatchObject({
      status: 'submitted',
      submitError: null,
    });
  });

  test('keeps listing it without sending it again', async () => {
    await device.sync();

    expect(device.syncStatus.pushFailures).toMatchObject([{id: quotations[1].id, isRefused: true}]);
    expect(server.listRequests('POST /quotations')).toHaveLength(3);
  });
});

test('keeps a quotation queued while the server refuses its new client', async () => {
  const {id} = await queueQuotation(device);
  server.faults.failAll('validationError', 'POST /clients/sync');

  await device.sync();

  expect(await getQuotation(device.db, id)).toMatchObject({status: 'queued'});
  expect(server.listRequests('POST /quotations')).toEqual([]);
});

test('submits a quotation whose client has left the device', async () => {
  const client = server.addClient();
  server.assignClient(client.id, OTHER_SALESPERSON.id);
  await device.sync();
  const {id} = await queueQuotation(device, {clientId: client.id});

  await device.sync();

  expect(await getQuotation(device.db, id)).toMatchObject({status: 'submitted'});
});

test('does not count a submission as sent when its acknowledgement cannot be written', async () => {
  await queueQuotation(device);
  device.services.sqlite.failStatements(/INSERT INTO "quotations"/);

  await device.sync();

  expect(device.syncStatus).toMatchObject({
    sent: {quotations: 0},
    pushFailures: [{reason: 'device_error'}],
  });
});

test.each(['dropRequest', 'internalError', 'captivePortal'] as const)(
  'counts the PDF as unsent after %s, until the next sync',
  async faultName => {
    await queueQuotation(device);
    server.faults.failNext(faultName, 'PUT /quotations');
    await device.sync();
    expect(await countUnsentWork(device.db)).toMatchObject({quotations: 0, pdfs: 1});

    await device.sync();

    expect(await countUnsentWork(device.db)).toMatchObject({pdfs: 0});
  },
);

test('still pulls when a proxy drops every PDF upload', async () => {
  await queueQuotation(device);
  server.faults.failAll('dropRequest', 'PUT /quotations');
  server.addProduct({name: 'Salt Cellar'});

  await device.sync();

  expect(device.syncStatus.received.products?.receivedCount).toBe(1);
});
