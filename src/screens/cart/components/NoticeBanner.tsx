import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {getNoticeKey} from '../../../domain/draftNotices';
import {formatMoney} from '../../../domain/money';
import {formatQuantity} from '../../../domain/quantity';
import type {DraftNotice} from '../../../domain/quotation';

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

/** Stays above the lines, at any scroll position, until the user dismisses the notices. */
export function NoticeBanner({notices, currency, onDismiss}: Props) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [firstNotice] = notices;
  const dismissAction = {
    label: t('quotations.notices.dismiss'),
    onPress: () => {
      setIsOpen(false);
      onDismiss();
    },
  };

  if (firstNotice === undefined) {
    return null;
  }
  if (notices.length === 1) {
    return <Banner message={describeNotice(firstNotice, currency, t)} action={dismissAction} />;
  }
  return (
    <>
      <Banner
        message={t('quotations.notices.summary', {noticeCount: notices.length})}
        action={{label: t('quotations.notices.review'), onPress: () => setIsOpen(true)}}
      />
      {isOpen && (
        <Sheet
          title={t('quotations.notices.title')}
          footer={<Button {...dismissAction} />}
          onClose={() => setIsOpen(false)}>
          <RowGroup>
            {notices.map(notice => (
              <Text key={getNoticeKey(notice)} className="px-3.5 py-3">
                {describeNotice(notice, currency, t)}
              </Text>
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
