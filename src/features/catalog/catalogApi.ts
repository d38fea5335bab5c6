import type {Tag} from '../../api/types';
import {getCategoryTree} from '../../database/categories';
import {findProductDetails, type ProductDetails} from '../../database/productDetails';
import {countProducts} from '../../database/products';
import {type ProductSearch, searchProductRowIds} from '../../database/productSearch';
import {listProductSummaries, type ProductSummary} from '../../database/productSummaries';
import {listTags} from '../../database/tags';
import type {CategoryNode} from '../../domain/categoryTree';
import {localApi, withAccount} from '../localApi';

export const PAGE_SIZE = 50;

export type SearchResults = {
  /** The search that these results answer. They stay on screen while the next one runs. */
  search: ProductSearch;
  rowIds: number[];
  /** Read together with rowIds, so that no skeleton flashes between two keystrokes. */
  firstPage: ProductSummary[];
};

const PRODUCT_TABLES = ['products', 'skus', 'promotions'] as const;

/** Short, so that memory stays constant while the user scrolls or a slideshow loops. */
const UNUSED_PAGE_LIFETIME_SECONDS = 5;

export const catalogApi = localApi.injectEndpoints({
  endpoints: build => ({
    countProducts: build.query<number, void>({
      queryFn: withAccount(({db}) => countProducts(db)),
      providesTags: ['products'],
    }),
    getCategoryTree: build.query<CategoryNode[], void>({
      queryFn: withAccount(({db}) => getCategoryTree(db)),
      providesTags: ['categories', 'products'],
    }),
    listTags: build.query<Tag[], void>({
      queryFn: withAccount(({db}) => listTags(db)),
      providesTags: ['tags'],
    }),
    searchProducts: build.query<SearchResults, ProductSearch>({
      queryFn: withAccount(async ({db}, search) => {
        const rowIds = await searchProductRowIds(db, search);
        const firstPage = await listProductSummaries(db, 'rowid', rowIds.slice(0, PAGE_SIZE));
        return {search, rowIds, firstPage};
      }),
      providesTags: [...PRODUCT_TABLES, 'categories'],
      keepUnusedDataFor: UNUSED_PAGE_LIFETIME_SECONDS,
    }),
    getProductPage: build.query<ProductSummary[], number[]>({
      queryFn: withAccount(({db}, rowIds) => listProductSummaries(db, 'rowid', rowIds)),
      providesTags: PRODUCT_TABLES,
      keepUnusedDataFor: UNUSED_PAGE_LIFETIME_SECONDS,
    }),
    findProductDetails: build.query<ProductDetails | null, string>({
      queryFn: withAccount(({db}, productId) => findProductDetails(db, productId)),
      providesTags: PRODUCT_TABLES,
    }),
  }),
});

export const {
  useCountProductsQuery,
  useFindProductDetailsQuery,
  useGetCategoryTreeQuery,
  useGetProductPageQuery,
  useListTagsQuery,
  useSearchProductsQuery,
} = catalogApi;
