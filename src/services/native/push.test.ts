import {Platform} from 'react-native';
import notifee, {EventType} from 'react-native-notify-kit';
import {checkNotifications} from 'react-native-permissions';

import {createPushService} from './push';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const notification = {
  documentId: 'document-1',
  title: 'New document',
  body: 'Q&A <draft>',
  channelName: 'Documents',
};
const detail = {notification: {data: {documentId: 'document-1'}}, pressAction: {id: 'default'}};

function emitBackgroundEvent(type: EventType) {
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.calls[0];
  return handleEvent({type, detail});
}

beforeEach(() => jest.clearAllMocks());

test('delivers a press that came before any listener, once', async () => {
  const push = createPushService();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  await emitBackgroundEvent(EventType.PRESS);

  push.onNotificationPress(firstListener);
  push.onNotificationPress(secondListener);

  expect(firstListener.mock.calls).toEqual([['document-1']]);
  expect(secondListener).not.toHaveBeenCalled();
});

test('ignores a dismissed notification', async () => {
  const listener = jest.fn();
  createPushService().onNotificationPress(listener);

  await emitBackgroundEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers the press that launched the app on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce(detail);

  const documentId = await new Promise(resolve => createPushService().onNotificationPress(resolve));

  expect(documentId).toBe('document-1');
});

test.each([
  ['android', 'Q&amp;A &lt;draft>'],
  ['ios', 'Q&A <draft>'],
] as const)('shows a document title as plain text on %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createPushService().showNotification(notification);

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({id: 'document-1', body: expectedBody}),
  );
});

test('shows no notification without permission', async () => {
  jest.mocked(checkNotifications).mockResolvedValueOnce({status: 'blocked', settings: {}});

  await createPushService().showNotification(notification);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
