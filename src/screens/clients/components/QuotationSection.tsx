import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {LoadErrorBanner} from '../../../components/LoadErrorBanner';
import {QuotationRow} from '../../../components/QuotationRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';
import {useListQuotationsQuery} from '../../../features/quotations/quotationsApi';
import {EmptySection} from './EmptySection';

const COLLAPSED_ROW_COUNT = 5;

export function QuotationSection({clientId}: {clientId: string}) {
  const {t} = useTranslation();
  const {data: quotations = [], isSuccess, isError, refetch} = useListQuotationsQuery({clientId});
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const expandAction = {label: t('common.seeAll'), onPress: () => setRowCount(Infinity)};

  return (
    <>
      <SectionLabel
        title={t('quotations.list.title')}
        action={quotations.length > rowCount ? expandAction : undefined}
      />
      {isError && <LoadErrorBanner onRetry={refetch} />}
      {isSuccess && quotations.length === 0 ? (
        <EmptySection message={t('clients.detail.noQuotations')} />
      ) : (
        <RowGroup>
          {quotations.slice(0, rowCount).map(quotation => (
            <QuotationRow key={quotation.id} quotation={quotation} variant="client" />
          ))}
        </RowGroup>
      )}
    </>
  );
}
