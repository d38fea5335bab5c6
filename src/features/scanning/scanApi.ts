import {hasMatchingProduct} from '../../database/productSearch';
import {findSkusByCode} from '../../database/skus';
import {findTrailingGtin} from '../../domain/barcode';
import type {SkuDetails} from '../../domain/draftPricing';
import {localApi, withAccount} from '../localApi';

/** Text from the search field may be a scan or an ordinary search. */
export type Scan = {code: string; isFromSearchField?: boolean};

type ScanLookup = {matches: SkuDetails[]; isSearch: boolean};

export const scanApi = localApi.injectEndpoints({
  endpoints: build => ({
    // A mutation, because RTK Query merges concurrent queries that have the same argument.
    lookUpScan: build.mutation<ScanLookup, Scan>({
      queryFn: withAccount(async ({db}, {code, isFromSearchField}): Promise<ScanLookup> => {
        const matches = await findSkusByCode(db, code);
        if (matches.length > 0 || !isFromSearchField) {
          return {matches, isSearch: false};
        }
        if (await hasMatchingProduct(db, code)) {
          return {matches: [], isSearch: true};
        }
        const gtin = findTrailingGtin(code);
        return {matches: gtin === null ? [] : await findSkusByCode(db, gtin), isSearch: false};
      }),
    }),
  }),
});
