import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/Banner';
import type {QuotationDetails} from '../../../database/quotations';
import {describeFailureReason} from '../../../features/sync/describeFailureReason';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

/** Explains why a quotation has not reached the back office. Renders nothing after it has. */
export function QuotationBanner({details}: {details: QuotationDetails}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {clientError, isEditable} = details;
  const {status, submitError, clientId} = details.quotation;

  if (submitError !== null) {
    const reason = describeFailureReason(submitError.code, t);
    return <Banner tone="rose" message={t('quotations.detail.refused', {reason})} />;
  }
  if (status === 'queued' && clientError !== null && clientId !== null) {
    const reason = describeFailureReason(clientError.code, t);
    return (
      <Banner
        tone="rose"
        message={t('quotations.detail.waitingForClient', {reason})}
        action={{
          label: t('quotations.detail.openClient'),
          onPress: () => navigation.navigate('Client', {clientId}),
        }}
      />
    );
  }
  if (status === 'queued') {
    return <Banner icon="cloud-upload-outline" message={t('quotations.detail.queued')} />;
  }
  if (status === 'signed') {
    return <Banner tone="violet" message={t('quotations.detail.notSubmitted')} />;
  }
  if (status === 'draft' && !isEditable) {
    return <Banner icon="lock-closed-outline" message={t('quotations.drafts.readOnly')} />;
  }
  return null;
}
