import type { Figures } from '../../utils/domain/schemas/figures';
import { api } from './api';

const figuresApi = api.injectEndpoints({
  endpoints: (build) => ({ getFigures: build.query<Figures, void>({ query: () => ({ url: '/figures' }) }) }),
});

export const { useGetFiguresQuery } = figuresApi;
