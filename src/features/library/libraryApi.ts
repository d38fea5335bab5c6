import type {Document} from '../../api/types';
import {
  clearLocalCopy,
  isProductAttachment,
  listDocuments,
  markDocumentsSeen,
} from '../../database/documents';
import type {LocalCopy, LocalDocument} from '../../domain/document';
import {localApi, withAccount} from '../localApi';

export const libraryApi = localApi.injectEndpoints({
  endpoints: build => ({
    listDocuments: build.query<LocalDocument[], void>({
      queryFn: withAccount(({db}) => listDocuments(db)),
      providesTags: ['documents'],
    }),
    isProductAttachment: build.query<boolean, string>({
      queryFn: withAccount(({db}, documentId) => isProductAttachment(db, documentId)),
      providesTags: ['products'],
    }),
    markDocumentsSeen: build.mutation<void, Document[]>({
      queryFn: withAccount(({db}, documents) => markDocumentsSeen(db, documents)),
      invalidatesTags: ['documents'],
    }),
    removeLocalCopy: build.mutation<void, LocalCopy>({
      queryFn: withAccount(async ({db, services}, {path}) => {
        // The file goes first, because on a full disk the database cannot be written until then.
        await services.files.remove(path);
        await clearLocalCopy(db, path);
      }),
      invalidatesTags: ['documents'],
    }),
  }),
});

export const {useListDocumentsQuery, useIsProductAttachmentQuery, useMarkDocumentsSeenMutation} =
  libraryApi;
