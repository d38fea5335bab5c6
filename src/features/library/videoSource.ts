import {createBearerHeaders} from '../../api/http';
import type {LocalDocument} from '../../domain/document';
import type {VideoViewProps} from '../../services/DeviceViews';
import type {AppThunk} from '../../store';
import {requireAccount} from '../session/account';

export type VideoSource = Pick<VideoViewProps, 'uri' | 'headers'>;

/** Returns the local copy, or else the server's stream. */
export function resolveVideoSource({
  localPath,
  url,
}: LocalDocument): AppThunk<Promise<VideoSource>> {
  return async (_dispatch, _getState, extra) => {
    if (localPath !== null) {
      return {uri: extra.services.files.getUri(localPath)};
    }
    const {api} = requireAccount(extra);
    // The player repeats these headers with each Range request, so the token needs its full lifetime.
    const {accessToken} = await api.refreshTokens();
    return {uri: api.getBaseUrl() + url, headers: createBearerHeaders(accessToken)};
  };
}
