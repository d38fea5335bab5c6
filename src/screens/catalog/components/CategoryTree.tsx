import {FlashList} from '@shopify/flash-list';
import {clsx} from 'clsx';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {type CategoryNode, listVisibleCategories} from '../../../domain/categoryTree';
import {formatDecimal} from '../../../domain/decimal';
import {useCountProductsQuery} from '../../../features/catalog/catalogApi';

const MAX_INDENT = 84;
const INDENT_DECAY = 0.8;
/** The number of rows that stay visible above the selected one when the tree opens. */
const LEADING_ROW_COUNT = 7;

/** Each level indents less than its parent did, so that a name has room at any depth. */
function calculateIndent(depth: number): number {
  return Math.round(MAX_INDENT * (1 - INDENT_DECAY ** depth));
}

type RowProps = Pick<CategoryNode, 'name' | 'depth' | 'productCount'> & {
  isSelected: boolean;
  isExpanded?: boolean;
  onPress: () => void;
  /** Omitted for a category without children. */
  onToggle?: () => void;
};

function CategoryRow({
  name,
  depth,
  productCount,
  isSelected,
  isExpanded,
  onPress,
  onToggle,
}: RowProps) {
  const {t} = useTranslation();

  return (
    <View
      className={clsx(
        'flex-row items-center rounded-input',
        isSelected ? 'bg-accent-soft' : 'bg-surface',
      )}
      style={{paddingLeft: calculateIndent(depth)}}>
      <View className="z-10 -ml-1 w-9">
        {onToggle && (
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-forward'}
            size={16}
            color={isSelected ? 'accent' : 'text'}
            label={t(isExpanded ? 'catalog.categories.collapse' : 'catalog.categories.expand', {
              name,
            })}
            onPress={onToggle}
          />
        )}
      </View>
      <Pressable
        role="button"
        aria-selected={isSelected}
        className="min-h-11 flex-1 flex-row items-center gap-2 py-1 pr-3 active:opacity-60"
        onPress={onPress}>
        <Text
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'accent' : 'text'}
          numberOfLines={2}
          className="flex-1">
          {name}
        </Text>
        <Text
          variant="caption"
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'gray' : 'textMuted'}>
          {formatDecimal(productCount, 0)}
        </Text>
      </Pressable>
    </View>
  );
}

type Props = {
  tree: CategoryNode[];
  /** The selected category and its ancestors. */
  path: CategoryNode[];
  onSelect: (categoryId: string | null) => void;
};

export function CategoryTree({tree, path, onSelect}: Props) {
  const {t} = useTranslation();
  const {data: totalCount = 0} = useCountProductsQuery();
  const [expandedIds, setExpandedIds] = useState(() => new Set(path.map(node => node.id)));
  const selectedId = path.at(-1)?.id;
  const nodes = listVisibleCategories(tree, expandedIds);
  const [initialIndex] = useState(
    nodes.findIndex(node => node.id === selectedId) - LEADING_ROW_COUNT,
  );

  function expandCategory(categoryId: string) {
    setExpandedIds(new Set(expandedIds).add(categoryId));
  }

  function collapseCategory(categoryId: string) {
    setExpandedIds(new Set([...expandedIds].filter(id => id !== categoryId)));
  }

  function renderNode({item: {id, hasChildren, ...node}}: {item: CategoryNode}) {
    const isExpanded = expandedIds.has(id);
    const toggleCategory = isExpanded ? collapseCategory : expandCategory;
    return (
      <CategoryRow
        {...node}
        isSelected={id === selectedId}
        isExpanded={isExpanded}
        onToggle={hasChildren ? () => toggleCategory(id) : undefined}
        onPress={() => {
          expandCategory(id);
          onSelect(id);
        }}
      />
    );
  }

  return (
    <FlashList
      data={nodes}
      keyExtractor={node => node.id}
      renderItem={renderNode}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <CategoryRow
          name={t('catalog.categories.all')}
          depth={0}
          productCount={totalCount}
          isSelected={selectedId === undefined}
          onPress={() => onSelect(null)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({content: {padding: 12, paddingBottom: 32}});
