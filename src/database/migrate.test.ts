import {sql} from 'kysely';

import {MemorySqlite} from '../../test/services/MemorySqlite';
import {buildTag} from '../../test/support/factories';
import {openDatabase} from './connection';
import {migrateDatabase, MIGRATIONS} from './migrate';
import type {Database} from './schema';

const ADD_COLUMN = 'ALTER TABLE tags ADD COLUMN icon TEXT';

let db: Database;

beforeEach(async () => {
  db = await openDatabase(new MemorySqlite(), 'test.sqlite');
  await db
    .insertInto('tags')
    .values(buildTag({name: 'New'}))
    .execute();
});

test('applies only the missing migrations and keeps the rows', async () => {
  await migrateDatabase(db, [...MIGRATIONS, [ADD_COLUMN]]);

  expect(await db.selectFrom('tags').selectAll().execute()).toMatchObject([
    {name: 'New', icon: null},
  ]);
});

test('rolls back a failed migration, so that it can run again', async () => {
  await expect(migrateDatabase(db, [...MIGRATIONS, [ADD_COLUMN, 'INVALID']])).rejects.toThrow(
    'syntax error',
  );

  await expect(migrateDatabase(db, [...MIGRATIONS, [ADD_COLUMN]])).resolves.toBeUndefined();
});

test('refuses a database of a later release', async () => {
  await sql`PRAGMA user_version = 999`.execute(db);

  await expect(migrateDatabase(db)).rejects.toThrow('got 999');
});
