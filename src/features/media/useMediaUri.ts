import {skipToken} from '@reduxjs/toolkit/query/react';

import type {MediaSize} from '../../api/types';
import {useServices} from '../../services/ServicesContext';
import {mediaApi} from './mediaApi';

/**
 * Returns the URI of the cached file for a `/media/<id>` URL, or null. Until `size` has been
 * downloaded, it returns another cached size.
 */
export function useMediaUri(url: string | null | undefined, size: MediaSize): string | null {
  const {files} = useServices();
  const {path} = mediaApi.useFindMediaFileQuery(url ? {url, size} : skipToken, {
    selectFromResult: ({currentData}) => ({path: currentData?.path}),
  });
  return path === undefined ? null : files.getUri(path);
}
