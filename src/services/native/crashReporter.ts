import * as Sentry from '@sentry/react-native';

import type {CrashReporter} from '../CrashReporter';

/** Without `dsn`, Sentry stays disabled. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  // Breadcrumbs hold console output, URLs and touched text. For the same reason, the root component
  // is not passed to Sentry.wrap.
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    beforeSend: removeFreeFormData,
  });
  return {
    captureError(error, tags) {
      Sentry.captureException(error, {tags});
    },
  };
}

/** `extra` holds the fields of a thrown object that is not an Error. */
function removeFreeFormData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {...event, breadcrumbs: undefined, extra: undefined, request: undefined, user: undefined};
}
