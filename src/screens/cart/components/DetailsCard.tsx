import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import type {DraftDetails} from '../../../domain/draftEdits';
import type {EditDraft} from '../../../features/cart/useEditDraft';
import {useFormatters} from '../../../hooks/useFormatters';
import {DetailsSheet} from './DetailsSheet';

type Props = DraftDetails & {editDraft: EditDraft};

export const DetailsCard = memo(function DetailsCardView({editDraft, ...details}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Card>
      <Row
        title={t('quotations.details.title')}
        subtitle={t('quotations.details.validUntilSummary', {date: formatDate(details.validUntil)})}
        leading={<Icon name="create-outline" color="textMuted" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DetailsSheet details={details} editDraft={editDraft} onClose={() => setIsOpen(false)} />
      )}
    </Card>
  );
});
