import {rm} from 'node:fs/promises';

import {findPython} from '../../../dev/scripts/python.mts';
import {serverDirectory} from '../../../dev/scripts/settings.mts';
import {createDatabaseName, dropDatabase} from './database';
import {getServerEnvironment, runCommand, vitePath} from './processes';

/** Builds the preview and seeds the demo company once. Each test gets a copy of that data. */
export default async function globalSetup() {
  const databaseName = createDatabaseName();
  const env = getServerEnvironment(databaseName);
  process.env.TEMPLATE_DATABASE_NAME = databaseName;

  await runCommand(vitePath, ['build', 'dev']);
  await runCommand(findPython(), ['-m', 'dev', 'prepare'], {cwd: serverDirectory, env});

  return async function globalTeardown() {
    dropDatabase(databaseName);
    await rm(env.MEDIA_DIRECTORY, {recursive: true});
  };
}
