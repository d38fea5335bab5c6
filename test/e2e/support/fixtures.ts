import {test as base, expect} from '@playwright/test';
import getPort from 'get-port';

import {serverDirectory} from '../../../dev/scripts/settings.mts';
import {copyServerData, createDatabaseName, deleteServerData, queryRows} from './database';
import {DevicePage, type Credentials} from './DevicePage';
import {getServerEnvironment, runServerCommand, startServer, vitePath} from './processes';

type Fixtures = {
  /** An option for `test.use`. With it, the server's socket events pass through this Redis. */
  redisUrl: string | undefined;
  /** This test's own copy of the demo company. */
  database: {name: string; queryRows: (sql: string) => Record<string, unknown>[]};
  /** A new user of that company, with no client or quotation. */
  salesperson: Credentials;
  /** The real server on that database. The back office is at `${serverUrl}/admin`. */
  serverUrl: string;
  previewUrl: string;
  /** A new device that shows the sign-in screen. An uncaught error in the app fails the test. */
  device: DevicePage;
};

export const test = base.extend<Fixtures>({
  redisUrl: [undefined, {option: true}],

  async database({}, runTest) {
    const name = createDatabaseName();
    await copyServerData(process.env.TEMPLATE_DATABASE_NAME!, name);
    await runTest({name, queryRows: sql => queryRows(name, sql)});
    await deleteServerData(name);
  },

  async salesperson({database}, runTest) {
    const credentials = {email: 'robin@example.com', password: 'password-of-robin'};
    await runServerCommand(database.name, [
      'samplecase',
      'create-user',
      '--company-name=Kilnworth',
      '--name=Robin Tan',
      '--owner-code=RT',
      `--email=${credentials.email}`,
      `--password=${credentials.password}`,
    ]);
    await runTest(credentials);
  },

  async serverUrl({database, redisUrl}, runTest, testInfo) {
    const port = await getPort();
    const url = `http://127.0.0.1:${port}`;
    const poetryArguments = ['run', 'python', '-m', 'dev', 'serve', `--port=${port}`];
    const stopServer = await startServer('poetry', poetryArguments, {
      cwd: serverDirectory,
      env: {...getServerEnvironment(database.name), REDIS_URL: redisUrl},
      readyUrl: `${url}/health`,
      logPath: testInfo.outputPath('server.log'),
    });
    await runTest(url);
    await stopServer();
  },

  async previewUrl({serverUrl}, runTest, testInfo) {
    const port = await getPort();
    const url = `http://localhost:${port}`;
    const stopServer = await startServer(vitePath, ['preview', 'dev'], {
      env: {...process.env, PREVIEW_PORT: String(port), SERVER_PORT: new URL(serverUrl).port},
      readyUrl: url,
      logPath: testInfo.outputPath('preview.log'),
    });
    await runTest(url);
    await stopServer();
  },

  async device({page, previewUrl}, runTest) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    const device = new DevicePage(page);
    await device.open(previewUrl);

    await runTest(device);

    expect(uncaughtErrors).toEqual([]);
  },
});

export {expect};
