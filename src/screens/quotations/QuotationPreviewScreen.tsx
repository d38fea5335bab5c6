import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Header} from '../../components/Header';
import {HeaderButton} from '../../components/HeaderButton';
import {Screen} from '../../components/Screen';
import {useFindQuotationDetailsQuery} from '../../features/quotations/quotationsApi';
import type {ScreenProps} from '../../navigation/types';
import {PdfLanguageChip} from './components/PdfLanguageChip';
import {PdfPreview} from './components/PdfPreview';
import {QuotationBanner} from './components/QuotationBanner';
import {QuotationLoader} from './components/QuotationLoader';
import {ReopenDialog} from './components/ReopenDialog';
import {SubmitButton} from './components/SubmitButton';

export function QuotationPreviewScreen({route, navigation}: ScreenProps<'QuotationPreview'>) {
  const {quotationId} = route.params;
  const {t} = useTranslation();
  const {data: details} = useFindQuotationDetailsQuery(quotationId);
  const [retryCount, setRetryCount] = useState(0);
  const [isReopening, setIsReopening] = useState(false);
  const status = details?.quotation.status;

  const header = (
    <Header
      title={t(`quotations.preview.${status === 'draft' ? 'draftTitle' : 'title'}`)}
      actions={
        <>
          {details?.isEditable && <PdfLanguageChip draft={details.quotation} />}
          {status === 'signed' && (
            <HeaderButton
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => setIsReopening(true)}
            />
          )}
        </>
      }
    />
  );

  return (
    <Screen maxColumnCount={1} header={header}>
      {details && <QuotationBanner details={details} />}
      <QuotationLoader quotationId={quotationId}>
        {({quotation}) => (
          <PdfPreview
            key={`${quotation.pdfLanguage}-${retryCount}`}
            quotation={quotation}
            mainAction={
              status === 'signed' && (
                <SubmitButton
                  quotation={quotation}
                  onQueued={() => navigation.popTo('Quotations')}
                />
              )
            }
            onRetry={() => setRetryCount(retryCount + 1)}
          />
        )}
      </QuotationLoader>
      {isReopening && (
        <ReopenDialog quotationId={quotationId} onClose={() => setIsReopening(false)} />
      )}
    </Screen>
  );
}
