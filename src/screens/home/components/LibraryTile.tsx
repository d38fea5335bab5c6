import {useTranslation} from 'react-i18next';

import {isNewOrUpdated} from '../../../domain/document';
import {useListDocumentsQuery} from '../../../features/library/libraryApi';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {Tile} from './Tile';

export function LibraryTile() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: documents, isError} = useListDocumentsQuery();
  const changedCount = documents?.filter(isNewOrUpdated).length ?? 0;

  return (
    <Tile
      icon="library-outline"
      tone="rose"
      title={t('home.library')}
      subtitle={documents && t('library.documentCount', {count: documents.length})}
      isError={isError}
      badge={
        changedCount > 0
          ? {label: t('library.changedCount', {count: changedCount}), tone: 'rose'}
          : undefined
      }
      onPress={() => navigation.navigate('Library', {})}
    />
  );
}
