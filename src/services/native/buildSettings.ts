import {DOMESTIC_SERVER_URL, OVERSEAS_SERVER_URL, SENTRY_DSN} from '@env';

export const buildSettings = {
  domesticServerUrl: DOMESTIC_SERVER_URL,
  overseasServerUrl: OVERSEAS_SERVER_URL,
  sentryDsn: SENTRY_DSN,
  isRelease: !__DEV__,
};

export type BuildSettings = typeof buildSettings;
