import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {pressButton} from '../steps/controls';
import {downloadDocument, openLibrary, waitForDownload} from '../steps/library';

const LOOKBOOK = {title: 'Lookbook', folder: 'Sales kit'};
const PITCH = {title: 'Pitch', folder: 'Sales kit/Hotels'};
const CHECKLIST = {title: 'Checklist', folder: 'Training'};

function listDownloadedPaths(app) {
  return app.services.files.listPaths().filter(path => path.includes('/documents/'));
}

test('says what an empty library is for', async () => {
  await openLibrary();

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('a search names the folder of each result', async () => {
  await openLibrary(PITCH, CHECKLIST);

  fireEvent.changeText(screen.getByLabelText('Search documents'), 'pitch');

  expect(await screen.findByText('PDF · 2 KB · Hotels')).toBeOnTheScreen();
  expect(screen.queryByText('Checklist')).not.toBeOnTheScreen();
});

test('finds a Chinese title by the pinyin that the server derived', async () => {
  await openLibrary({title: '价目表', searchText: '价目表 jiamubiao jmb'}, CHECKLIST);

  fireEvent.changeText(screen.getByLabelText('Search documents'), 'jmb');

  expect(await screen.findByText('价目表')).toBeOnTheScreen();
  expect(screen.queryByText('Checklist')).not.toBeOnTheScreen();
});

test('lists only downloaded documents while offline', async () => {
  const {app} = await openLibrary(LOOKBOOK, CHECKLIST);
  await downloadDocument('Lookbook');

  await app.goOffline();

  expect(screen.getByText('Lookbook')).toBeOnTheScreen();
  expect(screen.queryByText(/Checklist|Training/)).not.toBeOnTheScreen();
});

test('offers no Downloaded filter while offline', async () => {
  const {app} = await openLibrary(LOOKBOOK);
  await pressButton('Downloaded');

  await app.goOffline();

  expect(screen.queryByRole('button', {name: 'Downloaded'})).not.toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'All'})).toBeSelected();
});

test('shows the progress of a download', async () => {
  const {app} = await openLibrary({title: 'Lookbook', size: 8_000});
  jest.spyOn(app.services.files, 'download').mockImplementationOnce(({onProgress}) => {
    onProgress(2_000);
    return new Promise(() => {});
  });

  await pressButton('Download Lookbook');

  expect(await screen.findByText('PDF · 2 KB of 8 KB')).toBeOnTheScreen();
});

test('downloads a folder with its subfolders, and no other', async () => {
  const {app} = await openLibrary(LOOKBOOK, PITCH, CHECKLIST);
  await pressButton(/^Sales kit/);

  await pressButton('Download all · 4 KB');

  await pressButton('Back');
  await waitForDownload('Pitch');
  expect(listDownloadedPaths(app)).toHaveLength(2);
});

test('cancelling a folder stops its running and its waiting downloads', async () => {
  const {app, server} = await openLibrary(LOOKBOOK, PITCH);
  const response = server.faults.holdNextResponse('GET /media');
  await pressButton(/^Download all/);

  await pressButton('Cancel 2 downloads');
  await act(async () => response.release());

  expect(screen.getByRole('button', {name: 'Download all · 4 KB'})).toBeOnTheScreen();
  expect(listDownloadedPaths(app)).toEqual([]);
});

test('cancelling one download lets the rest of the folder continue', async () => {
  const {server} = await openLibrary(LOOKBOOK, PITCH);
  server.faults.holdNextResponse('GET /media');
  await pressButton(/^Download all/);

  await pressButton('Cancel download of Lookbook');

  await waitForDownload('Pitch');
  expect(screen.getByRole('button', {name: 'Download Lookbook'})).toBeOnTheScreen();
});

test('an opened document does not wait for the rest of its folder', async () => {
  const {server} = await openLibrary(LOOKBOOK, PITCH);
  server.faults.holdNextResponse('GET /media');
  await pressButton(/^Download all/);
  await screen.findByText('PDF · Waiting…');

  await pressButton(/^Pitch/);

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test('a connection failure fails the rest of a folder without further requests', async () => {
  const {server} = await openLibrary(LOOKBOOK, PITCH);
  server.requests = [];
  server.faults.failNext('dropRequest', 'GET /media');

  await pressButton(/^Download all/);

  expect(await screen.findByText('2 failed')).toBeOnTheScreen();
  expect(server.listRequests('GET /media')).toHaveLength(1);
});

test('retries a download that the storage had no space for', async () => {
  const {app} = await openLibrary(LOOKBOOK);
  app.services.files.freeByteCount = 0;
  await pressButton('Download Lookbook');
  await screen.findByText('This device is out of storage.');

  app.services.files.freeByteCount = 1e9;
  await pressButton('Retry download of Lookbook');

  expect(await waitForDownload('Lookbook')).toBeOnTheScreen();
});

test.each(['dropResponse', 'truncateResponse'])(
  'the old copy still opens after an update fails with %s',
  async faultName => {
    const {app, server, documents} = await openLibrary(LOOKBOOK);
    await downloadDocument('Lookbook');
    const [oldPath] = listDownloadedPaths(app);
    server.uploadDocumentVersion(documents[0].id);
    await app.sync();
    server.faults.failNext(faultName, 'GET /media');

    await pressButton('Update Lookbook');
    await pressButton(/^Lookbook/);

    expect(await screen.findByText(/You still have version 1/)).toBeOnTheScreen();
    expect(screen.getByTestId('pdf-view')).toHaveProp('uri', app.services.files.getUri(oldPath));
    expect(await app.services.files.readBlob(oldPath).text()).toMatch(/^version 1 /);
  },
);

test('asks before it downloads more than 100 MB on cellular data', async () => {
  const {app, server, documents} = await openLibrary(LOOKBOOK);
  const {url} = server.updateRow('documents', documents[0].id, {size: 150_000_000});
  app.services.network.state.isCellular = true;
  await app.sync();
  server.faults.holdNextResponse(`GET ${url}`);

  await pressButton('Download Lookbook');
  await screen.findByText('This download is 150 MB, and you’re not on Wi-Fi.');
  expect(server.listRequests(`GET ${url}`)).toEqual([]);

  await pressButton('Download');
  expect(await screen.findByText('PDF · 0 KB of 150 MB')).toBeOnTheScreen();
});

test('stops a large download and asks when Wi-Fi changes to cellular data', async () => {
  const {app, server, documents} = await openLibrary(LOOKBOOK);
  const {url} = server.updateRow('documents', documents[0].id, {size: 150_000_000});
  await app.sync();
  server.faults.holdNextResponse(`GET ${url}`);
  await pressButton('Download Lookbook');

  await act(async () => app.services.network.setState({isCellular: true}));

  expect(await screen.findByText('Use mobile data?')).toBeOnTheScreen();
  expect(screen.queryByText(/of 150 MB/)).not.toBeOnTheScreen();
});

test('continues an interrupted download when the connection returns', async () => {
  const {app, server} = await openLibrary(LOOKBOOK);
  server.faults.holdNextResponse('GET /media');
  await pressButton('Download Lookbook');
  await app.goOffline();

  await app.goOnline();

  expect(await waitForDownload('Lookbook')).toBeOnTheScreen();
});

test('says that the open document’s download is paused while offline', async () => {
  const {app, server} = await openLibrary(LOOKBOOK);
  server.faults.holdNextResponse('GET /media');
  await pressButton(/^Lookbook/);

  await app.goOffline();

  expect(await screen.findByText('Download paused')).toBeOnTheScreen();
});

test('cancelling a download deletes the part that has arrived', async () => {
  const {app, server} = await openLibrary({title: 'Lookbook', size: 4_100_000});
  server.faults.holdNextResponse('GET /media').release();
  server.faults.holdNextResponse('GET /media');
  await pressButton('Download Lookbook');
  await waitFor(() =>
    expect(listDownloadedPaths(app)).toEqual([expect.stringMatching(/partial$/)]),
  );

  await pressButton('Cancel download of Lookbook');

  await waitFor(() => expect(listDownloadedPaths(app)).toEqual([]));
});

test('removes a local copy and keeps the document in the library', async () => {
  const {app} = await openLibrary(LOOKBOOK);
  await downloadDocument('Lookbook');

  await pressButton('Downloaded: options for Lookbook');
  await pressButton('Remove download');
  await pressButton('Remove');

  expect(await screen.findByRole('button', {name: 'Download Lookbook'})).toBeOnTheScreen();
  expect(listDownloadedPaths(app)).toEqual([]);
});

test('sign-out cancels the downloads', async () => {
  const {app, server} = await openLibrary(LOOKBOOK, PITCH);
  const response = server.faults.holdNextResponse('GET /media');
  await pressButton(/^Download all/);

  await act(() => app.signOut());
  await act(async () => response.release());

  expect(listDownloadedPaths(app)).toEqual([]);
  expect(app.services.crashReporter.captureError).not.toHaveBeenCalled();
});
