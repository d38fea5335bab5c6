import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {TestServer} from '../server/TestServer';
import {openCatalog, openProduct} from '../steps/catalog';
import {pressButton} from '../steps/controls';
import {downloadDocument, openLibrary} from '../steps/library';
import {renderApp} from '../support/renderApp';

const TOUR = {title: 'Tour', fileType: 'mp4'};
const CARTONS = {title: 'Cartons', fileType: 'xls'};

async function playVideo() {
  const library = await openLibrary(TOUR);
  await pressButton(/^Tour/);
  fireEvent(await screen.findByTestId('video-view'), 'load', 95);
  return library;
}

async function renderAppWithAttachment() {
  const server = new TestServer();
  const guide = server.addDocument({title: 'Care guide'});
  server.updateRow('products', server.seed.mug.id, {attachmentIds: [guide.id]});
  return renderApp({server});
}

test('downloads a PDF when it is opened, and shows its page count', async () => {
  await openLibrary({title: 'Lookbook'});

  await pressButton(/^Lookbook/);
  fireEvent(await screen.findByTestId('pdf-view'), 'pageChange', 2, 12);

  expect(screen.getByText('2 / 12')).toBeOnTheScreen();
});

test('shows an image', async () => {
  await openLibrary({title: 'Poster', fileType: 'jpg'});

  await pressButton(/^Poster/);

  expect((await screen.findByLabelText('Poster')).props.source.uri).toMatch(/^file:.*\.jpg$/);
});

test('shares a document under its title', async () => {
  const {app} = await openLibrary({title: 'Lookbook'});
  await pressButton(/^Lookbook/);

  await pressButton('Share');

  expect(app.services.share.sharedFiles).toMatchObject([{fileName: 'Lookbook.pdf'}]);
});

test('shares a downloaded document without opening it', async () => {
  const {app} = await openLibrary(CARTONS);
  await downloadDocument('Cartons');
  await pressButton('Downloaded: options for Cartons');

  await pressButton('Share');

  expect(app.services.share.sharedFiles).toMatchObject([{fileName: 'Cartons.xls'}]);
});

test('says so when the open document is deleted', async () => {
  const {app, server, documents} = await openLibrary({title: 'Lookbook'});
  await pressButton(/^Lookbook/);

  server.removeRow('documents', documents[0].id);
  await app.sync();

  expect(await screen.findByText('No longer in the library')).toBeOnTheScreen();
});

describe('video', () => {
  const portraitWindow = Dimensions.get('window');

  afterEach(() => act(() => Dimensions.set({window: portraitWindow})));

  test('streams with headers that the server accepts', async () => {
    const {server} = await playVideo();

    const {uri, headers} = screen.getByTestId('video-view').props;

    expect((await server.fetch(new Request(uri, {headers}))).status).toBe(200);
  });

  test('plays the local copy offline', async () => {
    const {app} = await openLibrary(TOUR);
    await downloadDocument('Tour');
    await app.goOffline();

    await pressButton(/^Tour/);

    expect((await screen.findByTestId('video-view')).props.uri).toMatch(/^file:.*\.mp4$/);
  });

  test('keeps streaming when its download finishes', async () => {
    await playVideo();

    await pressButton('Download');
    await screen.findByRole('button', {name: 'Share'});

    expect(screen.getByTestId('video-view').props.uri).toMatch(/^https:/);
  });

  test('shows its position and duration', async () => {
    await playVideo();

    fireEvent(screen.getByTestId('video-view'), 'progress', 42);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: '0:42 of 1:35'});
  });

  test('pauses', async () => {
    await playVideo();

    await pressButton('Pause');

    expect(screen.getByTestId('video-view')).toHaveProp('isPaused', true);
  });

  test('replaces the header without restarting when a phone rotates to landscape', async () => {
    await playVideo();
    await pressButton('Pause');

    await act(async () => Dimensions.set({window: {...portraitWindow, width: 844, height: 390}}));

    expect(screen.queryByRole('heading', {name: 'Tour'})).not.toBeOnTheScreen();
    expect(screen.getByTestId('video-view')).toHaveProp('isPaused', true);
  });

  test('seeks with a screen reader', async () => {
    await playVideo();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });

    expect(screen.getByTestId('video-view')).toHaveProp('lastSeekSeconds', 10);
  });

  test('plays from the start after it has ended', async () => {
    await playVideo();
    fireEvent(screen.getByTestId('video-view'), 'progress', 95);
    fireEvent(screen.getByTestId('video-view'), 'end');

    await pressButton('Play');

    expect(screen.getByTestId('video-view').props).toMatchObject({
      lastSeekSeconds: 0,
      isPaused: false,
    });
  });

  test('resumes at its position after a stream fails', async () => {
    await playVideo();
    fireEvent(screen.getByTestId('video-view'), 'progress', 42);
    fireEvent(screen.getByTestId('video-view'), 'error');

    await pressButton('Try again');
    fireEvent(await screen.findByTestId('video-view'), 'load', 95);

    expect(screen.getByTestId('video-view')).toHaveProp('lastSeekSeconds', 42);
  });
});

describe('Office file', () => {
  test('opens inside the app on iOS', async () => {
    await openLibrary(CARTONS);

    await pressButton(/^Cartons/);

    expect((await screen.findByTestId('office-view')).props.uri).toMatch(/^file:.*\.xls$/);
  });

  test('opens once in the system viewer on Android', async () => {
    const {app} = await openLibrary(CARTONS);
    app.services.views.OfficeView = null;

    await pressButton(/^Cartons/);

    await waitFor(() =>
      expect(app.services.share.viewedFiles).toMatchObject([
        {fileName: 'Cartons.xls', contentType: 'application/vnd.ms-excel'},
      ]),
    );
  });

  test('says when no app can open it', async () => {
    const {app} = await openLibrary(CARTONS);
    app.services.views.OfficeView = null;
    app.services.share.hasSystemViewer = false;

    await pressButton(/^Cartons/);

    expect(await screen.findByText('No app can open this')).toBeOnTheScreen();
  });
});

describe('product attachment', () => {
  test('opens offline', async () => {
    const app = await renderAppWithAttachment();
    await app.goOffline();
    await openCatalog();
    await openProduct('Everyday Mug');

    await pressButton(/^Care guide/);

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('is hidden in presentation mode', async () => {
    await renderAppWithAttachment();
    await openCatalog();
    await pressButton('Present');
    await pressButton(/^Start presentation mode/);

    await openProduct('Everyday Mug');

    await screen.findByText(/speckled stoneware/);
    expect(screen.queryByText('Care guide')).not.toBeOnTheScreen();
  });

  test('cannot be removed from the device', async () => {
    await renderAppWithAttachment();
    await pressButton(/^Library/);

    await pressButton('Downloaded: options for Care guide');

    expect(await screen.findByText(/attached to a product/)).toBeOnTheScreen();
    expect(screen.queryByText('Remove download')).not.toBeOnTheScreen();
  });
});
