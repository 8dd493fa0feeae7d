import type { User } from '../../utils/domain/schemas/account';
import type { Page } from '../../utils/domain/schemas/fields';
import type { Payout, PayoutAccountRequest } from '../../utils/domain/schemas/payouts';
import { api, byCursor, type Cursor } from './api';
import { UNREACHABLE } from './failure';
import { sessionClient } from './http';
import { withdrawOnce } from './withdrawalId';

export const payoutsApi = api.injectEndpoints({
  endpoints: (build) => ({
    savePayoutAccount: build.mutation<User, PayoutAccountRequest>({
      query: (data) => ({ method: 'PUT', url: '/payout-account', data }),
      invalidatesTags: ['Account'],
    }),
    withdraw: build.mutation<Payout, void>({
      queryFn: (_nothing, store) => {
        const { user } = (store.getState() as { session: { user: User | null } }).session;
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

export const { useSavePayoutAccountMutation, useWithdrawMutation, useGetPayoutsInfiniteQuery } = payoutsApi;
