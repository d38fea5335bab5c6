import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/Chip';
import {DraftSheet} from '../../../components/DraftSheet';
import {useCountQuotationsQuery} from '../../../features/quotations/quotationsApi';

export function DraftSwitcher() {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {draftCount} = useCountQuotationsQuery(undefined, {
    selectFromResult: ({data}) => ({draftCount: data?.draft ?? 0}),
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
