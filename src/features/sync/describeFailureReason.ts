import type {TFunction} from 'i18next';

import type {sync} from '../../i18n/locales/en/sync';
import type {FailureReason} from '../../sync/failures';

const textKeys: Partial<Record<FailureReason, keyof typeof sync.reasons>> = {
  network: 'network',
  cancelled: 'network',
  timeout: 'timeout',
  invalid_response: 'invalidResponse',
  size_mismatch: 'incompleteFile',
  unauthorized: 'unauthorized',
  invalid_credentials: 'unauthorized',
  rate_limited: 'busy',
  internal_error: 'serverError',
  storage_full: 'storageFull',
  device_error: 'deviceError',
  not_found: 'notFound',
  client_not_found: 'clientMissing',
  discount_not_allowed: 'discountNotAllowed',
  limit_exceeded: 'tooLarge',
};

/** Returns one sentence for the user. A code without a text of its own reads as a refusal. */
export function describeFailureReason(reason: FailureReason, t: TFunction): string {
  return t(`sync.reasons.${textKeys[reason] ?? 'refused'}`);
}
