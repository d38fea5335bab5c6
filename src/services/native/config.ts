import {version} from '../../../package.json';
import type {BuildConfig} from '../BuildConfig';
import type {BuildSettings} from './buildSettings';

/** Throws on a missing server URL, and in a release on one that is not HTTPS. */
export function createBuildConfig(settings: BuildSettings): BuildConfig {
  const allowedPrefixes = settings.isRelease ? ['https://'] : ['https://', 'http://'];

  function parseServerUrl(variableName: string, url: string | undefined): string {
    if (url === undefined || !allowedPrefixes.some(prefix => url.startsWith(prefix))) {
      throw new Error(
        `${variableName} must start with ${allowedPrefixes.join(' or ')}, got ${url}`,
      );
    }
    return url.replace(/\/+$/, '');
  }

  return {
    serverUrls: {
      domestic: parseServerUrl('DOMESTIC_SERVER_URL', settings.domesticServerUrl),
      overseas: parseServerUrl('OVERSEAS_SERVER_URL', settings.overseasServerUrl),
    },
    appVersion: version,
  };
}
