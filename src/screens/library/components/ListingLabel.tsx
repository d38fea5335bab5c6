import {useTranslation} from 'react-i18next';

import {SectionLabel} from '../../../components/SectionLabel';
import {hasCurrentCopy, sumSizes, type LocalDocument} from '../../../domain/document';
import {useAppDispatch, useAppSelector} from '../../../features/hooks';
import {cancelDownloads, requestDownloads} from '../../../features/library/downloadThunks';
import {selectInProgressCount} from '../../../features/library/librarySlice';
import {useIsOnline} from '../../../features/sync/useIsOnline';
import {useFormatters} from '../../../hooks/useFormatters';

/** The list's first label. Its action downloads all of `documents`, or cancels their downloads. */
export function ListingLabel({title, documents}: {title: string; documents: LocalDocument[]}) {
  const {t} = useTranslation();
  const {formatFileSize} = useFormatters();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const inProgressCount = useAppSelector(state => selectInProgressCount(state, documents));
  const missingDocuments = documents.filter(document => !hasCurrentCopy(document));

  function getAction() {
    if (inProgressCount > 0) {
      return {
        label: t('library.download.cancelAll', {count: inProgressCount}),
        onPress: () => dispatch(cancelDownloads(missingDocuments)),
      };
    }
    if (isOnline && missingDocuments.length > 0) {
      return {
        label: t('library.download.startAll', {size: formatFileSize(sumSizes(missingDocuments))}),
        onPress: () => dispatch(requestDownloads(missingDocuments)),
      };
    }
    return undefined;
  }

  return <SectionLabel title={title} action={getAction()} className="py-3" />;
}
