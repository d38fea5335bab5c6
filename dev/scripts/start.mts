import {spawnSync} from 'node:child_process';
import {parseArgs} from 'node:util';

import concurrently from 'concurrently';
import getPort from 'get-port';

import logins from '../logins.json';
import {findChromium} from './chromium.mts';
import {metroPort, previewPort, serverDirectory, serverPort} from './settings.mts';
import {waitForUrl} from './waitForUrl.mts';

const {values: options} = parseArgs({options: {'no-metro': {type: 'boolean'}}});
const isMetroEnabled = !options['no-metro'];
const serverUrl = `http://localhost:${serverPort}`;
const previewUrl = `http://localhost:${previewPort}`;

async function checkPort(variableName: string, port: number): Promise<void> {
  if ((await getPort({port})) !== port) {
    throw new Error(`Port ${port} is in use. Stop its process, or set ${variableName}.`);
  }
}

function checkServerPackages(): void {
  const {error, status} = spawnSync('poetry', ['run', 'python', '-c', 'import flask'], {
    cwd: serverDirectory,
  });
  if (error) {
    throw new Error('Poetry was not found. Run: pipx install poetry');
  }
  if (status !== 0) {
    throw new Error("The server's packages are not installed. Run: poetry -C server install");
  }
}

async function checkPrerequisites(): Promise<void> {
  checkServerPackages();
  findChromium();
  await checkPort('SERVER_PORT', serverPort);
  await checkPort('PREVIEW_PORT', previewPort);
  if (isMetroEnabled) {
    await checkPort('METRO_PORT', metroPort);
  }
}

function prepareDatabase(): void {
  const {status} = spawnSync('poetry', ['run', 'python', '-m', 'dev', 'prepare'], {
    cwd: serverDirectory,
    stdio: 'inherit',
  });
  if (status !== 0) {
    // The command has printed its reason.
    process.exit(1);
  }
}

function createServerCommand(name: string, commandArguments: string) {
  return {
    name,
    command: `poetry run python -u -m dev ${commandArguments}`,
    cwd: serverDirectory,
  };
}

function startProcesses(): void {
  const commands = [
    createServerCommand('server', `serve --port ${serverPort}`),
    {name: 'preview', command: 'vite serve dev'},
  ];
  if (process.env.REDIS_URL) {
    commands.push(createServerCommand('worker', 'worker'));
  }
  if (isMetroEnabled) {
    commands.push({name: 'metro', command: `react-native start --port ${metroPort}`});
  }

  concurrently(commands, {killOthersOn: ['success', 'failure'], prefixColors: 'auto'}).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

function printSummary(): void {
  const loginLines = logins.map(
    login => `  ${login.email.padEnd(32)}${login.password.padEnd(20)}${login.description}`,
  );
  console.log(`
Samplecase is running. Ctrl-C stops it.

  App preview   ${previewUrl}
  Back office   ${serverUrl}/admin

${loginLines.join('\n')}
`);
}

async function main(): Promise<void> {
  await checkPrerequisites();
  prepareDatabase();
  startProcesses();
  await Promise.all([
    waitForUrl(`${serverUrl}/health`),
    waitForUrl(previewUrl),
    isMetroEnabled && waitForUrl(`http://localhost:${metroPort}/status`),
  ]);
  printSummary();
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
