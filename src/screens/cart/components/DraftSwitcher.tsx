import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {QuotationRow} from '../../../components/QuotationRow';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {selectActiveQuotationId} from '../../../features/cart/cartSlice';
import {useDraftActions} from '../../../features/cart/useDraftActions';
import {useAppSelector} from '../../../features/hooks';
import {
  useCountQuotationsQuery,
  useListQuotationsQuery,
} from '../../../features/quotations/quotationsApi';

function DraftSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {openDraft, startDraft} = useDraftActions();
  const activeQuotationId = useAppSelector(selectActiveQuotationId);
  const {data: drafts} = useListQuotationsQuery({statuses: ['draft']});

  return (
    <Sheet
      title={t('quotations.drafts.title')}
      footer={
        <Button
          icon="add"
          label={t('quotations.newQuotation')}
          onPress={() => {
            onClose();
            startDraft();
          }}
        />
      }
      onClose={onClose}>
      <RowGroup>
        {drafts?.map(draft => (
          <QuotationRow
            key={draft.id}
            quotation={draft}
            selected={draft.id === activeQuotationId}
            onPress={() => {
              onClose();
              openDraft(draft.id);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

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
