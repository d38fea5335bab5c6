import {buildCategoryTree, getCategoryPath, listVisibleCategories} from './categoryTree';

const tree = buildCategoryTree([
  {id: 'mugs', parentId: 'drinkware', name: 'Mugs', ownProductCount: 3},
  {id: 'tableware', parentId: null, name: 'Tableware', ownProductCount: 1},
  {id: 'lighting', parentId: null, name: 'Lighting', ownProductCount: 2},
  {id: 'drinkware', parentId: 'tableware', name: 'Drinkware', ownProductCount: 0},
  {id: 'plates', parentId: 'tableware', name: 'Plates', ownProductCount: 5},
]);

function getIds(nodes) {
  return nodes.map(node => node.id);
}

describe('buildCategoryTree', () => {
  test('lists each category before its descendants', () => {
    expect(getIds(tree)).toEqual(['tableware', 'drinkware', 'mugs', 'plates', 'lighting']);
  });

  test('counts the products of descendants', () => {
    expect(tree.map(node => node.productCount)).toEqual([9, 3, 3, 5, 2]);
  });
});

describe('getCategoryPath', () => {
  test('starts at the root', () => {
    expect(getIds(getCategoryPath(tree, 'mugs'))).toEqual(['tableware', 'drinkware', 'mugs']);
  });

  test('is empty for a removed category', () => {
    expect(getCategoryPath(tree, 'removed')).toEqual([]);
  });
});

describe('listVisibleCategories', () => {
  test('includes the children of an expanded category', () => {
    const nodes = listVisibleCategories(tree, new Set(['tableware']));

    expect(getIds(nodes)).toEqual(['tableware', 'drinkware', 'plates', 'lighting']);
  });

  test('omits an expanded category under a collapsed ancestor', () => {
    const nodes = listVisibleCategories(tree, new Set(['drinkware']));

    expect(getIds(nodes)).toEqual(['tableware', 'lighting']);
  });
});
