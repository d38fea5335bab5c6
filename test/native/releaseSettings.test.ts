import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {validateReleaseSettings} from '../../scripts/validateReleaseSettings';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'samplecase-'));

beforeAll(() =>
  writeFileSync(
    path.join(projectDirectory, '.env.production'),
    'DOMESTIC_SERVER_URL=https://sales.example.com\n',
  ),
);

afterAll(() => rmSync(projectDirectory, {recursive: true}));

test('accepts HTTPS URLs from .env.production and the environment', () => {
  const environment = {OVERSEAS_SERVER_URL: 'https://overseas.example.com'};

  expect(() => validateReleaseSettings(projectDirectory, environment)).not.toThrow();
});

test.each([
  ['a missing URL', {}, /^OVERSEAS_SERVER_URL .* got undefined/],
  [
    'plain HTTP',
    {DOMESTIC_SERVER_URL: 'http://sales.example.com'},
    /^DOMESTIC_SERVER_URL .* got http:/,
  ],
])('refuses %s', (_name, environment, expectedMessage) => {
  expect(() => validateReleaseSettings(projectDirectory, environment)).toThrow(expectedMessage);
});
