import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BreadcrumbLink} from '../../../components/BreadcrumbLink';
import {Text} from '../../../components/Text';
import {getFolderName, listAncestorPaths, ROOT_FOLDER} from '../../../domain/libraryListing';

type Props = {folder: string; onOpenFolder: (path: string) => void};

export function FolderBreadcrumb({folder, onOpenFolder}: Props) {
  const {t} = useTranslation();

  return (
    <View className="min-h-14 flex-row flex-wrap content-center items-center border-b border-border px-4">
      {listAncestorPaths(folder).map(path => (
        <BreadcrumbLink
          key={path}
          label={path === ROOT_FOLDER ? t('library.title') : getFolderName(path)}
          onPress={() => onOpenFolder(path)}
        />
      ))}
      <Text role="heading" variant="caption" weight="semibold" className="shrink py-3">
        {getFolderName(folder)}
      </Text>
    </View>
  );
}
