import {useRef, useState} from 'react';
import {View} from 'react-native';

import {CartPill} from '../../components/CartPill';
import {Screen} from '../../components/Screen';
import {getCategoryPath} from '../../domain/categoryTree';
import {
  useGetCategoryTreeQuery,
  useListTagsQuery,
  useSearchProductsQuery,
} from '../../features/catalog/catalogApi';
import {useProductOrdering} from '../../features/catalog/useProductOrdering';
import {useAppSelector} from '../../features/hooks';
import {selectIsPresenting} from '../../features/presentation/presentationSlice';
import {useIsShortLayout} from '../../hooks/useIsShortLayout';
import {useIsTabletLayout} from '../../hooks/useIsTabletLayout';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {ScanReceiver, type ScanReceiverHandle} from '../scanner/ScanReceiver';
import {Breadcrumb} from './components/Breadcrumb';
import {CatalogHeader} from './components/CatalogHeader';
import {CategoryTree} from './components/CategoryTree';
import {NoProducts} from './components/NoProducts';
import {PresentMenu} from './components/PresentMenu';
import {ProductList} from './components/ProductList';
import {TagChips} from './components/TagChips';
import {SortMenu} from './components/ViewMenus';
import {useSearchField} from './useSearchField';

export function CatalogScreen() {
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  const hasTreePane = useIsTabletLayout();
  const isPresenting = useAppSelector(selectIsPresenting);
  const scanReceiverRef = useRef<ScanReceiverHandle>(null);
  const {query, clearQuery, fieldProps} = useSearchField(scanReceiverRef);
  const [chosenCategoryId, setChosenCategoryId] = useState<string | null>(null);
  const [chosenTagIds, setChosenTagIds] = useState<string[]>([]);
  const {data: tree = [], refetch: refetchTree} = useGetCategoryTreeQuery();
  const {data: tags = [], refetch: refetchTags} = useListTagsQuery();

  // A chosen category or tag stops filtering when a sync removes it.
  const path = getCategoryPath(tree, chosenCategoryId);
  const category = path.at(-1);
  const selectedTags = tags.filter(tag => chosenTagIds.includes(tag.id));
  const filter = {query, categoryId: category?.id, tagIds: selectedTags.map(tag => tag.id)};
  const {
    data: results,
    isError,
    refetch: refetchResults,
  } = useSearchProductsQuery({...filter, ...useProductOrdering()});

  function retryReads() {
    refetchTree();
    refetchTags();
    refetchResults();
  }

  function clearFilters() {
    setChosenCategoryId(null);
    setChosenTagIds([]);
  }

  const breadcrumb = (
    <Breadcrumb
      tree={hasTreePane ? [] : tree}
      path={path}
      productCount={isShort ? undefined : results?.rowIds.length}
      onSelect={setChosenCategoryId}
    />
  );
  const presentMenu = <PresentMenu category={category} tags={selectedTags} />;
  return (
    <Screen header={<CatalogHeader searchFieldProps={fieldProps} presentMenu={presentMenu} />}>
      <View className="flex-1 flex-row">
        {hasTreePane && tree.length > 0 && (
          <View className="w-[30%] max-w-[270px] border-r border-border bg-surface">
            <CategoryTree tree={tree} path={path} onSelect={setChosenCategoryId} />
          </View>
        )}
        <View className="flex-1">
          {!isShort && breadcrumb}
          <View className="flex-row items-center justify-end">
            {isShort && <View className="-mr-4 max-w-[40%] py-1">{breadcrumb}</View>}
            <TagChips tags={tags} selectedIds={filter.tagIds} onChange={setChosenTagIds} />
            {isWide && <SortMenu variant="chip" />}
          </View>
          <ProductList
            results={results}
            isError={isError}
            onRetry={retryReads}
            renderEmptyState={search => (
              <NoProducts filter={search} onClearFilters={clearFilters} onClearQuery={clearQuery} />
            )}
          />
        </View>
      </View>
      {!isPresenting && <CartPill />}
      <ScanReceiver ref={scanReceiverRef} />
    </Screen>
  );
}
