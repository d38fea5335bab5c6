import {buildLocalDocument} from '../../test/support/factories';
import {getDocumentChange, getLocalCopy} from './document';

test.each([
  {seenVersion: null, localVersion: null, expected: 'new'},
  {seenVersion: null, localVersion: 2, expected: 'new'},
  {seenVersion: 1, localVersion: null, expected: 'updated'},
  {seenVersion: 1, localVersion: 2, expected: 'updated'},
  {seenVersion: 2, localVersion: 1, expected: 'updated'},
  {seenVersion: 2, localVersion: null, expected: null},
  {seenVersion: 2, localVersion: 2, expected: null},
])(
  'version 2 with seenVersion=$seenVersion and localVersion=$localVersion is $expected',
  ({expected, ...versions}) => {
    expect(getDocumentChange(buildLocalDocument({version: 2, ...versions}))).toBe(expected);
  },
);

test('an outdated copy keeps its own type when the new version has another', () => {
  const document = buildLocalDocument({fileType: 'pdf', localPath: 'documents/prices-v1.xls'});

  expect(getLocalCopy(document)).toMatchObject({
    fileType: 'xls',
    contentType: 'application/vnd.ms-excel',
  });
});
