import type {Credentials} from './DevicePage';
import {runServerCommand} from './processes';

/** Adds the empty company Northwind, as an operator would. */
export async function createCompany(databaseName: string, admin: Credentials) {
  await runServerCommand(databaseName, [
    'samplecase',
    'create-company',
    '--name=Northwind',
    '--base-currency=USD',
    `--admin-email=${admin.email}`,
    `--password=${admin.password}`,
  ]);
}
