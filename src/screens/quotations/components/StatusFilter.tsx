import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Chip} from '../../../components/Chip';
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

  return statuses.length === 0 ? null : (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-1 pt-2">
        <Chip label={t('common.all')} selected={value === null} onPress={() => onChange(null)} />
        {statuses.map(status => (
          <Chip
            key={status}
            label={`${t(`common.status.${status}`)} ${counts?.[status] ?? 0}`}
            selected={status === value}
            onPress={() => onChange(status)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
