import { TAB_ID } from '../../utils/device/tabId';
import type { Page } from '../../utils/domain/schemas/fields';
import type { Approval, Rejection, Reopening, Review, Revised } from '../../utils/domain/schemas/review';
import {
  DESK_HEADER,
  type DecisionRow,
  type Next,
  type NextRequest,
  type Queue,
  type QueueFilter,
  type Shopper,
  type Suspension,
} from '../../utils/domain/schemas/staff';
import { api, byCursor, type Cursor, changedBySettling } from './api';

type About<Body = unknown> = { id: string } & Body;

/** For each request that takes a hold or lets one go. */
const headers = { [DESK_HEADER]: TAB_ID };

/** Only the screens for staff import this, so a browser downloads it with them. */
export const reviewApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReviewQueue: build.infiniteQuery<Queue, { filter?: QueueFilter }, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({ url: '/review/queue', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Lists'],
    }),
    getDecisions: build.infiniteQuery<Page<DecisionRow>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({ url: '/review/decisions', params: { cursor: pageParam } }),
      providesTags: ['Lists'],
    }),
    getReview: build.query<Review, About<{ holds: boolean }>>({
      query: ({ id, holds }) => ({ url: `/review/${id}`, params: holds ? {} : { hold: false }, headers }),
      providesTags: ['Record'],
      // A copy kept from before its decision would show as pending.
      keepUnusedDataFor: 0,
    }),
    takeNext: build.mutation<Next, NextRequest>({
      query: (data) => ({ method: 'POST', url: '/review/next', data, headers }),
    }),
    releaseHolds: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/review/holds', headers }),
      invalidatesTags: ['Lists'],
    }),
    approve: build.mutation<Revised, About<Approval>>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/review/${id}/approve`, data }),
      invalidatesTags: changedBySettling,
    }),
    reject: build.mutation<Revised, About<Rejection>>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/review/${id}/reject`, data }),
      invalidatesTags: changedBySettling,
    }),
    reopen: build.mutation<Revised, About<Reopening>>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/review/${id}/reopen`, data, headers }),
      invalidatesTags: ['Lists', 'Record'],
    }),
    getShopper: build.query<Shopper, string>({
      query: (id) => ({ url: `/review/shoppers/${id}` }),
      providesTags: ['Record'],
    }),
    suspend: build.mutation<Shopper, About<Suspension>>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/review/shoppers/${id}/suspend`, data }),
      invalidatesTags: ['Lists', 'Record'],
    }),
    restore: build.mutation<Shopper, About>({
      query: ({ id }) => ({ method: 'POST', url: `/review/shoppers/${id}/restore`, data: {} }),
      invalidatesTags: ['Lists', 'Record'],
    }),
  }),
});

export const {
  useGetReviewQueueInfiniteQuery,
  useGetDecisionsInfiniteQuery,
  useGetReviewQuery,
  useTakeNextMutation,
  useReleaseHoldsMutation,
  useApproveMutation,
  useRejectMutation,
  useReopenMutation,
  useGetShopperQuery,
  useSuspendMutation,
  useRestoreMutation,
} = reviewApi;
