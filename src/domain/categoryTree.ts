import type {Category} from '../api/types';

/** `productCount` includes the products of all descendants. */
export type CategoryNode = Pick<Category, 'id' | 'parentId' | 'name'> & {
  depth: number;
  hasChildren: boolean;
  productCount: number;
};

type CountedCategory = Pick<Category, 'id' | 'parentId' | 'name'> & {ownProductCount: number};

/** Returns the tree in pre-order. Siblings keep their order in categories. */
export function buildCategoryTree(categories: readonly CountedCategory[]): CategoryNode[] {
  const childrenByParentId = new Map<string | null, CountedCategory[]>();
  for (const category of categories) {
    const siblings = childrenByParentId.get(category.parentId) ?? [];
    siblings.push(category);
    childrenByParentId.set(category.parentId, siblings);
  }

  const nodes: CategoryNode[] = [];
  function appendSubtree({ownProductCount, ...category}: CountedCategory, depth: number): number {
    const children = childrenByParentId.get(category.id) ?? [];
    const node = {
      ...category,
      depth,
      hasChildren: children.length > 0,
      productCount: ownProductCount,
    };
    nodes.push(node);
    for (const child of children) {
      node.productCount += appendSubtree(child, depth + 1);
    }
    return node.productCount;
  }
  childrenByParentId.get(null)?.forEach(root => appendSubtree(root, 0));
  return nodes;
}

/** Returns the nodes from the root down to categoryId, or none when categoryId is not in tree. */
export function getCategoryPath(
  tree: readonly CategoryNode[],
  categoryId: string | null,
): CategoryNode[] {
  const node = tree.find(({id}) => id === categoryId);
  return node === undefined ? [] : [...getCategoryPath(tree, node.parentId), node];
}

/** Returns the nodes whose ancestors are all in expandedIds. */
export function listVisibleCategories(
  tree: readonly CategoryNode[],
  expandedIds: ReadonlySet<string>,
): CategoryNode[] {
  const visibleNodes: CategoryNode[] = [];
  let maxVisibleDepth = 0;
  for (const node of tree) {
    if (node.depth <= maxVisibleDepth) {
      visibleNodes.push(node);
      maxVisibleDepth = expandedIds.has(node.id) ? node.depth + 1 : node.depth;
    }
  }
  return visibleNodes;
}
