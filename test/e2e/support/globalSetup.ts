import {createDatabaseName, deleteServerData} from './database';
import {runCommand, runServerCommand, vitePath} from './processes';

/** Builds the preview and seeds the demo company once. Each test gets a copy of that data. */
export default async function globalSetup() {
  const databaseName = createDatabaseName();
  process.env.TEMPLATE_DATABASE_NAME = databaseName;

  await runCommand(vitePath, ['build', 'dev']);
  await runServerCommand(databaseName, ['python', '-m', 'dev', 'prepare']);

  return async function globalTeardown() {
    await deleteServerData(databaseName);
  };
}
