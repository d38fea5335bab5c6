import {skipToken} from '@reduxjs/toolkit/query';

import type {ProductSummary} from '../../database/productSummaries';
import {PAGE_SIZE, type SearchResults, useGetProductPageQuery} from './catalogApi';

/** Returns the product at index in results, or undefined until its page has been read. */
export function useSearchResult(results: SearchResults, index: number): ProductSummary | undefined {
  const pageStart = index - (index % PAGE_SIZE);
  const {currentData: laterPage} = useGetProductPageQuery(
    pageStart === 0 ? skipToken : results.rowIds.slice(pageStart, pageStart + PAGE_SIZE),
  );
  const page = pageStart === 0 ? results.firstPage : laterPage;
  return page?.[index - pageStart];
}
