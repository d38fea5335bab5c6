import {
  countQuotations,
  getQuotationTotals,
  listQuotations,
  type QuotationCounts,
  type QuotationFilter,
  type QuotationSummary,
  type QuotationTotals,
} from '../../database/quotationList';
import {findQuotationDetails, type QuotationDetails} from '../../database/quotations';
import {localApi, withAccount} from '../localApi';

export const quotationsApi = localApi.injectEndpoints({
  endpoints: build => ({
    findQuotationDetails: build.query<QuotationDetails | null, string>({
      queryFn: withAccount(({db}, quotationId) => findQuotationDetails(db, quotationId)),
      providesTags: ['quotations', 'clients'],
    }),
    listQuotations: build.query<QuotationSummary[], QuotationFilter>({
      queryFn: withAccount(({db}, filter) => listQuotations(db, filter)),
      providesTags: ['quotations', 'clients'],
    }),
    getQuotationTotals: build.query<QuotationTotals, void>({
      queryFn: withAccount(({db}) => getQuotationTotals(db)),
      providesTags: ['quotations'],
    }),
    countQuotations: build.query<QuotationCounts, {search: string} | void>({
      queryFn: withAccount(({db}, filter) => countQuotations(db, filter?.search ?? '')),
      providesTags: ['quotations', 'clients'],
    }),
  }),
});

export const {
  useFindQuotationDetailsQuery,
  useGetQuotationTotalsQuery,
  useListQuotationsQuery,
  useCountQuotationsQuery,
} = quotationsApi;
