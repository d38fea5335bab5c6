import type {Tag} from '../../../api/types';
import {Chip} from '../../../components/Chip';
import {HorizontalScrollView} from '../../../components/HorizontalScrollView';

type Props = {tags: Tag[]; selectedIds: string[]; onChange: (selectedIds: string[]) => void};

export function TagChips({tags, selectedIds, onChange}: Props) {
  function toggleTag(tagId: string) {
    onChange(
      selectedIds.includes(tagId)
        ? selectedIds.filter(id => id !== tagId)
        : [...selectedIds, tagId],
    );
  }

  return (
    <HorizontalScrollView contentContainerClassName="gap-2 px-4">
      {tags.map(tag => (
        <Chip
          key={tag.id}
          label={tag.name}
          dotColor={tag.color}
          selected={selectedIds.includes(tag.id)}
          onPress={() => toggleTag(tag.id)}
        />
      ))}
    </HorizontalScrollView>
  );
}
