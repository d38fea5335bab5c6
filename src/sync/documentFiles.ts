import {downloadFile} from '../api/transfers';
import type {Document} from '../api/types';
import type {DownloadRequest} from '../services/FileService';
import {getAvailableByteCount, getDocumentDirectory} from './cache';
import type {AccountResources} from './SyncContext';

export type DocumentVersion = Pick<Document, 'id' | 'url' | 'version' | 'fileType' | 'size'>;

/**
 * Downloads one version of a document and records it in `localPath` and `localVersion`. The
 * previous copy stays usable until then. Pass a rejection to `getFailureReason`.
 */
export async function downloadDocument(
  account: AccountResources,
  {id, url, version, fileType, size}: DocumentVersion,
  options: Pick<DownloadRequest, 'signal' | 'onProgress'> = {},
): Promise<void> {
  const {db, services} = account;
  const availableByteCount = await getAvailableByteCount(services.files);
  if (size > availableByteCount) {
    throw new Error(`ENOSPC: size=${size} exceeds availableByteCount=${availableByteCount}`);
  }

  const path = `${getDocumentDirectory(account)}/${id}-v${version}.${fileType}`;
  await downloadFile(account, {...options, url, path, expectedByteCount: size});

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
