import {useTranslation} from 'react-i18next';

import {FilterBar} from '../../../components/FilterBar';
import type {QuotationStatus} from '../../../domain/quotation';
import {QUOTATION_STATUSES} from '../../../domain/quotationStatus';
import {useCountQuotationsQuery} from '../../../features/quotations/quotationsApi';

type Props = {
  search: string;
  value: QuotationStatus | null;
  onChange: (status: QuotationStatus | null) => void;
};

/** One chip for each status that has a quotation matching `search`. */
export function StatusFilter({search, value, onChange}: Props) {
  const {t} = useTranslation();
  const {data: counts} = useCountQuotationsQuery({search});
  const statuses = QUOTATION_STATUSES.filter(status => status === value || counts?.[status]);
  const options = statuses.map(status => ({
    value: status,
    label: t(`common.status.${status}`),
    count: counts?.[status],
  }));

  return options.length === 0 ? null : (
    <FilterBar
      options={[{value: null, label: t('common.all')}, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
