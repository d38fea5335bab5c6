import {createTestServices} from './createTestServices';

const downloadRequest = {url: 'https://domestic.test/media/1', path: 'media/1.jpg', headers: {}};

test('keeps committed rows and rolls back an open transaction on termination', async () => {
  const services = createTestServices();
  const connection = await services.sqlite.openDatabase('account.db');
  await connection.execute('create table notes (text text)');
  await connection.execute('insert into notes values (?)', ['committed']);
  await connection.execute('begin');
  await connection.execute('insert into notes values (?)', ['uncommitted']);

  services.simulateTermination();

  const reopenedConnection = await services.sqlite.openDatabase('account.db');
  const {rows} = await reopenedConnection.execute('select text from notes');
  expect(rows).toEqual([{text: 'committed'}]);
});

test('fails a download in flight when the device goes offline', async () => {
  const {files, network} = createTestServices({fetch: () => new Promise(() => {})});
  const download = files.download(downloadRequest);

  network.setState({isConnected: false});

  await expect(download).rejects.toMatchObject({reason: 'network'});
});

test('reports an aborted download as cancelled', async () => {
  const {files} = createTestServices({fetch: () => new Promise(() => {})});
  const controller = new AbortController();
  const download = files.download({...downloadRequest, signal: controller.signal});

  controller.abort();

  await expect(download).rejects.toMatchObject({reason: 'cancelled'});
});

test('keeps the existing file when a download has the wrong size', async () => {
  const {files} = createTestServices({fetch: async () => new Response('truncated')});
  await files.writeBase64(downloadRequest.path, btoa('original'));

  const download = files.download({...downloadRequest, expectedByteCount: 100});

  await expect(download).rejects.toMatchObject({reason: 'sizeMismatch'});
  expect(await files.readBase64(downloadRequest.path)).toBe(btoa('original'));
});
