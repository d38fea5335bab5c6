import {execFile, spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {open} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

import {serverDirectory} from '../../../dev/scripts/settings.mts';
import {waitForUrl} from '../../../dev/scripts/waitForUrl.mts';
import {getDatabaseUrl, getMediaDirectory} from './database';

const START_TIMEOUT_MS = 60_000;

export const vitePath = path.resolve('node_modules/.bin/vite');

export const runCommand = promisify(execFile);

export function getServerEnvironment(databaseName: string) {
  return {
    ...process.env,
    DATABASE_URL: getDatabaseUrl(databaseName),
    SECRET_KEY: 'secret-key-of-the-end-to-end-tests',
    MEDIA_DIRECTORY: getMediaDirectory(databaseName),
    // Without Redis, jobs run in the server's process and concurrent tests share no state.
    REDIS_URL: undefined,
  };
}

/** Runs `command` in the server's Poetry environment, on the database `databaseName`. */
export async function runServerCommand(databaseName: string, command: string[]) {
  const env = getServerEnvironment(databaseName);
  await runCommand('poetry', ['run', ...command], {cwd: serverDirectory, env});
}

type ServerOptions = SpawnOptions & {readyUrl: string; logPath: string};

/** Starts a server, waits until it answers, and returns the function that stops it. */
export async function startServer(
  command: string,
  commandArguments: string[],
  {readyUrl, logPath, ...spawnOptions}: ServerOptions,
) {
  const log = await open(logPath, 'w');
  const child = spawn(command, commandArguments, {
    ...spawnOptions,
    stdio: ['ignore', log.fd, log.fd],
  });
  const exitPromise = once(child, 'exit');

  async function stopServer() {
    child.kill();
    await exitPromise;
    await log.close();
  }

  try {
    await waitForUrl(readyUrl, AbortSignal.timeout(START_TIMEOUT_MS));
  } catch {
    await stopServer();
    throw new Error(`No response from readyUrl=${readyUrl}; see ${logPath}`);
  }
  return stopServer;
}
