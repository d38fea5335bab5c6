import {hasMatchingProduct} from '../../database/productSearch';
import {findSkusByCode} from '../../database/skus';
import type {SkuDetails} from '../../domain/draftPricing';
import {localApi, withAccount} from '../localApi';

/** Text from the search field may be a scan or an ordinary search. */
export type Scan = {code: string; isFromSearchField?: boolean};

type ScanLookup = {matches: SkuDetails[]; isSearch: boolean};

export const scanApi = localApi.injectEndpoints({
  endpoints: build => ({
    // A mutation, because RTK Query merges concurrent queries that have the same argument.
    lookUpScan: build.mutation<ScanLookup, Scan>({
      queryFn: withAccount(async ({db}, {code, isFromSearchField = false}): Promise<ScanLookup> => {
        const matches = await findSkusByCode(db, code);
        const isSearch =
          matches.length === 0 && isFromSearchField && (await hasMatchingProduct(db, code));
        return {matches, isSearch};
      }),
    }),
  }),
});
