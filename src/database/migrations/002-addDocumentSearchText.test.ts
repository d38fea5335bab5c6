import {buildLocalDocument} from '../../../test/support/factories';
import {openDatabaseAtVersion} from '../../../test/support/openDatabaseAtVersion';
import {listDocuments} from '../documents';
import {migrateDatabase, MIGRATIONS} from '../migrate';
import type {Database} from '../schema';

let db: Database;

beforeEach(async () => {
  db = await openDatabaseAtVersion(1);
});

test('keeps a document of version 1 with its local copy', async () => {
  const document = buildLocalDocument({localPath: 'documents/1.pdf', localVersion: 1});
  await db
    .insertInto('documents')
    .values({...document, searchText: undefined as never})
    .execute();

  await migrateDatabase(db);

  expect(await listDocuments(db)).toEqual([{...document, searchText: ''}]);
});

test('clears only the cursor of the documents, so that they are pulled again', async () => {
  const lastSyncAt = '2027-01-04T08:00:00Z';
  await db
    .insertInto('syncCursors')
    .values([
      {tableName: 'documents', cursor: 'a', lastSyncAt},
      {tableName: 'tags', cursor: 'b', lastSyncAt},
    ])
    .execute();

  await migrateDatabase(db, MIGRATIONS.slice(0, 2));

  expect(await db.selectFrom('syncCursors').selectAll().execute()).toEqual([
    {tableName: 'documents', cursor: null, lastSyncAt},
    {tableName: 'tags', cursor: 'b', lastSyncAt},
  ]);
});
