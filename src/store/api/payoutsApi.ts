import type { User } from '../../utils/domain/schemas/account';
import type { Page } from '../../utils/domain/schemas/fields';
import type { Payout, PayoutAccountRequest, PayoutRequest, ReturnedPayouts } from '../../utils/domain/schemas/payouts';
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
    // A return changes the balance or the advance, so an answer holds only for those that it was asked with.
    getReturnedPayouts: build.query<ReturnedPayouts, Pick<User, 'availableCents' | 'advance'>>({
      query: () => ({ url: '/payouts/returned' }),
      providesTags: ['Account'],
    }),
  }),
});

export const {
  useSavePayoutAccountMutation,
  useWithdrawMutation,
  useGetPayoutsInfiniteQuery,
  useGetReturnedPayoutsQuery,
} = payoutsApi;
