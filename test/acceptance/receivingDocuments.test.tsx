import {act, screen, waitFor} from '@testing-library/react-native';

import {startPresentation} from '../../src/features/presentation/presentationSlice';
import {changeRegion} from '../../src/features/session/sessionThunks';
import {registerBackgroundSync} from '../../src/features/sync/backgroundSync';
import {TestServer} from '../server/TestServer';
import {pressButton} from '../steps/controls';
import {downloadDocument, emitPush, openLibrary, waitForDownload} from '../steps/library';
import {renderApp} from '../support/renderApp';
import {createSyncedDevice} from '../support/TestDevice';

test('a pushed version of a downloaded document is "Updated" until it is downloaded', async () => {
  const {app, server, documents} = await openLibrary({title: 'Lookbook'});
  await downloadDocument('Lookbook');

  const {id} = server.uploadDocumentVersion(documents[0].id);
  await emitPush(app, {type: 'document_updated', documentId: id});

  expect(app.services.push.notifications).toMatchObject([
    {title: 'Document updated', body: 'Lookbook'},
  ]);
  expect(await screen.findByText('Updated')).toBeOnTheScreen();
  expect(screen.getByText('PDF · 2 KB · you have version 1')).toBeOnTheScreen();

  await pressButton('Update Lookbook');
  await waitForDownload('Lookbook');

  expect(screen.queryByText('Updated')).not.toBeOnTheScreen();
  await pressButton(/^Lookbook/);
  expect((await screen.findByTestId('pdf-view')).props.uri).toMatch(/-v2\.pdf$/);
});

describe('badges', () => {
  test('Home counts only the documents that arrived after the first sync', async () => {
    const server = new TestServer();
    server.addDocument();
    const app = await renderApp({server});

    await emitPush(app, {type: 'document_new', documentId: server.addDocument().id});

    expect(await screen.findByText('2 documents')).toBeOnTheScreen();
    expect(screen.getByText('1 new')).toBeOnTheScreen();
  });

  test('appear after a sync when notifications are denied', async () => {
    const {app, server} = await openLibrary();
    app.services.push.status = 'denied';

    server.addDocument();
    await app.sync();

    expect(await screen.findByText('New')).toBeOnTheScreen();
    expect(app.services.push.notifications).toEqual([]);
  });

  test('opening a document clears "New"', async () => {
    const {app, server} = await openLibrary();
    server.addDocument({title: 'Tour', fileType: 'mp4'});
    await app.sync();
    await screen.findByText('New');

    await pressButton(/^Tour/);
    await pressButton('Back');

    await waitFor(() => expect(screen.queryByText('New')).not.toBeOnTheScreen());
  });

  test('"Mark all as seen" empties the list of new documents', async () => {
    const {app, server} = await openLibrary();
    server.addDocument();
    server.addDocument();
    await app.sync();
    await pressButton('New and updated 2');

    await pressButton('Mark all as seen');

    expect(await screen.findByText('You’re up to date')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  async function createDeviceWithPermission() {
    const server = new TestServer();
    server.addDocument({title: 'Present at the first sync'});
    const device = await createSyncedDevice(server);
    device.services.push.status = 'granted';
    return {server, device, push: device.services.push};
  }

  test('permission is requested the first time that the Library opens', async () => {
    const app = await renderApp();
    const requestPermission = jest.spyOn(app.services.push, 'requestPermission');
    expect(app.services.push.status).toBe('undetermined');

    await pressButton(/^Library/);
    await app.restart();
    await pressButton(/^Library/);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a press opens the document', async () => {
    const {app, documents} = await openLibrary({});

    await act(async () => app.services.push.pressNotification(documents[0].id));

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('a press that launches the app opens the document', async () => {
    const {app, documents} = await openLibrary({});
    await app.terminate();

    app.services.push.pressNotification(documents[0].id);
    await app.restart();

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('a version is announced once, despite a rename and a restart', async () => {
    const {server, device, push} = await createDeviceWithPermission();
    const showNotification = jest.spyOn(push, 'showNotification');
    const {id} = server.addDocument();
    await device.sync();

    server.updateRow('documents', id, {title: 'Renamed'});
    await device.restart();
    await device.sync();

    expect(showNotification).toHaveBeenCalledTimes(1);
  });

  test('the background task announces a document in the language of the device', async () => {
    const {server, device, push} = await createDeviceWithPermission();
    device.services.system.languageCodes = ['zh'];
    registerBackgroundSync(device.services);
    server.addDocument({title: '春季画册'});

    await device.services.backgroundFetch.runTask();

    expect(push.notifications).toMatchObject([{title: '有新资料', body: '春季画册'}]);
  });

  test('one sync announces at most five documents', async () => {
    const {server, device, push} = await createDeviceWithPermission();
    Array.from({length: 8}, () => server.addDocument());

    await device.sync();

    expect(push.notifications).toHaveLength(5);
  });

  test('none is shown in presentation mode', async () => {
    const {server, device, push} = await createDeviceWithPermission();
    device.store.dispatch(startPresentation());

    server.addDocument();
    await device.sync();

    expect(push.notifications).toEqual([]);
  });

  test('a failure to show one does not stop the sync', async () => {
    const {server, device, push} = await createDeviceWithPermission();
    jest.spyOn(push, 'showNotification').mockRejectedValue(new Error('No channel'));

    server.addDocument();
    await device.sync();

    expect(device.syncStatus.error).toBeNull();
  });
});

describe('connection', () => {
  test('a reconnection finds the documents whose messages were missed', async () => {
    const app = await renderApp();
    app.server.addDocument();

    await act(async () => {
      app.services.push.registration.onReconnect();
      await app.waitForSync();
    });

    expect(await screen.findByText('1 new')).toBeOnTheScreen();
  });

  test('follows a change of region', async () => {
    const app = await renderApp();

    await act(async () => {
      app.store.dispatch(changeRegion('overseas'));
      await app.waitForSync();
    });

    expect(app.services.push.registration.serverUrl).toBe('https://overseas.test');
  });

  test('closes at sign-out', async () => {
    const app = await renderApp();

    await act(() => app.signOut());

    expect(app.services.push.registration).toBeNull();
  });
});
