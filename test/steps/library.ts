import {act, screen} from '@testing-library/react-native';

import type {Document} from '../../src/api/types';
import type {PushMessage} from '../../src/services/PushService';
import {TestServer} from '../server/TestServer';
import {renderApp} from '../support/renderApp';
import type {TestDevice} from '../support/TestDevice';
import {pressButton} from './controls';

/** Opens the Library of a device that has synced these documents and downloaded none. */
export async function openLibrary(...documentValues: Partial<Document>[]) {
  const server = new TestServer();
  const documents = documentValues.map(values => server.addDocument(values));
  const app = await renderApp({server});
  await pressButton(/^Library/);
  return {app, server, documents};
}

export function waitForDownload(title: string) {
  return screen.findByRole('button', {name: `Downloaded: options for ${title}`});
}

export async function downloadDocument(title: string) {
  await pressButton(`Download ${title}`);
  await waitForDownload(title);
}

export async function emitPush(device: TestDevice, message: PushMessage) {
  await act(async () => {
    device.services.push.emit(message);
    await device.waitForSync();
  });
}
