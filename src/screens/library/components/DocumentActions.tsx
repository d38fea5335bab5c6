import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components/IconButton';
import {getLocalCopy, type LocalDocument} from '../../../domain/document';
import {useShareDocument} from '../../../features/library/useShareDocument';
import type {ColorName} from '../../../theme/tokens';
import {DocumentSheet} from './DocumentSheet';

/** The buttons beside an open document's title. */
export function DocumentActions({document, color}: {document: LocalDocument; color: ColorName}) {
  const {t} = useTranslation();
  const shareDocument = useShareDocument();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const copy = getLocalCopy(document);

  return (
    <>
      {copy && (
        <IconButton
          icon="share-outline"
          size={24}
          color={color}
          label={t('common.share')}
          onPress={() => shareDocument(copy)}
        />
      )}
      <IconButton
        icon="information-circle-outline"
        size={24}
        color={color}
        label={t('library.details.open')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DocumentSheet document={document} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
