import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {Tile} from './Tile';

export function LibraryTile() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Tile
      icon="library-outline"
      tone="rose"
      title={t('home.library')}
      subtitle={t('home.libraryHint')}
      onPress={() => navigation.navigate('Library', {})}
    />
  );
}
