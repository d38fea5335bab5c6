import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../hooks';
import {selectIsSessionExpired} from '../session/sessionSlice';
import {useIsOnline} from '../sync/useIsOnline';
import {useToast} from '../toast/useToast';
import {useRunMutation} from '../useRunMutation';
import {signingApi, type SubmissionRequest} from './signingApi';

/** Returns a function that queues a quotation, says when it is sent, and resolves to its success. */
export function useSubmitQuotation(): (request: SubmissionRequest) => Promise<boolean> {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const runMutation = useRunMutation();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const connectionKey = useIsOnline() ? 'queuedOnline' : 'queuedOffline';

  return async request => {
    if ((await runMutation(signingApi.endpoints.submitQuotation, request)) === null) {
      return false;
    }
    showToast({
      title: t('quotations.submit.queued'),
      message: t(`quotations.submit.${isSessionExpired ? 'queuedSignedOut' : connectionKey}`),
    });
    return true;
  };
}
