import {countUnsentWork, type UnsentCounts} from '../../database/unsentWork';
import {getStorageUsage, type StorageUsage} from '../../sync/cache';
import {localApi, withAccount} from '../localApi';

export const syncApi = localApi.injectEndpoints({
  endpoints: build => ({
    getUnsentCounts: build.query<UnsentCounts, void>({
      queryFn: withAccount(({db}) => countUnsentWork(db)),
      providesTags: ['clients', 'quotations'],
    }),
    getStorageUsage: build.query<StorageUsage, void>({
      queryFn: withAccount(getStorageUsage),
      providesTags: ['mediaFiles', 'documents'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {useGetUnsentCountsQuery, useGetStorageUsageQuery} = syncApi;
