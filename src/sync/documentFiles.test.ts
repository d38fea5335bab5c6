import {TestServer} from '../../test/server/TestServer';
import {createSyncedDevice, type TestDevice} from '../../test/support/TestDevice';
import type {Document} from '../api/types';
import {getDocumentPath} from './cache';
import {downloadDocument} from './documentFiles';
import {getFailureReason} from './failures';

let server: TestServer;
let device: TestDevice;
let attachment: Document;

beforeEach(async () => {
  server = new TestServer();
  attachment = server.addDocument({title: 'Care guide'});
  server.addDocument({title: 'Not attached'});
  server.updateRow('products', server.seed.mug.id, {attachmentIds: [attachment.id]});
  device = await createSyncedDevice(server);
});

function listDocumentPaths() {
  return device.services.files.listPaths(`${device.account.directory}/documents`);
}

function getLocalCopy() {
  return device.db
    .selectFrom('documents')
    .select(['localPath', 'localVersion'])
    .where('id', '=', attachment.id)
    .executeTakeFirstOrThrow();
}

test('downloads product attachments at sync, and no other document', async () => {
  expect(listDocumentPaths()).toEqual([(await getLocalCopy()).localPath]);
});

test('replaces the local copy with a new version', async () => {
  server.uploadDocumentVersion(attachment.id);

  await device.sync();

  const {localPath, localVersion} = await getLocalCopy();
  expect(localVersion).toBe(2);
  expect(listDocumentPaths()).toEqual([localPath]);
});

test('keeps the old copy when the new version arrives incomplete', async () => {
  const oldCopy = await getLocalCopy();
  server.uploadDocumentVersion(attachment.id);
  server.faults.failAll('truncateResponse', 'GET /media');

  await device.sync();

  expect(await getLocalCopy()).toEqual(oldCopy);
  expect(listDocumentPaths()).toEqual([oldCopy.localPath]);
});

test('downloads an attachment again after its local copy was removed', async () => {
  await device.db.updateTable('documents').set({localPath: null, localVersion: null}).execute();

  await device.sync();

  expect(await getLocalCopy()).toMatchObject({localVersion: 1});
});

test('deletes the file of a removed document', async () => {
  server.removeRow('documents', attachment.id);

  await device.sync();

  expect(listDocumentPaths()).toEqual([]);
});

test('refuses a download that would not fit', async () => {
  device.services.files.freeByteCount = 1_000;

  const download = downloadDocument({...device.account, services: device.services}, attachment);

  expect(await download.catch(getFailureReason)).toBe('storage_full');
});

describe('with a partial download', () => {
  let video: Document;
  let partialPath: string;

  function getAccount() {
    return {...device.account, services: device.services};
  }

  beforeEach(async () => {
    video = server.addDocument({fileType: 'mp4', size: 4_000_500});
    partialPath = `${getDocumentPath(getAccount(), video)}.partial`;
    await device.services.files.writeBlob(partialPath, new Blob([Buffer.alloc(4_000_000)]));
  });

  test('a sync keeps it', async () => {
    await device.sync();

    expect(listDocumentPaths()).toContain(partialPath);
  });

  test('a sync deletes it when a new version has arrived', async () => {
    server.uploadDocumentVersion(video.id);

    await device.sync();

    expect(listDocumentPaths()).not.toContain(partialPath);
  });

  test('only the missing bytes need free space', async () => {
    await device.sync();
    device.services.files.freeByteCount = 50_000_500;

    await downloadDocument(getAccount(), video);

    expect(listDocumentPaths()).toContain(getDocumentPath(getAccount(), video));
  });
});
