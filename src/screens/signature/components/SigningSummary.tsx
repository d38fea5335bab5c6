import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/Card';
import {SectionLabel} from '../../../components/SectionLabel';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {formatMoney} from '../../../domain/money';
import type {LocalQuotation} from '../../../domain/quotation';
import {useFormatters} from '../../../hooks/useFormatters';
import {LabeledValue} from '../../quotations/components/LabeledValue';
import {ReadOnlyLineList} from '../../quotations/components/ReadOnlyLineList';

type Props = {draft: LocalQuotation; isCompact: boolean; hasReviewButton: boolean};

export function SigningSummary({draft, isCompact, hasReviewButton}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const [isReviewing, setIsReviewing] = useState(false);
  const reviewLabel = t('quotations.signature.reviewItems');
  const reviewAction = {label: reviewLabel, onPress: () => setIsReviewing(true)};

  return (
    <Card className="gap-1.5 p-4">
      <SectionLabel
        title={draft.clientSnapshot?.name ?? ''}
        action={hasReviewButton ? reviewAction : undefined}
      />
      <Text variant="display">{formatMoney(draft.total, draft.currency)}</Text>
      {!isCompact && (
        <>
          <LabeledValue label={t('quotations.signature.quotation')} value={draft.number} />
          <LabeledValue
            label={t('quotations.signature.items')}
            value={String(draft.lines.length)}
          />
          <LabeledValue
            label={t('quotations.details.validUntil')}
            value={formatDate(draft.validUntil)}
          />
        </>
      )}
      {isReviewing && (
        <Sheet title={reviewLabel} scrollable={false} onClose={() => setIsReviewing(false)}>
          <ReadOnlyLineList quotation={draft} />
        </Sheet>
      )}
    </Card>
  );
}
