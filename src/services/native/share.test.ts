import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import {resetFileSystem, storedFiles} from '../../../test/native/mocks/reactNativeFs';
import {share} from './share';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-blob-util', () => ({android: {actionViewIntent: jest.fn()}}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const request = {path: 'pdf/1.pdf', fileName: 'LW-001.pdf', contentType: 'application/pdf'};

beforeEach(() => {
  resetFileSystem();
  storedFiles.set('/documents/pdf/1.pdf', 'signed');
});

test('shares a copy in the cache directory through an encoded URL', async () => {
  await share.shareFile({...request, fileName: '杯 #1 50%.pdf'});

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'file:///caches/shared/%E6%9D%AF%20%231%2050%25.pdf',
      type: 'application/pdf',
    }),
  );
});

test('replaces the copy from an earlier share', async () => {
  storedFiles.set('/caches/shared/LW-001.pdf', 'draft');

  await share.shareFile(request);

  expect(storedFiles.get('/caches/shared/LW-001.pdf')).toBe('signed');
});

test('removeCopies deletes the copy and keeps its source', async () => {
  await share.shareFile(request);

  await share.removeCopies();

  expect([...storedFiles.keys()]).toEqual(['/documents/pdf/1.pdf']);
});

test.each([
  ['reserved characters', '../Cup 1/2": red?.png', '..-Cup 1-2-- red-.png'],
  ['a line break', 'Mug\nSage.png', 'Mug Sage.png'],
  ['more than 255 bytes', `${'杯'.repeat(120)}.png`, `${'杯'.repeat(60)}.png`],
  ['a surrogate pair at the limit', `${'a'.repeat(59)}🍵🍵.png`, `${'a'.repeat(59)}🍵.png`],
])('sanitizes a file name with %s', async (_description, fileName, expectedName) => {
  await share.shareFile({...request, fileName});

  expect(storedFiles.has(`/caches/shared/${expectedName}`)).toBe(true);
});

test('resolves when the user cancels the sheet', async () => {
  jest.mocked(Share.open).mockImplementationOnce(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, message: '', dismissedAction: true};
  });

  await expect(share.shareFile(request)).resolves.toBeUndefined();
});

test('passes the system viewer a copy with the requested name', async () => {
  await share.openInSystemViewer(request);

  expect(BlobUtil.android.actionViewIntent).toHaveBeenLastCalledWith(
    '/caches/shared/LW-001.pdf',
    'application/pdf',
  );
});

test('reports that no app can open a file', async () => {
  const error = Object.assign(new Error('No app installed'), {code: 'ENOAPP'});
  jest.mocked(BlobUtil.android.actionViewIntent).mockRejectedValueOnce(error);

  expect(await share.openInSystemViewer(request)).toBe('noViewer');
});
