import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { Gtin } from '../../utils/domain/barcode';
import type {
  CodeRequest,
  Deletion,
  ProfileRequest,
  SignIn,
  User,
  VerifyRequest,
} from '../../utils/domain/schemas/account';
import type { Page } from '../../utils/domain/schemas/fields';
import type { Home } from '../../utils/domain/schemas/home';
import type { Payout, PayoutAccountRequest } from '../../utils/domain/schemas/payouts';
import type { Program } from '../../utils/domain/schemas/program';
import type { Approval, Rejection, Review } from '../../utils/domain/schemas/review';
import type { Claim, ListedStatus, Shelfie, Submission, SubmissionRow } from '../../utils/domain/schemas/submissions';
import { lookUpProduct, type Product } from '../../utils/productLookup';
import type { SessionState } from '../session/sessionSlice';
import { type Failure, UNREACHABLE } from './failure';
import { callServer, sessionClient } from './http';
import { type ShelfieToSend, sendShelfie } from './sendShelfie';
import { withdrawOnce } from './withdrawalId';

type Cursor = string | null;

const baseQuery: BaseQueryFn<AxiosRequestConfig & { isOpen?: boolean }, unknown, Failure> = (
  { isOpen, ...config },
  store,
) => (isOpen ? callServer(config, null) : sessionClient(store).call(config));

const byCursor = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

// A record that was just deleted or decided is not read again under the screen that is closing.
function changedBySettling(_result: unknown, error?: Failure): ('Account' | 'Lists' | 'Record')[] {
  return error ? ['Account', 'Lists', 'Record'] : ['Account', 'Lists'];
}

export const api = createApi({
  baseQuery,
  tagTypes: ['Account', 'Lists', 'Record', 'Payouts'],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    getProgram: build.query<Program, void>({ query: () => ({ url: '/program', isOpen: true }) }),
    requestCode: build.mutation<null, CodeRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/code', data, isOpen: true }),
    }),
    verifyCode: build.mutation<SignIn, VerifyRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data, isOpen: true }),
    }),

    getHome: build.query<Home, void>({ query: () => ({ url: '/home' }), providesTags: ['Account', 'Lists'] }),
    getMe: build.query<User, void>({ query: () => ({ url: '/me' }), providesTags: ['Account'] }),
    saveProfile: build.mutation<User, ProfileRequest>({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: (user) => (user ? ['Account'] : []),
    }),
    deleteAccount: build.mutation<Deletion, { confirm: string }>({
      query: (data) => ({ method: 'DELETE', url: '/me', data }),
      invalidatesTags: (deletion) => (deletion?.status === 'deleted' ? [] : ['Account', 'Payouts']),
    }),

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

    getReviewQueue: build.infiniteQuery<Page<SubmissionRow>, void, Cursor>({
      // Every decision refreshes the queue, and the reviewer works from its head.
      infiniteQueryOptions: { ...byCursor, refetchCachedPages: false },
      query: ({ pageParam }) => ({ url: '/review/queue', params: { cursor: pageParam } }),
      providesTags: ['Lists'],
    }),
    getReview: build.query<Review, string>({ query: (id) => ({ url: `/review/${id}` }), providesTags: ['Record'] }),
    approve: build.mutation<Submission, { id: string } & Approval>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/review/${id}/approve`, data }),
      invalidatesTags: changedBySettling,
    }),
    reject: build.mutation<Submission, { id: string } & Rejection>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/review/${id}/reject`, data }),
      invalidatesTags: changedBySettling,
    }),

    savePayoutAccount: build.mutation<User, PayoutAccountRequest>({
      query: (data) => ({ method: 'PUT', url: '/payout-account', data }),
      invalidatesTags: ['Account'],
    }),
    withdraw: build.mutation<Payout, void>({
      queryFn: (_nothing, store) => {
        const { user } = (store.getState() as { session: SessionState }).session;
        return user ? withdrawOnce(sessionClient(store), user.id) : { error: UNREACHABLE };
      },
      invalidatesTags: ['Account', 'Payouts'],
    }),
    getPayouts: build.infiniteQuery<Page<Payout>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({ url: '/payouts', params: { cursor: pageParam } }),
      providesTags: ['Payouts'],
    }),
  }),
});

export const {
  useGetProgramQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useGetHomeQuery,
  useGetMeQuery,
  useSaveProfileMutation,
  useDeleteAccountMutation,
  useGetClaimQuery,
  useDeleteClaimMutation,
  useGetShelfieQuery,
  useSubmitShelfieMutation,
  useGetSubmissionsInfiniteQuery,
  useLookUpProductQuery,
  useGetReviewQueueInfiniteQuery,
  useGetReviewQuery,
  useApproveMutation,
  useRejectMutation,
  useSavePayoutAccountMutation,
  useWithdrawMutation,
  useGetPayoutsInfiniteQuery,
} = api;
