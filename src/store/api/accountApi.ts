import type { Deletion, DeletionRequest, ProfileRequest, User } from '../../utils/domain/schemas/account';
import { api } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query<User, void>({ query: () => ({ url: '/me' }), providesTags: ['Account'] }),
    saveProfile: build.mutation<User, ProfileRequest>({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      // A switch has to show what the server holds, even when its reply was lost.
      invalidatesTags: (user, _error, { mailsDecisions }) => (user || mailsDecisions !== undefined ? ['Account'] : []),
    }),
    deleteAccount: build.mutation<Deletion, DeletionRequest>({
      query: (data) => ({ method: 'DELETE', url: '/me', data }),
      invalidatesTags: (deletion) => (deletion?.status === 'deleted' ? [] : ['Account', 'Payouts']),
    }),
  }),
});

export const { useGetMeQuery, useSaveProfileMutation, useDeleteAccountMutation } = accountApi;
