import {useTranslation} from 'react-i18next';

import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {QuotationDetail} from './components/QuotationDetail';
import {QuotationLoader} from './components/QuotationLoader';

export function QuotationDetailScreen({route}: ScreenProps<'QuotationDetail'>) {
  const {t} = useTranslation();

  return (
    <Screen maxColumnCount={1} header={<Header title={t('quotations.detail.title')} />}>
      <QuotationLoader quotationId={route.params.quotationId}>
        {details => <QuotationDetail details={details} />}
      </QuotationLoader>
    </Screen>
  );
}
