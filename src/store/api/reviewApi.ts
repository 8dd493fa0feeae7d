import type { Page } from '../../utils/domain/schemas/fields';
import type { Approval, Rejection, Review } from '../../utils/domain/schemas/review';
import type { Submission, SubmissionRow } from '../../utils/domain/schemas/submissions';
import { api, byCursor, type Cursor, changedBySettling } from './api';

export const reviewApi = api.injectEndpoints({
  endpoints: (build) => ({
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
  }),
});

export const { useGetReviewQueueInfiniteQuery, useGetReviewQuery, useApproveMutation, useRejectMutation } = reviewApi;
