import type {
  Consents,
  Provider,
  SignInRequest,
  SignInResponse,
  User,
} from '@gadeuk/contracts/accounts';
import type {
  VerificationSendRequest,
  VerificationSendResponse,
} from '@gadeuk/contracts/verification';
import type { Dispatch } from '@reduxjs/toolkit';
import { api } from '../api';
import { offlineCacheChanged } from '../offline-cache';

/** The screen that follows a mutation reads the updated user before `GET /me` has answered. */
async function cacheUpdatedUser(
  _request: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: User }> },
): Promise<void> {
  // The caller of the mutation reports its failure.
  const response = await queryFulfilled.catch(() => undefined);
  if (response) dispatch(offlineCacheChanged({ user: response.data }));
}

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, so that no earlier answer is reused.
    checkServerReadiness: build.mutation<unknown, void>({ query: () => '/health/ready' }),
    exchangeSignInCode: build.mutation<SignInResponse, SignInRequest & { provider: Provider }>({
      query: ({ provider, ...body }) => ({ url: `/auth/${provider}`, method: 'POST', body }),
    }),
    /** Takes the token, because it runs after the store has dropped the session. */
    revokeSession: build.mutation<unknown, string>({
      query: (token) => ({
        url: '/auth/sign-out',
        method: 'POST',
        headers: { authorization: `Bearer ${token}` },
      }),
    }),
    getUser: build.query<User, void>({ query: () => '/me', providesTags: ['User'] }),
    deleteUser: build.mutation<unknown, void>({ query: () => ({ url: '/me', method: 'DELETE' }) }),
    updateConsents: build.mutation<User, Consents>({
      query: (body) => ({ url: '/me/consents', method: 'PUT', body }),
      onQueryStarted: cacheUpdatedUser,
      invalidatesTags: ['User'],
    }),
    sendVerificationCode: build.mutation<VerificationSendResponse, VerificationSendRequest>({
      query: (body) => ({ url: '/verify/send', method: 'POST', body }),
    }),
    confirmVerificationCode: build.mutation<User, string>({
      query: (code) => ({ url: '/verify/confirm', method: 'POST', body: { code } }),
      onQueryStarted: cacheUpdatedUser,
      // After a lost response, the refetched user shows whether the code was accepted.
      invalidatesTags: (_user, error) =>
        !error || error.code === 'network_error' ? ['User', 'Discounts'] : [],
    }),
  }),
});
