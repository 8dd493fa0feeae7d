import type { Rescued, UsualWaits } from '../../utils/domain/schemas/progress';
import { api } from './api';

export const progressApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRescued: build.query<Rescued, void>({ query: () => ({ url: '/rescued' }), providesTags: ['Account'] }),
    getUsualWaits: build.query<UsualWaits, void>({ query: () => ({ url: '/usual-waits' }) }),
  }),
});

export const { useGetRescuedQuery, useGetUsualWaitsQuery } = progressApi;
