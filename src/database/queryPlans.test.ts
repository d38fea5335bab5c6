import {MemorySqlite} from '../../test/services/MemorySqlite';
import {openDatabase} from './connection';
import {searchProductRowIds} from './productSearch';
import {countQuotations} from './quotationList';
import type {Database} from './schema';

/** Returns the steps that scan `tableName` in the plans of the statements that `run` executes. */
async function listScans(tableName: string, run: (db: Database) => Promise<unknown>) {
  const connection = await new MemorySqlite().openDatabase('test.sqlite');
  const db = await openDatabase({openDatabase: async () => connection}, 'test.sqlite');
  const execute = jest.spyOn(connection, 'execute');
  await run(db);

  const steps = [];
  for (const [statement, parameters] of [...execute.mock.calls]) {
    const {rows} = await connection.execute(`EXPLAIN QUERY PLAN ${statement}`, parameters);
    steps.push(...rows.map(row => String(row.detail)));
  }
  return [...new Set(steps.filter(step => step.startsWith(`SCAN ${tableName}`)))];
}

test.each(['name', 'lowestPrice'] as const)(
  'a product search by %s reads an index instead of the wide table',
  async sortOrder => {
    const scans = await listScans('products', db =>
      searchProductRowIds(db, {query: 'mug', sortOrder, currency: 'USD'}),
    );

    expect(scans).toEqual(['SCAN products USING COVERING INDEX products_search']);
  },
);

test('a quotation search reads indexes instead of the wide table', async () => {
  expect(await listScans('quotations', db => countQuotations(db, 'lin'))).toEqual([
    'SCAN quotations USING COVERING INDEX quotations_search',
    'SCAN quotations USING COVERING INDEX quotations_status',
  ]);
});
