import type { CodeRequest, SignIn, VerifyRequest } from '../../utils/domain/schemas/account';
import { api } from './api';

export const signInApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<null, CodeRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/code', data, isOpen: true }),
    }),
    verifyCode: build.mutation<SignIn, VerifyRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data, isOpen: true }),
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation } = signInApi;
