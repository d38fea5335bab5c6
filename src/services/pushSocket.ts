import {io} from 'socket.io-client';

import type {PushMessage, PushRegistration} from './PushService';
import type {Unsubscribe} from './Unsubscribe';

const REFUSAL_RETRY_DELAY_MS = 30_000;
const MAX_RECONNECTION_DELAY_MS = 60_000;

/** Receives the company's document events over an authenticated Socket.IO connection. */
export function connectPushSocket(
  {serverUrl, getAccessToken}: PushRegistration,
  onMessage: (message: PushMessage) => void,
): Unsubscribe {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: async sendCredentials => {
      // Without a token the server refuses the connection, which schedules the next attempt.
      sendCredentials({token: await getAccessToken().catch(() => null)});
    },
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // The client reconnects by itself after a network failure, but not after the server refuses or
  // closes the connection.
  function retryIfRefused() {
    clearTimeout(retryTimer);
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  }

  socket.on('document', onMessage);
  socket.on('connect_error', retryIfRefused);
  socket.on('disconnect', retryIfRefused);

  return () => {
    clearTimeout(retryTimer);
    socket.off();
    socket.disconnect();
  };
}
