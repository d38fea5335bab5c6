import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/Banner';
import {LoadErrorBanner} from '../../../components/LoadErrorBanner';
import {RowGroup} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';
import {useCountQuotationsQuery} from '../../../features/quotations/quotationsApi';
import {useGetUnsentCountsQuery} from '../../../features/sync/syncApi';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {UploadRow} from './TableRows';

export function UploadSection() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: unsentCounts, isError, refetch} = useGetUnsentCountsQuery();
  const signedCount = useCountQuotationsQuery().data?.signed ?? 0;

  return (
    <>
      <SectionLabel title={t('sync.uploads')} />
      {isError && <LoadErrorBanner onRetry={refetch} />}
      {signedCount > 0 && (
        <Banner
          rounded
          tone="violet"
          message={t('sync.unsubmittedCount', {count: signedCount})}
          action={{label: t('sync.review'), onPress: () => navigation.navigate('Quotations')}}
        />
      )}
      {unsentCounts && !isError && (
        <RowGroup>
          <UploadRow kind="clients" unsentCount={unsentCounts.clients} />
          <UploadRow kind="quotations" unsentCount={unsentCounts.quotations} />
          {/* Each unsent quotation has a PDF that follows it. */}
          <UploadRow kind="pdfs" unsentCount={unsentCounts.pdfs + unsentCounts.quotations} />
        </RowGroup>
      )}
    </>
  );
}
