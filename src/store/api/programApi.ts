import type { Program } from '../../utils/domain/schemas/program';
import { api } from './api';

export const programApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProgram: build.query<Program, void>({
      query: () => ({ url: '/program', isOpen: true }),
      // Whatever casts doubt on a balance casts it on the terms too.
      providesTags: ['Account'],
    }),
  }),
});

export const { useGetProgramQuery } = programApi;
