const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

/** The files that react-native-dotenv reads for a release, in ascending order of precedence. */
const ENV_FILE_NAMES = ['.env', '.env.production', '.env.local', '.env.production.local'];
const SERVER_URL_VARIABLES = ['DOMESTIC_SERVER_URL', 'OVERSEAS_SERVER_URL'];

/** Throws unless a release of the project in projectDirectory would get two HTTPS server URLs. */
function validateReleaseSettings(projectDirectory, environment) {
  const fileSettings = ENV_FILE_NAMES.map(fileName => path.join(projectDirectory, fileName))
    .filter(filePath => existsSync(filePath))
    .map(filePath => parseEnv(readFileSync(filePath, 'utf8')));

  for (const name of SERVER_URL_VARIABLES) {
    const url = [...fileSettings, environment].map(settings => settings[name]).findLast(Boolean);
    if (!url?.startsWith('https://')) {
      throw new Error(
        `${name} must start with https:// in a release, got ${url}. See .env.example.`,
      );
    }
  }
}

module.exports = {validateReleaseSettings};
