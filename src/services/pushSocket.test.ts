import {EventEmitter} from 'node:events';

import {io} from 'socket.io-client';

import {connectPushSocket} from './pushSocket';

jest.mock('socket.io-client', () => ({io: jest.fn()}));
jest.useFakeTimers();

function connectSocket(getAccessToken = jest.fn()) {
  const socket = Object.assign(new EventEmitter(), {
    active: true,
    connect: jest.fn(),
    disconnect: jest.fn(),
    off: jest.fn(),
  });
  const createSocket = (io as jest.Mock).mockReturnValue(socket);
  const onMessage = jest.fn();
  const onReconnect = jest.fn();
  const unregister = connectPushSocket(
    {serverUrl: 'https://sales.example.com', getAccessToken, onReconnect},
    onMessage,
  );
  const [, {auth}] = createSocket.mock.lastCall;
  return {socket, onMessage, onReconnect, unregister, getCredentials: () => new Promise(auth)};
}

test('delivers document events', () => {
  const {socket, onMessage} = connectSocket();

  socket.emit('document', {type: 'document_new', documentId: 'document-1'});

  expect(onMessage).toHaveBeenCalledWith({type: 'document_new', documentId: 'document-1'});
});

test('sends the current token with each connection attempt', async () => {
  const getAccessToken = jest.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second');
  const {getCredentials} = connectSocket(getAccessToken);

  expect(await getCredentials()).toEqual({token: 'first'});
  expect(await getCredentials()).toEqual({token: 'second'});
});

test('completes the handshake when the token cannot be read', async () => {
  const {getCredentials} = connectSocket(jest.fn().mockRejectedValue(new Error('Keychain locked')));

  expect(await getCredentials()).toEqual({token: null});
});

test.each(['connect_error', 'disconnect'])('retries after a %s that the server caused', event => {
  const {socket} = connectSocket();

  socket.active = false;
  socket.emit(event);
  jest.advanceTimersByTime(30_000);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('leaves a network failure to the reconnection of the library', () => {
  const {socket} = connectSocket();

  socket.emit('connect_error');
  jest.advanceTimersByTime(30_000);

  expect(socket.connect).not.toHaveBeenCalled();
});

test('cancels a pending retry when the registration ends', () => {
  const {socket, unregister} = connectSocket();
  socket.active = false;
  socket.emit('connect_error');

  unregister();
  jest.advanceTimersByTime(30_000);

  expect(socket.connect).not.toHaveBeenCalled();
});

test.each(['connect_error', 'disconnect'])('reports a connection that follows a %s', event => {
  const {socket, onReconnect} = connectSocket();

  socket.emit(event);
  socket.emit('connect');

  expect(onReconnect).toHaveBeenCalledTimes(1);
});

test('does not report the first connection as a reconnection', () => {
  const {socket, onReconnect} = connectSocket();

  socket.emit('connect');

  expect(onReconnect).not.toHaveBeenCalled();
});
