import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import type {QuotationDetails} from '../../database/quotations';
import {resumeRepricing, suspendRepricing} from '../../features/cart/cartSlice';
import {useAppDispatch} from '../../features/hooks';
import {useFindQuotationDetailsQuery} from '../../features/quotations/quotationsApi';
import type {ScreenProps} from '../../navigation/types';
import {PdfLanguageChip} from '../quotations/components/PdfLanguageChip';
import {QuotationLoader} from '../quotations/components/QuotationLoader';
import {SigningForm} from './components/SigningForm';

export function SignatureScreen({route, navigation}: ScreenProps<'Signature'>) {
  const {quotationId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {data: details} = useFindQuotationDetailsQuery(quotationId);
  const isSigned = details?.quotation.status === 'signed';

  useEffect(() => {
    dispatch(suspendRepricing(quotationId));
    return () => {
      dispatch(resumeRepricing());
    };
  }, [dispatch, quotationId]);

  // The cart and the product screens below belong to the finished sale, so Back leads to Home.
  useEffect(() => {
    if (isSigned) {
      const homeKey = navigation.getState().routes[0]?.key;
      navigation.reset({
        routes: [
          {name: 'Home', key: homeKey},
          {name: 'QuotationPreview', params: {quotationId}},
        ],
      });
    }
  }, [isSigned, navigation, quotationId]);

  function renderContent({quotation, isEditable}: QuotationDetails) {
    if (isSigned) {
      return <LoadingState />;
    }
    return isEditable ? (
      <SigningForm draft={quotation} />
    ) : (
      <EmptyState
        icon="lock-closed-outline"
        title={t('quotations.errors.invalidStatus')}
        message={t('quotations.drafts.readOnly')}
      />
    );
  }

  const languageChip = details?.isEditable && <PdfLanguageChip draft={details.quotation} />;
  return (
    <Screen header={<Header title={t('quotations.signature.title')} actions={languageChip} />}>
      <QuotationLoader quotationId={quotationId}>{renderContent}</QuotationLoader>
    </Screen>
  );
}
