import type {MediaSize} from '../../api/types';
import {findMediaFile} from '../../database/mediaFiles';
import type {MediaFilesTable} from '../../database/schema';
import {localApi, withAccount} from '../localApi';

/** Marks the lookups that wait for a file, so that a download does not repeat all the others. */
export const MEDIA_DOWNLOAD_TAG = {type: 'mediaFiles', id: 'download'} as const;

/** Every action copies the cache's entries, and a fast scroll adds 50 a second. */
const UNUSED_LOOKUP_LIFETIME_SECONDS = 5;

export const mediaApi = localApi.injectEndpoints({
  endpoints: build => ({
    findMediaFile: build.query<MediaFilesTable | null, {url: string; size: MediaSize}>({
      queryFn: withAccount(({db}, {url, size}) => findMediaFile(db, url, size)),
      providesTags: (mediaFile, _error, {size}) => [
        mediaFile?.size === size ? 'mediaFiles' : MEDIA_DOWNLOAD_TAG,
      ],
      keepUnusedDataFor: UNUSED_LOOKUP_LIFETIME_SECONDS,
    }),
  }),
});
