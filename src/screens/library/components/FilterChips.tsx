import {useTranslation} from 'react-i18next';

import {FilterBar} from '../../../components/FilterBar';
import type {LibraryFilter} from '../../../domain/libraryListing';

const FILTERS: LibraryFilter[] = ['all', 'changed', 'downloaded'];

type Props = {
  value: LibraryFilter;
  changedCount: number;
  onChange: (filter: LibraryFilter) => void;
};

export function FilterChips({value, changedCount, onChange}: Props) {
  const {t} = useTranslation();
  const options = FILTERS.map(filter => ({
    value: filter,
    label: t(`library.filters.${filter}`),
    count: filter === 'changed' ? changedCount : undefined,
  }));

  return <FilterBar options={options} value={value} onChange={onChange} />;
}
