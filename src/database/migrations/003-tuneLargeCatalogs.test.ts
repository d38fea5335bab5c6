import {TestServer} from '../../../test/server/TestServer';
import {queueQuotation} from '../../../test/support/deviceRecords';
import {openDatabaseAtVersion} from '../../../test/support/openDatabaseAtVersion';
import {createSyncedDevice} from '../../../test/support/TestDevice';
import {migrateDatabase} from '../migrate';
import {listQuotations} from '../quotationList';
import type {Database} from '../schema';
import {countUnsentWork} from '../unsentWork';

const TABLE_NAMES = ['products', 'skus', 'mediaFiles', 'clients', 'quotations'] as const;

let db: Database;

function readTables() {
  return Promise.all(TABLE_NAMES.map(name => db.selectFrom(name).selectAll().execute()));
}

beforeEach(async () => {
  const device = await createSyncedDevice(new TestServer());
  await queueQuotation(device, {clientSnapshot: {name: 'Café Öresund', contact: '', fields: []}});
  db = await openDatabaseAtVersion(1);
  for (const name of TABLE_NAMES) {
    const rows = await device.db.selectFrom(name).selectAll().execute();
    const values = rows.map(row => ({...row, syncState: undefined}));
    await db.insertInto(name).values(values).execute();
  }
});

test('keeps the catalog, the cached files and the unsent work of version 1', async () => {
  const expected = await readTables();

  await migrateDatabase(db);

  expect(await readTables()).toEqual(expected);
  expect(await countUnsentWork(db)).toMatchObject({clients: 1, quotations: 1});
});

test('finds a quotation of version 1 by its client', async () => {
  await migrateDatabase(db);

  expect(await listQuotations(db, {search: 'oresund'})).toMatchObject([{status: 'queued'}]);
});
