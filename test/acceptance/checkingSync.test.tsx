import {act, screen, waitFor} from '@testing-library/react-native';

import type {TestServer} from '../server/TestServer';
import {pressButton} from '../steps/controls';
import {queueQuotation} from '../support/deviceRecords';
import {renderApp} from '../support/renderApp';

async function renderSync() {
  const app = await renderApp();
  await pressButton(/^Sync/);
  await screen.findByText('Ready for offline use');
  return app;
}

function addProductWithPhoto(server: TestServer) {
  const imageUrl = server.addMedia();
  server.addProduct({name: 'Salt Cellar', imageUrls: [imageUrl]});
  return imageUrl.replace('/media/', '');
}

async function renderSyncWhileDownloading() {
  const app = await renderSync();
  addProductWithPhoto(app.server);
  const {handled} = app.server.faults.holdNextResponse('GET /media');
  await pressButton('Sync now');
  await act(() => handled);
  return app;
}

test('Sync now shows what arrived for each table', async () => {
  const {server} = await renderSync();
  server.addProduct({name: 'Salt Cellar'}, [{}, {}, {}]);

  await pressButton('Sync now');

  expect(await screen.findByText('3 updated')).toBeOnTheScreen();
  expect(screen.getByText('1 updated')).toBeOnTheScreen();
});

test('the button is busy while images download', async () => {
  await renderSyncWhileDownloading();

  expect(await screen.findByRole('button', {name: 'Downloading files…'})).toBeBusy();
});

test('Check again pulls changes while images download', async () => {
  const {server} = await renderSyncWhileDownloading();
  server.addProduct({name: 'Pepper Mill'}, [{}, {}, {}]);

  await pressButton('Check again');

  expect(await screen.findByText('3 updated')).toBeOnTheScreen();
});

test('disables Sync now with a banner while offline', async () => {
  const app = await renderSync();

  await app.goOffline();

  expect(screen.getByRole('button', {name: 'Sync now'})).toBeDisabled();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('disables Sync now while the server is unreachable', async () => {
  const app = await renderSync();
  app.server.faults.failAll('dropRequest', 'GET /sync');

  await app.sync();

  expect(screen.getByRole('button', {name: 'Sync now'})).toBeDisabled();
});

test('Try again syncs once the server is reachable', async () => {
  const app = await renderSync();
  app.server.addProduct({name: 'Salt Cellar'}, [{}, {}, {}]);
  app.server.faults.failAll('dropRequest', 'GET /sync');
  await app.sync();
  app.server.faults.clear();

  await pressButton('Try again');

  expect(await screen.findByText('3 updated')).toBeOnTheScreen();
});

test('says why the last sync stopped', async () => {
  const app = await renderSync();
  app.server.faults.failAll('internalError', 'GET /sync');

  await app.sync();

  expect(
    screen.getByText('The last sync didn’t finish. The server had a problem.'),
  ).toBeOnTheScreen();
});

test('retries a failed photo, which is listed by its product', async () => {
  const app = await renderSync();
  addProductWithPhoto(app.server);
  app.server.faults.failAll('internalError', 'GET /media');
  await app.sync();
  await screen.findByText('Almost ready for offline use');
  app.server.faults.clear();

  await pressButton('Retry Salt Cellar, photo 1');

  expect(await screen.findByText('Ready for offline use')).toBeOnTheScreen();
});

test.each([
  {field: 'logoUrl', contentType: 'image/png', expectedTitle: 'Company logo'},
  {field: 'bgImageUrl', contentType: 'image/png', expectedTitle: 'Background image'},
  {field: 'musicUrl', contentType: 'audio/mpeg', expectedTitle: 'Slideshow music'},
])('lists a failed $field as $expectedTitle', async ({field, contentType, expectedTitle}) => {
  const app = await renderSync();
  app.server.updateCompany({[field]: app.server.addMedia(contentType)});
  app.server.faults.failAll('internalError', 'GET /media');

  await app.sync();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('opens a quotation that the server refused', async () => {
  const app = await renderSync();
  const {number} = await queueQuotation(app);
  app.server.faults.failAll('validationError', 'POST /quotations');
  await app.sync();

  await pressButton(`Review Quotation ${number}`);

  expect(await screen.findByRole('heading', {name: 'Quotation'})).toBeOnTheScreen();
});

test('downloads more than 100 MB on mobile data only after consent', async () => {
  const app = await renderSync();
  const mediaId = addProductWithPhoto(app.server);
  app.server.updateRow('media', mediaId, {largeSize: 150_000_000});
  await act(async () => app.services.network.setState({isCellular: true}));
  await screen.findByText(/^150 MB of images/);
  expect(app.server.listRequests(`GET /media/${mediaId}`)).toEqual([]);

  await pressButton('Download on mobile data');

  await waitFor(() => expect(app.server.listRequests(`GET /media/${mediaId}`)).not.toEqual([]));
});

test('the images’ bar follows their bytes, not their count', async () => {
  const app = await renderSync();
  const {files} = app.services;
  const storedByteCount = await files.getByteCount(`${app.account.directory}/media`);
  const sizes = {thumbnailSize: storedByteCount, largeSize: 2 * storedByteCount};
  app.server.updateRow('media', addProductWithPhoto(app.server), sizes);
  files.freeByteCount = 0;

  await app.sync();

  expect(screen.getByRole('progressbar', {name: 'Images'})).toHaveAccessibilityValue({now: 25});
});

test('says when the images do not fit on the device', async () => {
  const app = await renderSync();
  addProductWithPhoto(app.server);
  app.services.files.freeByteCount = 0;

  await app.sync();

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
});

test('Home counts a queued quotation as unsent', async () => {
  const app = await renderApp();
  await app.goOffline();
  await queueQuotation(app);

  await app.restart();

  expect(await screen.findByText('1 unsent')).toBeOnTheScreen();
});
