import {buildCategoryTree, type CategoryNode} from '../domain/categoryTree';
import type {Database} from './schema';

export async function getCategoryTree(db: Database): Promise<CategoryNode[]> {
  const categories = await db
    .selectFrom('categories')
    .leftJoin('products', 'products.categoryId', 'categories.id')
    .select(['categories.id', 'categories.parentId', 'categories.name'])
    .select(({fn}) => fn.count<number>('products.categoryId').as('ownProductCount'))
    .groupBy('categories.id')
    .orderBy('categories.sort')
    .orderBy('categories.name')
    .execute();
  return buildCategoryTree(categories);
}
