import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {statusTones} from '../../../components/StatusBadge';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../domain/joinDetails';
import type {LocalQuotation, QuotationStatus} from '../../../domain/quotation';
import {useFormatters} from '../../../hooks/useFormatters';
import {useTheme} from '../../../theme/useTheme';

type HistoryEntry = {status: QuotationStatus; title: string; time?: string; userName?: string};

function listHistoryEntries(quotation: LocalQuotation, t: TFunction): HistoryEntry[] {
  const {createdAt, ownerName, signedAt, signerName} = quotation;
  const entries: HistoryEntry[] = [
    {status: 'draft', title: t('quotations.detail.created'), time: createdAt, userName: ownerName},
  ];
  if (signedAt !== null) {
    const title = t('quotations.detail.signedBy', {name: signerName});
    entries.push({status: 'signed', title, time: signedAt});
  }
  if (quotation.status === 'queued') {
    entries.push({status: 'queued', title: t('quotations.detail.waiting')});
  }
  for (const {status, changedAt, userName} of quotation.statusHistory) {
    entries.push({status, title: t(`common.status.${status}`), time: changedAt, userName});
  }
  return entries;
}

export function StatusHistory({quotation}: {quotation: LocalQuotation}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDateTime} = useFormatters();
  const entries = listHistoryEntries(quotation, t);

  return (
    <Card className="px-4 pt-3">
      {entries.map(({status, title, time, userName}, index) => (
        <View key={status} className="flex-row gap-3">
          <View className="items-center pt-1.5">
            <View
              className="h-2.5 w-2.5 rounded-full"
              style={{backgroundColor: colors[statusTones[status]]}}
            />
            {index < entries.length - 1 && <View className="-mb-0.5 mt-1 w-0.5 flex-1 bg-border" />}
          </View>
          <View className="flex-1 pb-3">
            <Text weight="semibold">{title}</Text>
            {time && (
              <Text variant="caption" color="textMuted">
                {joinDetails(formatDateTime(time), userName)}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}
