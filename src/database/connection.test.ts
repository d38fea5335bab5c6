import {sql} from 'kysely';

import {MemorySqlite} from '../../test/services/MemorySqlite';
import {buildTag} from '../../test/support/factories';
import {closeDatabase, openDatabase} from './connection';
import type {Database} from './schema';

let sqlite: MemorySqlite;
let db: Database;

beforeEach(async () => {
  sqlite = new MemorySqlite();
  db = await openDatabase(sqlite, 'test.sqlite');
});

function insertTag(handle: Database, name: string) {
  return handle.insertInto('tags').values(buildTag({name})).execute();
}

test("keeps a concurrent write out of another caller's rollback", async () => {
  const failingTransaction = db.transaction().execute(async transaction => {
    await insertTag(transaction, 'Rolled back');
    throw new Error('Failure inside the transaction');
  });

  await Promise.allSettled([failingTransaction, insertTag(db, 'Concurrent')]);

  expect(await db.selectFrom('tags').select('name').execute()).toEqual([{name: 'Concurrent'}]);
});

test('reports a full disk inside a transaction as such', async () => {
  await sql`PRAGMA max_page_count = 1`.execute(db);

  const write = db
    .transaction()
    .execute(transaction => insertTag(transaction, 'x'.repeat(100_000)));

  await expect(write).rejects.toThrow('disk is full');
});

test('finishes a running transaction before it closes', async () => {
  const write = db.transaction().execute(transaction => insertTag(transaction, 'Saved'));

  await Promise.all([write, closeDatabase(db)]);

  const reopenedDb = await openDatabase(sqlite, 'test.sqlite');
  expect(await reopenedDb.selectFrom('tags').select('name').execute()).toEqual([{name: 'Saved'}]);
});
