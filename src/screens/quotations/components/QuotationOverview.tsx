import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '../../../components/Avatar';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {StatusBadge} from '../../../components/StatusBadge';
import {Text} from '../../../components/Text';
import {formatMoney} from '../../../domain/money';
import type {LocalQuotation} from '../../../domain/quotation';
import {useCurrentUser} from '../../../features/session/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {LabeledValue} from './LabeledValue';

function BackOfficeNote({title, text, tone}: {title: string; text: string; tone: 'rose' | 'cyan'}) {
  return (
    <View
      className={clsx('gap-0.5 px-3.5 py-3', tone === 'rose' ? 'bg-rose-soft' : 'bg-cyan-soft')}>
      <Text variant="caption" weight="semibold" color={tone}>
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

export function QuotationOverview({quotation}: {quotation: LocalQuotation}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const user = useCurrentUser();
  const {originalNumber, copyRecipientEmail, rejectionReason, trackingNumber} = quotation;
  const clientName = quotation.clientSnapshot?.name ?? t('quotations.noClient');
  const facts = [
    {
      label: t('quotations.detail.salesperson'),
      value: quotation.ownerId !== user.id && quotation.ownerName,
    },
    {label: t('quotations.detail.originalNumber'), value: originalNumber},
    {label: t('quotations.details.validUntil'), value: formatDate(quotation.validUntil)},
    {label: t('quotations.detail.emailCopy'), value: copyRecipientEmail},
  ];

  return (
    <RowGroup>
      <Row
        title={clientName}
        subtitle={quotation.number}
        leading={<Avatar name={clientName} />}
        details={
          <StatusBadge status={quotation.status} isRefused={quotation.submitError !== null} />
        }
      />
      <View className="gap-1.5 px-3.5 py-3">
        <Text variant="display">{formatMoney(quotation.total, quotation.currency)}</Text>
        {facts.map(({label, value}) =>
          value ? <LabeledValue key={label} label={label} value={value} /> : null,
        )}
      </View>
      {rejectionReason ? (
        <BackOfficeNote
          tone="rose"
          title={t('quotations.detail.rejectionReason')}
          text={rejectionReason}
        />
      ) : null}
      {trackingNumber ? (
        <BackOfficeNote
          tone="cyan"
          title={t('quotations.detail.trackingNumber')}
          text={trackingNumber}
        />
      ) : null}
    </RowGroup>
  );
}
