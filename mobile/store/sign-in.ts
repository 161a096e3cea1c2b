import type { AuthorizeQuery, Provider } from '@gadeuk/contracts/accounts';
import { randomUUID } from 'expo-crypto';
import type { Services } from '@/services/services';
import { parseSignInRedirect } from '@/utils/auth-redirect';
import { deriveCodeChallenge, generateCodeVerifier } from '@/utils/pkce';
import { getApiError } from './api-error';
import { type DeviceValues, deviceValuesChanged } from './device-values';
import { accountsApi } from './endpoints/accounts';
import { offlineCacheChanged } from './offline-cache';
import { saveState } from './persistence/persisted-state';
import type { AppThunk } from './root-reducer';
import { selectActiveProvider, sessionStarted, signInAttemptChanged } from './session';

const { checkServerReadiness, exchangeSignInCode } = accountsApi.endpoints;

async function openProviderPage(
  { apiBaseUrl, authSession }: Services,
  { provider, state, codeVerifier }: NonNullable<DeviceValues['pendingSignIn']>,
): Promise<string | null> {
  const query = new URLSearchParams({
    redirectUri: authSession.redirectUri,
    state,
    codeChallenge: await deriveCodeChallenge(codeVerifier),
  } satisfies AuthorizeQuery);
  return authSession.openPage(
    `${apiBaseUrl.replace(/\/$/, '')}/auth/${provider}/authorize?${query}`,
  );
}

/** Ignores a URL that does not answer `pendingSignIn`, so one delivered twice signs in once. */
export function completeSignIn(redirectUrl: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { pendingSignIn } = getState().deviceValues;
    const redirect = parseSignInRedirect(redirectUrl);
    if (!pendingSignIn || redirect.state !== pendingSignIn.state) return;
    dispatch(deviceValuesChanged({ pendingSignIn: undefined }));

    const { provider, codeVerifier } = pendingSignIn;
    if ('failure' in redirect) {
      dispatch(signInAttemptChanged({ provider, status: redirect.failure }));
      return;
    }

    dispatch(signInAttemptChanged({ provider, status: 'exchanging' }));
    const { data, error } = await dispatch(
      exchangeSignInCode.initiate(
        { provider, code: redirect.code, codeVerifier },
        { track: false },
      ),
    );
    if (error) {
      const isCodeRejected = getApiError(error).code === 'unauthenticated';
      dispatch(
        signInAttemptChanged({
          provider,
          status: isCodeRejected ? 'timedOut' : 'serverUnreachable',
        }),
      );
      return;
    }
    dispatch(sessionStarted(data));
    dispatch(offlineCacheChanged({ user: data.user }));
  };
}

export function startSignIn(provider: Provider): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectActiveProvider(getState())) return;
    const pendingSignIn = { provider, state: randomUUID(), codeVerifier: generateCodeVerifier() };
    dispatch(signInAttemptChanged({ provider, status: 'authorizing' }));
    dispatch(deviceValuesChanged({ pendingSignIn }));
    // Android may end the app's process while the browser is in front.
    await dispatch(saveState());

    // The browser would show its own error page for an unreachable server.
    const { error } = await dispatch(checkServerReadiness.initiate(undefined, { track: false }));
    if (error) {
      dispatch(signInAttemptChanged({ provider, status: 'serverUnreachable' }));
      return;
    }

    let redirectUrl: string | null;
    try {
      redirectUrl = await openProviderPage(services, pendingSignIn);
    } catch {
      dispatch(signInAttemptChanged({ provider, status: 'browserUnavailable' }));
      return;
    }
    if (redirectUrl) await dispatch(completeSignIn(redirectUrl));

    // pendingSignIn stays, because Android can report a dismissal and then deliver the redirect.
    if (getState().session.signInAttempt?.status === 'authorizing')
      dispatch(signInAttemptChanged({ provider, status: 'cancelled' }));
  };
}
