import BlobUtil from 'react-native-blob-util';

import {storedFiles} from '../../../test/native/mocks/reactNativeFs';
import {uploadFile} from './upload';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  wrap: (path: string) => `wrapped:${path}`,
}));

const nativeFetch = BlobUtil.fetch as jest.Mock;
const request = {
  url: 'https://sales.example.com/quotations/1/pdf',
  path: 'quotation.pdf',
  headers: {'Content-Type': 'application/pdf'},
};

function answerUpload(status: number, body: string) {
  nativeFetch.mockResolvedValue({info: () => ({status}), text: () => body});
}

beforeEach(() => {
  nativeFetch.mockReset();
  storedFiles.set('/documents/quotation.pdf', '%PDF');
});

test('sends the file as the body of a PUT request', async () => {
  answerUpload(200, '{}');

  await uploadFile(request);

  expect(nativeFetch).toHaveBeenCalledWith(
    'PUT',
    request.url,
    request.headers,
    'wrapped:/documents/quotation.pdf',
  );
});

test('resolves with an error status and its body', async () => {
  answerUpload(422, '{"code":"invalid_pdf"}');

  expect(await uploadFile(request)).toEqual({statusCode: 422, body: '{"code":"invalid_pdf"}'});
});

test('sends no request for a missing file', async () => {
  await expect(uploadFile({...request, path: 'missing.pdf'})).rejects.toThrow('missing.pdf');
  expect(nativeFetch).not.toHaveBeenCalled();
});

test('reports a missing response as a network failure', async () => {
  nativeFetch.mockRejectedValue(new Error('Connection reset'));

  await expect(uploadFile(request)).rejects.toMatchObject({reason: 'network'});
});

test('cancels the native request when the signal aborts', async () => {
  const controller = new AbortController();
  nativeFetch.mockImplementation(() => {
    const cancel = jest.fn();
    const task = new Promise((_resolve, reject) => cancel.mockImplementation(reject));
    setImmediate(() => controller.abort());
    return Object.assign(task, {cancel});
  });

  const upload = uploadFile({...request, signal: controller.signal});

  await expect(upload).rejects.toMatchObject({reason: 'cancelled'});
});
