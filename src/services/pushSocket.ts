import {io} from 'socket.io-client';

import type {PushMessage, PushRegistration} from './PushService';
import type {Unsubscribe} from './Unsubscribe';

const REFUSAL_RETRY_DELAY_MS = 30_000;
const MAX_RECONNECTION_DELAY_MS = 60_000;

/** Receives the company's document events over an authenticated Socket.IO connection. */
export function connectPushSocket(
  {serverUrl, getAccessToken, onReconnect}: PushRegistration,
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
  let hasHadOutage = false;

  function handleOutage() {
    hasHadOutage = true;
    clearTimeout(retryTimer);
    // The client reconnects by itself after a network failure, but not after the server refuses or
    // closes the connection.
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  }

  socket.on('document', onMessage);
  socket.on('connect_error', handleOutage);
  socket.on('disconnect', handleOutage);
  socket.on('connect', () => {
    if (hasHadOutage) {
      onReconnect();
    }
  });

  return () => {
    clearTimeout(retryTimer);
    socket.off();
    socket.disconnect();
  };
}
