import type { Program } from '../../utils/domain/schemas/program';
import { api } from './api';

export const programApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProgram: build.query<Program, void>({ query: () => ({ url: '/program', isOpen: true }) }),
  }),
});

export const { useGetProgramQuery } = programApi;
