import type { TestServer } from '../../support/test-server';

// The example pair of RFC 7636, appendix B.
export const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

function getRedirectParameter(response: { headers: Record<string, string> }, name: string) {
  return new URL(response.headers.location!).searchParams.get(name)!;
}

export function requestAuthorization(server: TestServer, overrides = {}, provider = 'kakao') {
  const query = new URLSearchParams({
    redirectUri: 'gadeuk://oauth',
    state: 'app-state',
    codeChallenge: CODE_CHALLENGE,
    ...overrides,
  });
  return server.anonymous.get(`/auth/${provider}/authorize?${query}`);
}

export function requestCallback(
  server: TestServer,
  query: Record<string, string>,
  provider = 'kakao',
) {
  return server.anonymous.get(`/auth/${provider}/callback?${new URLSearchParams(query)}`);
}

export async function createOAuthState(server: TestServer, provider = 'kakao') {
  return getRedirectParameter(await requestAuthorization(server, {}, provider), 'state');
}

/** The fake provider reads its authorization code as the provider ID. */
export async function createSignInCode(server: TestServer, providerId: string, provider = 'kakao') {
  const state = await createOAuthState(server, provider);
  const response = await requestCallback(server, { state, code: providerId }, provider);
  return getRedirectParameter(response, 'code');
}

export function exchangeCode(server: TestServer, code: string, provider = 'kakao') {
  return server.anonymous.post(`/auth/${provider}`, { code, codeVerifier: CODE_VERIFIER });
}

export async function signInWithProvider(
  server: TestServer,
  providerId: string,
  provider = 'kakao',
) {
  return exchangeCode(server, await createSignInCode(server, providerId, provider), provider);
}
