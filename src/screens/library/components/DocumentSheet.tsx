import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {getLocalCopy, type LocalDocument} from '../../../domain/document';
import {joinDetails} from '../../../domain/joinDetails';
import {libraryApi, useIsProductAttachmentQuery} from '../../../features/library/libraryApi';
import {useShareDocument} from '../../../features/library/useShareDocument';
import {useRunMutation} from '../../../features/useRunMutation';
import {useFormatters} from '../../../hooks/useFormatters';
import {useDescribeFile} from '../useDescribeFile';
import {DocumentIcon} from './DocumentIcon';

type Props = {document: LocalDocument; onClose: () => void};

function RemoveCopyButton({documentId, onPress}: {documentId: string; onPress: () => void}) {
  const {t} = useTranslation();
  const {data: isAttachment, isLoading} = useIsProductAttachmentQuery(documentId);

  if (isAttachment) {
    return (
      <Banner rounded tone="gray" icon="attach" message={t('library.details.attachmentHint')} />
    );
  }
  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      label={t('library.details.remove')}
      disabled={isLoading}
      onPress={onPress}
    />
  );
}

export function DocumentSheet({document, onClose}: Props) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const describeFile = useDescribeFile();
  const runMutation = useRunMutation();
  const shareDocument = useShareDocument();
  const [isConfirming, setIsConfirming] = useState(false);
  const {version, localVersion} = document;
  const copy = getLocalCopy(document);

  const removalDialog = isConfirming && copy && (
    <ConfirmDialog
      destructive
      title={t('library.details.removeTitle')}
      message={t('library.details.removeMessage')}
      confirmLabel={t('common.remove')}
      onConfirm={() => {
        onClose();
        runMutation(libraryApi.endpoints.removeLocalCopy, copy);
      }}
      onCancel={() => setIsConfirming(false)}
    />
  );

  return (
    <Sheet title={document.title} dialog={removalDialog} onClose={onClose}>
      <RowGroup>
        <Row
          leading={<DocumentIcon fileType={document.fileType} />}
          title={document.fileName}
          subtitle={joinDetails(describeFile(document), t('library.version', {version}))}
        />
        <Row
          title={t('library.details.folder')}
          value={document.folder.replaceAll('/', ' › ') || t('library.title')}
        />
        <Row title={t('library.details.changedAt')} value={formatDateTime(document.updatedAt)} />
        <Row
          title={t('library.details.localCopy')}
          value={
            localVersion === null
              ? t('library.download.missing')
              : t('library.version', {version: localVersion})
          }
        />
      </RowGroup>
      {copy && (
        <>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareDocument(copy)}
          />
          <RemoveCopyButton documentId={document.id} onPress={() => setIsConfirming(true)} />
        </>
      )}
    </Sheet>
  );
}
