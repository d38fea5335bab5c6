import {sql} from 'kysely';

import {isPartialDownload} from '../api/resumableDownload';
import type {Document} from '../api/types';
import {clearLocalCopy} from '../database/documents';
import type {FileService} from '../services/FileService';
import {scanMediaFiles} from './mediaScan';
import type {AccountResources} from './SyncContext';

/** Downloads leave this much free, so that quotations can still be signed and saved. */
const RESERVED_BYTE_COUNT = 50_000_000;

export type StorageUsage = {
  imageByteCount: number;
  documentByteCount: number;
  /** The database, signatures and signed PDFs, which `removeCachedFiles` keeps. */
  recordByteCount: number;
  freeByteCount: number;
};

export function getMediaDirectory({directory}: AccountResources): string {
  return `${directory}/media`;
}

function getDocumentDirectory({directory}: AccountResources): string {
  return `${directory}/documents`;
}

export function getDocumentPath(
  account: AccountResources,
  {id, version, fileType}: Pick<Document, 'id' | 'version' | 'fileType'>,
): string {
  return `${getDocumentDirectory(account)}/${id}-v${version}.${fileType}`;
}

/** Holds copies of the PDFs that were signed on other devices. */
export function getDownloadedPdfDirectory({directory}: AccountResources): string {
  return `${directory}/quotations/downloads`;
}

/** Returns the space that downloads may use. */
export async function getAvailableByteCount(files: FileService): Promise<number> {
  return Math.max(0, (await files.getFreeByteCount()) - RESERVED_BYTE_COUNT);
}

export async function getStorageUsage(account: AccountResources): Promise<StorageUsage> {
  const {files} = account.services;
  const [totalByteCount, imageByteCount, documentByteCount, freeByteCount] = await Promise.all([
    files.getByteCount(account.directory),
    files.getByteCount(getMediaDirectory(account)),
    files.getByteCount(getDocumentDirectory(account)),
    files.getFreeByteCount(),
  ]);
  const {rows} = await sql<{byteCount: number}>`
    SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size
  `.execute(account.db);
  const quotationByteCount = Math.max(0, totalByteCount - imageByteCount - documentByteCount);
  const recordByteCount = rows[0].byteCount + quotationByteCount;
  return {imageByteCount, documentByteCount, recordByteCount, freeByteCount};
}

async function reconcileMediaFiles(account: AccountResources): Promise<void> {
  const {db, services} = account;
  // A device backup contains the database but not the downloads.
  if (!(await services.files.exists(getMediaDirectory(account)))) {
    await db.deleteFrom('mediaFiles').execute();
  }
  await scanMediaFiles(account);
}

async function reconcileDocumentFiles(account: AccountResources): Promise<void> {
  const {db, services} = account;
  const directory = getDocumentDirectory(account);
  const documents = await db
    .selectFrom('documents')
    .select(['id', 'version', 'fileType', 'localPath'])
    .execute();
  const entries = await services.files.listFiles(directory);
  const paths = entries.map(entry => `${directory}/${entry.name}`);

  for (const {localPath} of documents) {
    if (localPath !== null && !paths.includes(localPath)) {
      await clearLocalCopy(db, localPath);
    }
  }
  // Matching by id spares the file of a download that is still in progress.
  for (const path of paths) {
    const document = documents.find(({id}) => path.includes(id));
    const isObsolete =
      document === undefined ||
      (isPartialDownload(path) && !path.startsWith(getDocumentPath(account, document)));
    if (isObsolete) {
      await services.files.remove(path);
    }
  }
}

/** Deletes unused files and the references to lost ones, and queues the missing media files. */
export async function reconcileCachedFiles(account: AccountResources): Promise<void> {
  await reconcileMediaFiles(account);
  await reconcileDocumentFiles(account);
}

/** Deletes every downloaded image and document. */
export async function removeCachedFiles(account: AccountResources): Promise<void> {
  const {services} = account;
  // The files go first, because on a full disk the database cannot be written until they are gone.
  // After an interruption, `reconcileCachedFiles` removes the remaining references.
  await services.files.remove(getMediaDirectory(account));
  await services.files.remove(getDocumentDirectory(account));
  await services.files.remove(getDownloadedPdfDirectory(account));
  await reconcileCachedFiles(account);
}
