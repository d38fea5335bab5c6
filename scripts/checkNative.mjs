/**
 * Checks the phone builds as far as possible without Gradle or Xcode: autolinking, codegen, and for
 * each platform the release bundle, its contents and its compilation to Hermes bytecode.
 */
import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

const OUTPUT_DIRECTORY = 'out/native';
const PLATFORMS = ['android', 'ios'];
const ANDROID_ONLY_LIBRARIES = ['react-native-bluetooth-classic'];
const HERMESC_DIRECTORIES = {darwin: 'osx-bin', linux: 'linux64-bin'};
const DEVELOPMENT_SOURCE = /^(dev|test|bench)\/|^src\/.*\.test\./;

async function runCommand(command, commandArguments) {
  const {stdout} = await promisify(execFile)(command, commandArguments, {maxBuffer: Infinity});
  return stdout;
}

function runReactNative(subcommand, options = {}) {
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  return runCommand('node_modules/.bin/react-native', [subcommand, ...flags]);
}

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

function assertEmpty(items, description) {
  if (items.length > 0) {
    throw new Error(`${description}:\n  ${items.join('\n  ')}`);
  }
}

async function checkAutolinking() {
  const config = JSON.parse(await runReactNative('config'));
  const {dependencies} = await readJson('package.json');
  for (const platform of PLATFORMS) {
    const nativeLibraries = Object.keys(dependencies)
      .filter(name => existsSync(`node_modules/${name}/android`))
      .filter(name => platform === 'android' || !ANDROID_ONLY_LIBRARIES.includes(name));
    assertEmpty(
      nativeLibraries.filter(name => !config.dependencies[name]?.platforms[platform]),
      `Libraries that are not linked for platform=${platform}`,
    );
    console.log(`${platform}: ${nativeLibraries.length} native libraries are linked`);
  }
}

async function checkCodegen() {
  await runReactNative('codegen', {platform: 'all', outputPath: `${OUTPUT_DIRECTORY}/codegen`});
  console.log('Codegen succeeded');
}

async function checkReleaseBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  await runReactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });

  const {sources} = await readJson(`${bundlePath}.map`);
  assertEmpty(
    sources
      .map(source => path.relative('.', source))
      .filter(source => DEVELOPMENT_SOURCE.test(source)),
    `Development files in the release bundle for platform=${platform}`,
  );

  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
  await runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(`${platform}: ${sources.length} modules compile to Hermes bytecode`);
}

// A release bundle requires both settings. These bundles are never run.
process.env.DOMESTIC_SERVER_URL = 'https://domestic.invalid';
process.env.OVERSEAS_SERVER_URL = 'https://overseas.invalid';

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
await mkdir(OUTPUT_DIRECTORY, {recursive: true});
await checkAutolinking();
await checkCodegen();
// In sequence, because each Metro run rewrites NativeWind's shared style files.
for (const platform of PLATFORMS) {
  await checkReleaseBundle(platform);
}
