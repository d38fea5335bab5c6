import openApi from '../../server/openapi.json';
import {SYNC_TABLE_NAMES, SYNC_TABLES} from './tables';

type Schema = {$ref?: string; items?: Schema; properties?: Record<string, Schema>};

const schemas = openApi.components.schemas as unknown as Record<string, Schema>;

function getProperties(reference: Schema) {
  return schemas[reference.$ref!.split('/').at(-1)!].properties!;
}

test('describes every table of the API', () => {
  expect([...SYNC_TABLE_NAMES].sort()).toEqual(Object.keys(schemas.SyncTables.properties!).sort());
});

test.each(SYNC_TABLE_NAMES)('stores every API field of %s', tableName => {
  const page = getProperties(schemas.SyncTables.properties![tableName]);
  const fieldNames = Object.keys(getProperties(page.rows.items!));

  expect(['id', ...SYNC_TABLES[tableName].columns].sort()).toEqual(fieldNames.sort());
});
