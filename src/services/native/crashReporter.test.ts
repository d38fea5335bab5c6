import * as Sentry from '@sentry/react-native';

import {createCrashReporter} from './crashReporter';

const mockSend = jest.fn(async (_envelope: unknown) => ({}));

// The real SDK builds each event. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({send: mockSend, flush: async () => true});
  return {
    ...sdk,
    init: (options: object) =>
      sdk.init({
        ...options,
        transport,
        enableNative: false,
        enableNativeNagger: false,
        patchGlobalPromise: false,
      }),
  };
});

async function captureEvent(error: unknown) {
  mockSend.mockClear();
  crashReporter.captureError(error, {operation: 'sync'});
  await Sentry.flush();
  return JSON.stringify(mockSend.mock.lastCall);
}

// In a debug build, the SDK asks Metro to symbolicate each stack.
jest.replaceProperty(globalThis, '__DEV__', false);
const crashReporter = createCrashReporter('https://key@sentry.example.com/1');

test('sends the message and the tags of an error', async () => {
  const event = await captureEvent(new Error('Pull failed with statusCode=500'));

  expect(event).toContain('Pull failed with statusCode=500');
  expect(event).toContain('"operation":"sync"');
});

test('sends no breadcrumbs', async () => {
  Sentry.addBreadcrumb({category: 'touch', message: 'Nordlicht Living'});

  const event = await captureEvent(new Error('Render failed'));

  expect(event).toContain('Render failed');
  expect(event).not.toContain('Nordlicht');
});

test.each([
  ['an Error', Object.assign(new Error('Push failed'), {client: 'Nordlicht', token: 'eyJhbGci'})],
  ['a plain object', {message: 'Push refused', client: 'Nordlicht', token: 'eyJhbGci'}],
])('sends no client field or token that is attached to %s', async (_description, error) => {
  const event = await captureEvent(error);

  expect(event).toContain('"exception"');
  expect(event).not.toMatch(/Nordlicht|eyJhbGci/);
});
