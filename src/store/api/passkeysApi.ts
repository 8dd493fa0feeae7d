import type { SignIn } from '../../utils/domain/schemas/account';
import type {
  Assertion,
  CreationOptions,
  Passkey,
  PasskeyList,
  PasskeySupport,
  Registration,
  RequestOptions,
} from '../../utils/domain/schemas/passkeys';
import { api } from './api';

export const passkeysApi = api.enhanceEndpoints({ addTagTypes: ['Passkeys'] }).injectEndpoints({
  endpoints: (build) => ({
    getPasskeySupport: build.query<PasskeySupport, void>({ query: () => ({ url: '/auth/passkeys', isOpen: true }) }),
    getRequestOptions: build.query<RequestOptions, void>({
      query: () => ({ method: 'POST', url: '/auth/passkeys/options', data: {}, isOpen: true }),
      providesTags: ['Passkeys'],
    }),
    verifyPasskey: build.mutation<SignIn, Assertion>({
      query: (data) => ({ method: 'POST', url: '/auth/passkeys/verify', data, isOpen: true }),
      // Its challenge may be spent.
      invalidatesTags: (signIn) => (signIn ? [] : ['Passkeys']),
    }),
    getPasskeys: build.query<PasskeyList, void>({ query: () => ({ url: '/me/passkeys' }), providesTags: ['Passkeys'] }),
    getCreationOptions: build.query<CreationOptions, void>({
      query: () => ({ method: 'POST', url: '/me/passkeys/options', data: {} }),
      providesTags: ['Passkeys'],
    }),
    // These two may have worked though they seem to fail, so the list is read again either way.
    addPasskey: build.mutation<Passkey, Registration>({
      query: (data) => ({ method: 'POST', url: '/me/passkeys', data }),
      invalidatesTags: ['Passkeys'],
    }),
    removePasskey: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', url: `/me/passkeys/${id}` }),
      invalidatesTags: ['Passkeys'],
    }),
  }),
});

export const {
  useGetPasskeySupportQuery,
  useGetRequestOptionsQuery,
  useVerifyPasskeyMutation,
  useGetPasskeysQuery,
  useGetCreationOptionsQuery,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
} = passkeysApi;
