import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomBar} from '../../../components/BottomBar';
import {BusyState} from '../../../components/BusyState';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorState} from '../../../components/ErrorState';
import {PdfPages} from '../../../components/PdfPages';
import type {LocalQuotation} from '../../../domain/quotation';
import {useQuotationPdf} from '../../../features/quotations/useQuotationPdf';
import {useIsOnline} from '../../../features/sync/useIsOnline';
import {useToast} from '../../../features/toast/useToast';
import {useServices} from '../../../services/ServicesContext';

type Props = {
  quotation: LocalQuotation;
  /** A button after Share. Without it, Share is the main action. */
  mainAction: ReactNode;
  /** Must mount this component again. */
  onRetry: () => void;
};

export function PdfPreview({quotation, mainAction, onRetry}: Props) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {share} = useServices();
  const pdf = useQuotationPdf(quotation.id);
  const isOnServerOnly = quotation.pdfPath === null && quotation.pdfUrl !== null;
  const needsConnection = !useIsOnline() && isOnServerOnly;
  const printFailureKey = quotation.status === 'signed' ? 'failedSigned' : 'failed';

  function sharePdf(path: string) {
    share
      .shareFile({path, fileName: `${quotation.number}.pdf`, contentType: 'application/pdf'})
      .catch(() => showToast({type: 'error', title: t('common.shareFailed')}));
  }

  return (
    <>
      {pdf.status === 'preparing' && <BusyState message={t('quotations.preview.preparing')} />}
      {pdf.status === 'failed' && needsConnection && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title={t('quotations.preview.offlineTitle')}
          message={t('quotations.preview.offline')}
        />
      )}
      {pdf.status === 'failed' && !needsConnection && (
        <ErrorState
          message={t(`quotations.preview.${isOnServerOnly ? 'downloadFailed' : printFailureKey}`)}
          onRetry={onRetry}
        />
      )}
      {pdf.status === 'notUploaded' && (
        <EmptyState
          icon="cloud-upload-outline"
          title={t('quotations.preview.notUploadedTitle')}
          message={t('quotations.preview.notUploaded')}
        />
      )}
      {pdf.status === 'ready' && <PdfPages path={pdf.path} onRetry={onRetry} />}
      <BottomBar>
        <Button
          variant={mainAction ? 'secondary' : 'primary'}
          icon="share-outline"
          label={t('common.share')}
          disabled={pdf.status !== 'ready'}
          onPress={() => pdf.status === 'ready' && sharePdf(pdf.path)}
        />
        {mainAction}
      </BottomBar>
    </>
  );
}
