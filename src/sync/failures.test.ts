import {inspect} from 'node:util';

import {TestServer} from '../../test/server/TestServer';
import {createClient, queueQuotation} from '../../test/support/deviceRecords';
import {createSyncedDevice} from '../../test/support/TestDevice';
import {RequestError} from '../api/RequestError';
import {getFailureReason, reportFailure} from './failures';

function serializeReports(captureError: jest.Mock) {
  return inspect(captureError.mock.calls, {depth: null, showHidden: true});
}

test.each([
  '[op-sqlite] statement execution error: database or disk is full',
  'write failed: ENOSPC (No space left on device)',
  'The file couldn’t be saved because there isn’t enough space.',
])('recognizes a full disk in "%s"', message => {
  expect(getFailureReason(new Error(message))).toBe('storage_full');
});

test.each([
  ['a message', new SyntaxError('Unexpected token in {"contact":"Maria Silva"')],
  ['a line that resembles a stack frame', new Error('Invalid note: met\n  at Maria Silva')],
  ['a thrown object', {contact: 'Maria Silva'}],
  [
    "the server's error body",
    new RequestError('validation_failed', 422, {
      code: 'validation_failed',
      message: 'contact is invalid: Maria Silva',
      details: {input: 'Maria Silva'},
    }),
  ],
])('reports an error without the client data in %s', (_title, error) => {
  const captureError = jest.fn();

  reportFailure({captureError}, 'push.client', error);

  expect(captureError).toHaveBeenCalledTimes(1);
  expect(serializeReports(captureError)).not.toContain('Maria');
});

test('does not report a dropped connection', () => {
  const captureError = jest.fn();

  reportFailure({captureError}, 'syncRecords', new RequestError('network'));

  expect(captureError).not.toHaveBeenCalled();
});

test('reports each failed step of a sync without a client field or a token', async () => {
  const server = new TestServer();
  const {id: clientId} = server.addClient({name: 'Harbor Hotel'});
  const device = await createSyncedDevice(server);
  await createClient(device, {name: 'Lin Trading', custom: {phone: '555 0100'}});
  await queueQuotation(device, {clientId, signerName: 'Maria Silva'});
  server.faults.failAll('internalError');

  await device.sync();

  const {captureError} = device.services.crashReporter;
  const operations = captureError.mock.calls.map(([, tags]) => tags.operation);
  expect(operations).toEqual(['push.client', 'push.quotation', 'syncRecords']);
  expect(serializeReports(captureError)).not.toMatch(
    /Harbor|Lin Trading|555 0100|Maria|access-|refresh-/,
  );
});
