import {sql} from 'kysely';

import {TestServer} from '../../test/server/TestServer';
import {MemorySqlite} from '../../test/services/MemorySqlite';
import {createSyncedDevice} from '../../test/support/TestDevice';
import {openDatabase} from './connection';
import {dropDeferredIndexes} from './deferredIndexes';
import type {Database} from './schema';

async function listIndexDefinitions(db: Database) {
  const {rows} = await sql<{sql: string}>`
    SELECT sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL ORDER BY name
  `.execute(db);
  return rows.map(row => row.sql.replace(/\s+/g, ' '));
}

async function listMigratedIndexDefinitions() {
  return listIndexDefinitions(await openDatabase(new MemorySqlite(), 'test.sqlite'));
}

test('the first pull ends with the indexes that the migrations create', async () => {
  const {db} = await createSyncedDevice(new TestServer());

  expect(await listIndexDefinitions(db)).toEqual(await listMigratedIndexDefinitions());
});

test('a later pull creates the indexes that an interrupted first pull left out', async () => {
  const device = await createSyncedDevice(new TestServer());
  await dropDeferredIndexes(device.db);

  await device.sync();

  expect(await listIndexDefinitions(device.db)).toEqual(await listMigratedIndexDefinitions());
});
