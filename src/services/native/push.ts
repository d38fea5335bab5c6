import {Platform} from 'react-native';
import notifee, {EventType, type Event, type Notification} from 'react-native-notify-kit';

import type {DocumentNotification, PushMessage, PushService} from '../PushService';
import {connectPushSocket} from '../pushSocket';
import {notificationPermission} from './permissions';

/** Call it while the entry point loads: a press can start the app with no component mounted. */
export function createPushService(): PushService {
  const messageListeners = new Set<(message: PushMessage) => void>();
  const pressListeners = new Set<(documentId: string) => void>();
  let pendingDocumentId: string | null = null;

  function deliverPendingPress() {
    const documentId = pendingDocumentId;
    if (documentId !== null && pressListeners.size > 0) {
      pendingDocumentId = null;
      pressListeners.forEach(listener => listener(documentId));
    }
  }

  function handlePress(notification: Notification | undefined) {
    const documentId = notification?.data?.documentId;
    if (typeof documentId === 'string') {
      pendingDocumentId = documentId;
      deliverPendingPress();
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as an event too.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
  }

  return {
    ...notificationPermission,
    showNotification,

    register: registration =>
      connectPushSocket(registration, message =>
        messageListeners.forEach(listener => listener(message)),
      ),

    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },

    onNotificationPress(listener) {
      pressListeners.add(listener);
      deliverPendingPress();
      return () => pressListeners.delete(listener);
    },
  };
}

async function showNotification({documentId, title, body, channelName}: DocumentNotification) {
  if ((await notificationPermission.getStatus()) !== 'granted') {
    return;
  }
  // Repeating the call renames the channel after a change of language. iOS ignores it.
  const channelId = await notifee.createChannel({id: 'documents', name: channelName});
  await notifee.displayNotification({
    id: documentId,
    title: toNotificationText(title),
    body: toNotificationText(body),
    data: {documentId},
    android: {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
  });
}

/** On Android the library parses a notification's text as HTML. */
function toNotificationText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}
