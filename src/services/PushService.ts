import type {Permission} from './Permission';
import type {Unsubscribe} from './Unsubscribe';

export type PushMessage = {type: 'document_updated' | 'document_new'; documentId: string};

export type PushRegistration = {
  serverUrl: string;
  /** Called for each connection attempt. Returns a current access token, or null without a session. */
  getAccessToken: () => Promise<string | null>;
  /** Called on connecting after an outage. The server does not repeat the messages sent during it. */
  onReconnect: () => void;
};

export type DocumentNotification = {
  documentId: string;
  title: string;
  body: string;
  /** Translated name of the notification category in Android's settings. */
  channelName: string;
};

/** Document changes from the server. The permission covers notifications; messages need none. */
export interface PushService extends Permission {
  /** Connects to the server and keeps reconnecting until the returned function is called. */
  register(registration: PushRegistration): Unsubscribe;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Replaces an earlier notification of the same document. Shows nothing without permission. */
  showNotification(notification: DocumentNotification): Promise<void>;
  /** A press that happened without a listener, such as the one that launched the app, goes to the next listener. */
  onNotificationPress(listener: (documentId: string) => void): Unsubscribe;
}
