import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/EmptyState';
import {ROOT_FOLDER, type ListingOptions} from '../../../domain/libraryListing';
import {useIsOnline} from '../../../features/sync/useIsOnline';

const icons = {
  search: 'search-outline',
  changed: 'checkmark-done-outline',
  offline: 'cloud-offline-outline',
  downloaded: 'cloud-download-outline',
  library: 'library-outline',
  folder: 'folder-open-outline',
} as const;

function findCause({folder, filter, query}: ListingOptions, isOnline: boolean): keyof typeof icons {
  if (query.trim() !== '') {
    return 'search';
  }
  if (filter === 'changed') {
    return 'changed';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (filter === 'downloaded') {
    return 'downloaded';
  }
  return folder === ROOT_FOLDER ? 'library' : 'folder';
}

export function NoDocuments(options: ListingOptions) {
  const {t} = useTranslation();
  const cause = findCause(options, useIsOnline());

  return (
    <EmptyState
      icon={icons[cause]}
      tone={cause === 'search' ? 'gray' : 'accent'}
      title={t(`library.empty.${cause}.title`)}
      message={t(`library.empty.${cause}.message`)}
    />
  );
}
