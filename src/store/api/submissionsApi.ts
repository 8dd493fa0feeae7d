import type { UnknownAction } from '@reduxjs/toolkit';
import type { Page } from '../../utils/domain/schemas/fields';
import type { Home } from '../../utils/domain/schemas/home';
import type { Claim, ListedStatus, Submission, SubmissionRow } from '../../utils/domain/schemas/submissions';
import { api, byCursor, type Cursor, changedBySettling } from './api';

export const SUBMISSION_ROUTES: Record<Submission['kind'], string> = { claim: '/claims', shelfie: '/shelfies' };

export type SubmissionRef = Pick<Submission, 'kind' | 'id'>;

export function submissionUrl({ kind, id }: SubmissionRef): string {
  return `${SUBMISSION_ROUTES[kind]}/${id}`;
}

export function recordTag(id: string): { type: 'Record'; id: string } {
  return { type: 'Record', id };
}

export const submissionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHome: build.query<Home, void>({ query: () => ({ url: '/home' }), providesTags: ['Account', 'Lists'] }),
    getSubmission: build.query<Submission, SubmissionRef>({
      query: (submission) => ({ url: submissionUrl(submission) }),
      providesTags: (_submission, _error, { id }) => [recordTag(id)],
      // What was seen or sent can be corrected with no signal.
      keepUnusedDataFor: Infinity,
    }),
    getClaim: build.query<Claim, string>({
      query: (id) => ({ url: submissionUrl({ kind: 'claim', id }) }),
      providesTags: ['Record'],
    }),
    deleteSubmission: build.mutation<Submission, SubmissionRef>({
      query: (submission) => ({ method: 'DELETE', url: submissionUrl(submission) }),
      invalidatesTags: changedBySettling,
    }),
    getSubmissions: build.infiniteQuery<Page<SubmissionRow>, { status?: ListedStatus }, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({ url: '/submissions', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Lists'],
    }),
  }),
});

/** Lets their details open without a request. */
export function submissionsKnown(submissions: Submission[]): UnknownAction {
  return submissionsApi.util.upsertQueryEntries(
    submissions.map((value) => ({ endpointName: 'getSubmission', arg: { kind: value.kind, id: value.id }, value })),
  );
}

export const {
  useGetHomeQuery,
  useGetSubmissionQuery,
  useLazyGetSubmissionQuery,
  useGetClaimQuery,
  useDeleteSubmissionMutation,
  useGetSubmissionsInfiniteQuery,
} = submissionsApi;
