import {downloadFileResumably, getPartialByteCount} from '../api/resumableDownload';
import type {Document} from '../api/types';
import type {DownloadRequest} from '../services/FileService';
import {getAvailableByteCount, getDocumentPath} from './cache';
import type {AccountResources} from './SyncContext';

export type DocumentVersion = Pick<Document, 'id' | 'url' | 'version' | 'fileType' | 'size'>;

/**
 * Downloads one version of a document and records it in `localPath` and `localVersion`. The
 * previous copy stays usable until then. Pass a rejection to `getFailureReason`.
 */
export async function downloadDocument(
  account: AccountResources,
  document: DocumentVersion,
  options: Pick<DownloadRequest, 'signal' | 'onProgress'> = {},
): Promise<void> {
  const {db, services} = account;
  const {id, url, version, size} = document;
  const path = getDocumentPath(account, document);
  const missingByteCount = size - (await getPartialByteCount(services.files, path));
  const availableByteCount = await getAvailableByteCount(services.files);
  if (missingByteCount > availableByteCount) {
    throw new Error(
      `ENOSPC: missingByteCount=${missingByteCount} exceeds availableByteCount=${availableByteCount}`,
    );
  }

  await downloadFileResumably(account, {...options, url, path, expectedByteCount: size});

  const obsoletePath = await db.transaction().execute(async transaction => {
    const row = await transaction
      .selectFrom('documents')
      .select(['localPath', 'localVersion'])
      .where('id', '=', id)
      .executeTakeFirst();
    // During the download, the document can be removed or a newer version can arrive.
    if (row === undefined || (row.localVersion ?? 0) > version) {
      return path;
    }
    await transaction
      .updateTable('documents')
      .set({localPath: path, localVersion: version})
      .where('id', '=', id)
      .execute();
    return row.localPath === path ? null : row.localPath;
  });
  if (obsoletePath !== null) {
    await services.files.remove(obsoletePath);
  }
}
