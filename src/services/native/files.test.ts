import BlobUtil from 'react-native-blob-util';

import {resetFileSystem, storedFiles} from '../../../test/native/mocks/reactNativeFs';
import {createFileService} from './files';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-blob-util', () => ({fs: {appendFile: jest.fn()}}));

const files = createFileService();

beforeEach(resetFileSystem);

test('creates the parent directories of a written file', async () => {
  await files.writeBase64('account/signatures/1.png', 'AAAA');

  expect(await files.readBase64('account/signatures/1.png')).toBe('AAAA');
});

test('moves a file onto an existing one', async () => {
  storedFiles.set('/documents/new.pdf', 'new').set('/documents/current.pdf', 'old');

  await files.move('new.pdf', 'current.pdf');

  expect([...storedFiles]).toEqual([['/documents/current.pdf', 'new']]);
});

test('keeps the destination when the source of a move is missing', async () => {
  storedFiles.set('/documents/current.pdf', 'old');

  await expect(files.move('missing.pdf', 'current.pdf')).rejects.toThrow('missing.pdf');
  expect(await files.exists('current.pdf')).toBe(true);
});

test('appends a file natively, with the destination as the first argument', async () => {
  await files.append('1.range', '1.partial');

  expect(BlobUtil.fs.appendFile).toHaveBeenCalledWith(
    '/documents/1.partial',
    '/documents/1.range',
    'uri',
  );
});

test('treats a missing path as empty', async () => {
  await expect(files.remove('missing')).resolves.toBeUndefined();
  expect(await files.listFiles('missing')).toEqual([]);
  expect(await files.getByteCount('missing')).toBe(0);
});

test('lists files without subdirectories', async () => {
  storedFiles.set('/documents/media/1.jpg', '123').set('/documents/media/large/1.jpg', '12345');

  expect(await files.listFiles('media')).toEqual([{name: '1.jpg', byteCount: 3}]);
});

test('sums the sizes of files at any depth', async () => {
  storedFiles.set('/documents/media/1.jpg', '123').set('/documents/media/large/1.jpg', '12345');

  expect(await files.getByteCount('media')).toBe(8);
});
