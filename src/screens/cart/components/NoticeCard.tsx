import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Banner} from '../../../components/Banner';
import {Text} from '../../../components/Text';
import {getNoticeKey} from '../../../domain/draftNotices';
import {formatMoney} from '../../../domain/money';
import {formatQuantity} from '../../../domain/quantity';
import type {DraftNotice} from '../../../domain/quotation';

const COLLAPSED_NOTICE_COUNT = 3;

function describeNotice(notice: DraftNotice, currency: string, t: TFunction): string {
  switch (notice.type) {
    case 'priceChanged': {
      const values = {name: notice.name, price: formatMoney(notice.unitPrice, currency)};
      return notice.previousUnitPrice === null
        ? t('quotations.notices.priceAvailable', values)
        : t('quotations.notices.priceChanged', {
            ...values,
            previousPrice: formatMoney(notice.previousUnitPrice, currency),
          });
    }
    case 'qtyRounded':
      return t('quotations.notices.qtyRounded', {
        name: notice.name,
        qty: formatQuantity(notice.qty),
      });
    case 'agreedPriceCleared':
      return t('quotations.notices.agreedPriceCleared', {name: notice.name});
    default:
      return t(`quotations.notices.${notice.type}`);
  }
}

type Props = {notices: DraftNotice[]; currency: string; onDismiss: () => void};

export function NoticeCard({notices, currency, onDismiss}: Props) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNotices = isExpanded ? notices : notices.slice(0, COLLAPSED_NOTICE_COUNT);

  return (
    <View className="overflow-hidden rounded-card bg-amber-soft">
      <Banner
        message={t('quotations.notices.title')}
        action={{label: t('quotations.notices.dismiss'), onPress: onDismiss}}
      />
      <View className="gap-1.5 px-4 pb-3.5">
        {visibleNotices.map(notice => (
          <Text key={getNoticeKey(notice)} variant="caption" color="amber">
            {describeNotice(notice, currency, t)}
          </Text>
        ))}
        {visibleNotices.length < notices.length && (
          <Pressable
            role="button"
            className="-my-2.5 min-h-11 justify-center active:opacity-60"
            onPress={() => setIsExpanded(true)}>
            <Text variant="caption" weight="bold" color="amber" className="underline">
              {t('quotations.notices.showAll', {noticeCount: notices.length})}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
