import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {sumSizes} from '../../../domain/document';
import {useAppDispatch, useAppSelector} from '../../../features/hooks';
import {startDownloads} from '../../../features/library/downloadThunks';
import {
  clearConsentRequest,
  selectDocumentsAwaitingConsent,
} from '../../../features/library/librarySlice';
import {useFormatters} from '../../../hooks/useFormatters';

/** Each screen that can request a download renders one. Only the focused screen's is shown. */
export function CellularConsentDialog() {
  const {t} = useTranslation();
  const {formatFileSize} = useFormatters();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const documents = useAppSelector(selectDocumentsAwaitingConsent);

  if (!isFocused || documents.length === 0) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('library.download.cellularTitle')}
      message={t('library.download.cellularMessage', {size: formatFileSize(sumSizes(documents))})}
      confirmLabel={t('library.download.start')}
      onConfirm={() => {
        dispatch(clearConsentRequest());
        dispatch(startDownloads(documents));
      }}
      onCancel={() => dispatch(clearConsentRequest())}
    />
  );
}
