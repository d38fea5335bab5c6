import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {getFolderName, type Folder} from '../../../domain/libraryListing';
import {useAppSelector} from '../../../features/hooks';
import {selectFailedCount, selectInProgressCount} from '../../../features/library/librarySlice';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';

function FolderStatus({folder: {documents}}: {folder: Folder}) {
  const {t} = useTranslation();
  const inProgressCount = useAppSelector(state => selectInProgressCount(state, documents));
  const failedCount = useAppSelector(state => selectFailedCount(state, documents));

  if (inProgressCount > 0) {
    return (
      <Text variant="caption" color="accent">
        {t('library.download.running')}
      </Text>
    );
  }
  if (failedCount > 0) {
    return (
      <Text variant="caption" color="rose">
        {t('library.download.failedCount', {count: failedCount})}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="textMuted">
      {t('library.documentCount', {count: documents.length})}
    </Text>
  );
}

type Props = {folders: Folder[]; onOpenFolder: (path: string) => void};

export function FolderGrid({folders, onOpenFolder}: Props) {
  const isNarrow = useIsNarrowLayout();
  const hasTwoColumns = folders.length > 1 && !isNarrow;

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {folders.map(folder => (
        <View key={folder.path} className={clsx('p-1.5', hasTwoColumns ? 'w-1/2' : 'w-full')}>
          <Pressable
            role="button"
            className="grow flex-row items-center gap-2.5 rounded-card border border-border bg-surface py-3 pl-3.5 pr-2 active:bg-surface-raised"
            onPress={() => onOpenFolder(folder.path)}>
            <Icon name="folder" size={28} color="star" />
            <View className="flex-1">
              <Text weight="semibold" numberOfLines={2}>
                {getFolderName(folder.path)}
              </Text>
              <FolderStatus folder={folder} />
            </View>
          </Pressable>
        </View>
      ))}
    </View>
  );
}
