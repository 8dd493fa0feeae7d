import { lookUpProduct, type Product } from '../../utils/device/productLookup';
import type { Gtin } from '../../utils/domain/barcode';
import type { Page } from '../../utils/domain/schemas/fields';
import type { Home } from '../../utils/domain/schemas/home';
import type { Claim, ListedStatus, Shelfie, SubmissionRow } from '../../utils/domain/schemas/submissions';
import { api, byCursor, type Cursor, changedBySettling } from './api';
import { sessionClient } from './http';
import { type ShelfieToSend, sendShelfie } from './sendShelfie';

export const submissionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHome: build.query<Home, void>({ query: () => ({ url: '/home' }), providesTags: ['Account', 'Lists'] }),
    getClaim: build.query<Claim, string>({ query: (id) => ({ url: `/claims/${id}` }), providesTags: ['Record'] }),
    deleteClaim: build.mutation<Claim, string>({
      query: (id) => ({ method: 'DELETE', url: `/claims/${id}` }),
      invalidatesTags: changedBySettling,
    }),
    getShelfie: build.query<Shelfie, string>({ query: (id) => ({ url: `/shelfies/${id}` }), providesTags: ['Record'] }),
    submitShelfie: build.mutation<Shelfie, ShelfieToSend>({
      queryFn: (shelfie, store) => sendShelfie(sessionClient(store), shelfie),
      invalidatesTags: ['Account', 'Lists'],
    }),
    getSubmissions: build.infiniteQuery<Page<SubmissionRow>, { status?: ListedStatus }, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({ url: '/submissions', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Lists'],
    }),
    lookUpProduct: build.query<Product | null, Gtin>({
      queryFn: async (gtin) => ({ data: await lookUpProduct(gtin) }),
    }),
  }),
});

export const {
  useGetHomeQuery,
  useGetClaimQuery,
  useDeleteClaimMutation,
  useGetShelfieQuery,
  useSubmitShelfieMutation,
  useGetSubmissionsInfiniteQuery,
  useLookUpProductQuery,
} = submissionsApi;
