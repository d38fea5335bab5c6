import type {MediaSize} from '../api/types';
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
