import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/Chip';
import {DraftSheet} from '../../../components/DraftSheet';
import {useGetQuotationTotalsQuery} from '../../../features/quotations/quotationsApi';

export function DraftSwitcher() {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {draftCount} = useGetQuotationTotalsQuery(undefined, {
    selectFromResult: ({data}) => ({draftCount: data?.draftCount ?? 0}),
  });

  return draftCount === 0 ? null : (
    <>
      <Chip
        variant="header"
        label={t('quotations.drafts.openCount', {draftCount})}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DraftSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
