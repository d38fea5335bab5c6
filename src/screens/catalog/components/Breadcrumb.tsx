import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';

import {BreadcrumbLink} from '../../../components/BreadcrumbLink';
import {HorizontalScrollView} from '../../../components/HorizontalScrollView';
import {Icon} from '../../../components/Icon';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {CategoryNode} from '../../../domain/categoryTree';
import {CategoryTree} from './CategoryTree';

type Props = {
  tree: CategoryNode[];
  path: CategoryNode[];
  productCount: number | undefined;
  onSelect: (categoryId: string | null) => void;
};

/** The path to the selected category. Its last segment opens a non-empty `tree` in a sheet. */
export function Breadcrumb({tree, path, productCount, onSelect}: Props) {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [isTreeOpen, setIsTreeOpen] = useState(false);
  const canOpenTree = tree.length > 0;
  const name = path.at(-1)?.name ?? t('catalog.categories.all');
  const ancestors = [{id: null, name: t('common.all')}, ...path].slice(0, -1);

  function handleTreeSelect(categoryId: string | null) {
    setIsTreeOpen(false);
    onSelect(categoryId);
  }

  return (
    <View className="flex-row items-center gap-3 px-4">
      <HorizontalScrollView
        ref={scrollRef}

        onLayout={() => scrollRef.current?.scrollToEnd({animated: false})}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({animated: false})}>
        {ancestors.map(ancestor => (
          <BreadcrumbLink
            key={ancestor.id ?? 'root'}
            label={ancestor.name}
            onPress={() => onSelect(ancestor.id)}
          />
        ))}
        <Pressable
          role={canOpenTree ? 'button' : 'heading'}
          aria-label={t('catalog.categories.choose', {name})}
          disabled={!canOpenTree}
          className="min-h-11 min-w-11 flex-row items-center gap-1.5 pr-1.5 active:opacity-60"
          onPress={() => setIsTreeOpen(true)}>
          <Text variant="caption" weight="semibold" numberOfLines={1} className="max-w-48">
            {name}
          </Text>
          {canOpenTree && <Icon name="chevron-down" size={14} />}
        </Pressable>
      </HorizontalScrollView>
      {productCount !== undefined && (
        <Text aria-live="polite" variant="caption" color="textMuted" className="shrink-0">
          {t('catalog.productCount', {count: productCount})}
        </Text>
      )}
      {isTreeOpen && (
        <Sheet
          scrollable={false}
          title={t('catalog.categories.title')}
          onClose={() => setIsTreeOpen(false)}>
          <CategoryTree tree={tree} path={path} onSelect={handleTreeSelect} />
        </Sheet>
      )}
    </View>
  );
}
