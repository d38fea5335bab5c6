import {Kysely} from 'kysely';

import {MemorySqlite} from '../../../test/services/MemorySqlite';
import {buildLocalDocument} from '../../../test/support/factories';
import {createDialect} from '../dialect';
import {listDocuments} from '../documents';
import {migrateDatabase, MIGRATIONS} from '../migrate';
import type {Database, Tables} from '../schema';

let db: Database;

beforeEach(async () => {
  const connection = await new MemorySqlite().openDatabase('test.sqlite');
  db = new Kysely<Tables>({dialect: createDialect(connection)});
  await migrateDatabase(db, MIGRATIONS.slice(0, 1));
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
