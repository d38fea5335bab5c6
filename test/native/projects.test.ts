import {readFileSync} from 'node:fs';

import {name as appName} from '../../app.json';
import {version} from '../../package.json';

function findMatches(filePath: string, pattern: RegExp) {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map(([, value]) => value);
}

test.each([
  ['android/app/src/main/java/com/samplecase/app/MainActivity.kt', /getMainComponentName.*"(.+)"/g],
  ['ios/Samplecase/AppDelegate.swift', /withModuleName: "(.+?)"/g],
])('%s starts the component that index.js registers', (filePath, pattern) => {
  expect(findMatches(filePath, pattern)).toEqual([appName]);
});

test('both Xcode configurations have the version in package.json', () => {
  const versions = findMatches(
    'ios/Samplecase.xcodeproj/project.pbxproj',
    /MARKETING_VERSION = (.+);/g,
  );

  expect(versions).toEqual([version, version]);
});

test.each(['en', 'zh-Hans'])('every iOS usage description has a text in %s', language => {
  const keyPattern = /(NS\w+UsageDescription)/g;

  expect(findMatches(`ios/Samplecase/${language}.lproj/InfoPlist.strings`, keyPattern)).toEqual(
    findMatches('ios/Samplecase/Info.plist', keyPattern),
  );
});
