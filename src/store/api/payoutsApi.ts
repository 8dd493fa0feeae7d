import type { User } from '../../utils/domain/schemas/account';
import type { Page } from '../../utils/domain/schemas/fields';
import type { Payout, PayoutAccountRequest, PayoutRequest } from '../../utils/domain/schemas/payouts';
import { api, byCursor, type Cursor } from './api';

export const payoutsApi = api.injectEndpoints({
  endpoints: (build) => ({
    savePayoutAccount: build.mutation<User, PayoutAccountRequest>({
      query: (data) => ({ method: 'PUT', url: '/payout-account', data }),
      invalidatesTags: ['Account'],
    }),
    withdraw: build.mutation<Payout, Required<PayoutRequest>>({
      query: (data) => ({ method: 'POST', url: '/payouts', data }),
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
