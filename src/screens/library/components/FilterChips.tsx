import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Chip} from '../../../components/Chip';
import type {LibraryFilter} from '../../../domain/libraryListing';

const FILTERS: LibraryFilter[] = ['all', 'changed', 'downloaded'];

type Props = {
  value: LibraryFilter;
  changedCount: number;
  onChange: (filter: LibraryFilter) => void;
};

export function FilterChips({value, changedCount, onChange}: Props) {
  const {t} = useTranslation();

  function getLabel(filter: LibraryFilter) {
    const name = t(`library.filters.${filter}`);
    return filter === 'changed' && changedCount > 0 ? `${name} ${changedCount}` : name;
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-1 pt-2">
        {FILTERS.map(filter => (
          <Chip
            key={filter}
            label={getLabel(filter)}
            selected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
