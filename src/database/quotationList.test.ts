import {TestServer} from '../../test/server/TestServer';
import {createClient, queueQuotation} from '../../test/support/deviceRecords';
import {buildQuotation} from '../../test/support/factories';
import {createSyncedDevice} from '../../test/support/TestDevice';
import {countQuotations, getQuotationTotals, listQuotations} from './quotationList';

async function createDatabase() {
  const server = new TestServer();
  const client = server.addClient({name: '云栖酒店', searchText: '云栖酒店 yunqijiudian'});
  const addQuotation = (name: string, values) =>
    server.saveRow(
      'quotations',
      buildQuotation({
        clientSnapshot: {name, contact: '', fields: []},
        ...values,
      }),
    );
  addQuotation('Café Öresund', {
    number: 'LW-20260301-002',
    originalNumber: 'LW-20260301-001',
    status: 'shipped',
  });
  addQuotation('云栖酒店', {
    number: 'LW-20260302-007',
    clientId: client.id,
    createdAt: '2026-03-02T08:00:00Z',
  });
  return (await createSyncedDevice(server)).db;
}

test.each([
  ['', ['云栖酒店', 'Café Öresund']],
  ['cafe ORESUND', ['Café Öresund']],
  ['lw-20260301-001', ['Café Öresund']],
  ['007', ['云栖酒店']],
  ['酒店', ['云栖酒店']],
  ['yunqi', ['云栖酒店']],
  ['%', []],
])('search=%j lists %j', async (search, expectedNames) => {
  const quotations = await listQuotations(await createDatabase(), {search});

  expect(quotations.map(quotation => quotation.clientName)).toEqual(expectedNames);
});

test('counts the matching quotations of each status', async () => {
  expect(await countQuotations(await createDatabase(), 'cafe')).toMatchObject({
    shipped: 1,
    submitted: 0,
  });
});

test('finds a quotation that changed after the previous search', async () => {
  const db = await createDatabase();
  await listQuotations(db, {search: 'zoe'});

  await db
    .updateTable('quotations')
    .set({ownerName: 'Zoë'})
    .where('status', '=', 'shipped')
    .execute();

  expect(await listQuotations(db, {search: 'zoe'})).toMatchObject([{clientName: 'Café Öresund'}]);
});

test('finds a quotation whose client has a line break in its name', async () => {
  const device = await createSyncedDevice(new TestServer());
  const name = 'Harbour\r\nKitchen';
  const {id} = await queueQuotation(device, {
    clientId: await createClient(device, {name}),
    clientSnapshot: {name, contact: '', fields: []},
  });

  expect(await listQuotations(device.db, {search: 'kitchen harbour'})).toMatchObject([{id}]);
});

test('totals all quotations and the drafts among them', async () => {
  const db = await createDatabase();
  await db
    .updateTable('quotations')
    .set({status: 'draft'})
    .where('status', '=', 'shipped')
    .execute();

  expect(await getQuotationTotals(db)).toEqual({totalCount: 2, draftCount: 1});
});
