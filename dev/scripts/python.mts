import {spawnSync} from 'node:child_process';

import {serverDirectory} from './settings.mts';

/** Returns the path of the interpreter in the server's Poetry environment. */
export function findPython(): string {
  const {status, stdout} = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: serverDirectory,
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error("The server's packages are not installed. Run: poetry -C server install");
  }
  return stdout.trim();
}
