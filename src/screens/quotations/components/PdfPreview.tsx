import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorState} from '../../../components/ErrorState';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import type {LocalQuotation} from '../../../domain/quotation';
import {useQuotationPdf} from '../../../features/quotations/useQuotationPdf';
import {useToast} from '../../../features/toast/useToast';
import {useServices} from '../../../services/ServicesContext';

function PdfPages({path, onRetry}: {path: string; onRetry: () => void}) {
  const {t} = useTranslation();
  const {files, views} = useServices();
  const [position, setPosition] = useState({pageNumber: 1, pageCount: 1});
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return <ErrorState onRetry={onRetry} />;
  }
  return (
    <View className="flex-1 bg-gray-soft">
      <views.PdfView
        uri={files.getUri(path)}
        onPageChange={(pageNumber, pageCount) => setPosition({pageNumber, pageCount})}
        onError={() => setHasFailed(true)}
      />
      {position.pageCount > 1 && (
        <Badge
          tone="gray"
          label={t('quotations.preview.pageNumber', position)}
          className="absolute bottom-3 self-center"
        />
      )}
    </View>
  );
}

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

  function sharePdf(path: string) {
    share
      .shareFile({path, fileName: `${quotation.number}.pdf`, contentType: 'application/pdf'})
      .catch(() => showToast({type: 'error', title: t('quotations.preview.shareFailed')}));
  }

  return (
    <>
      {pdf.status === 'preparing' && (
        <View aria-busy className="flex-1 items-center justify-center gap-3">
          <Spinner />
          <Text color="textMuted">{t('quotations.preview.preparing')}</Text>
        </View>
      )}
      {pdf.status === 'failed' && (
        <ErrorState
          message={t(`quotations.preview.${isOnServerOnly ? 'downloadFailed' : 'failed'}`)}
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
          className={mainAction ? undefined : 'flex-1'}
          onPress={() => pdf.status === 'ready' && sharePdf(pdf.path)}
        />
        {mainAction}
      </BottomBar>
    </>
  );
}
