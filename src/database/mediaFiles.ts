import type {MediaSize} from '../api/types';
import type {FileService} from '../services/FileService';
import type {Database, MediaFilesTable} from './schema';

export const MEDIA_URL_PREFIX = '/media/';

/** Returns the cached file of `url` in `size`, or else in any other cached size. */
export async function findMediaFile(
  db: Database,
  url: string,
  size: MediaSize,
): Promise<MediaFilesTable | null> {
  const mediaFiles = await db
    .selectFrom('mediaFiles')
    .selectAll()
    .where('mediaId', '=', url.slice(MEDIA_URL_PREFIX.length))
    .execute();
  return mediaFiles.find(mediaFile => mediaFile.size === size) ?? mediaFiles[0] ?? null;
}

/** Returns null for a file that is not cached or not readable, so that its caller can omit it. */
export async function readMediaFile(
  {db, services}: {db: Database; services: {files: FileService}},
  url: string | null | undefined,
  size: MediaSize,
): Promise<{path: string; base64: string} | null> {
  const mediaFile = url ? await findMediaFile(db, url, size) : null;
  if (mediaFile === null) {
    return null;
  }
  const base64 = await services.files.readBase64(mediaFile.path).catch(() => null);
  return base64 === null ? null : {path: mediaFile.path, base64};
}
