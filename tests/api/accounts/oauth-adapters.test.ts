import type { Provider } from '@gadeuk/contracts/accounts';
import { createOAuthProviders } from '@gadeuk/server/adapters/oauth/create-oauth-providers';
import { describe, expect, it } from 'vitest';
import { type FakeResponses, startFakeHttpServer } from './fake-http-server';

const CREDENTIALS = { clientId: 'client-1', clientSecret: 'secret&1' };
const OAUTH_REQUEST = { callbackUrl: 'https://api.gadeuk.example/callback', state: 'state-1' };

const KAKAO_TOKEN_PATH = '/kauth.kakao.com/oauth/token';
const KAKAO_PROFILE_PATH = '/kapi.kakao.com/v2/user/me';
const NAVER_TOKEN_PATH = '/nid.naver.com/oauth2.0/token';
const NAVER_PROFILE_PATH = '/openapi.naver.com/v1/nid/me';
const FACEBOOK_TOKEN_PATH = '/graph.facebook.com/v26.0/oauth/access_token';
const PAYCO_PROFILE_PATH = '/apis-payco.krp.toastoven.net/payco/friends/find_member_v2.json';

const SUCCESS_RESPONSES: FakeResponses = {
  [KAKAO_TOKEN_PATH]: { body: { access_token: 'token-1', expires_in: 21599 } },
  [KAKAO_PROFILE_PATH]: { body: { id: 1001 } },
  [NAVER_TOKEN_PATH]: { body: { access_token: 'token-1', expires_in: '3600' } },
  [NAVER_PROFILE_PATH]: { body: { resultcode: '00', response: { id: '1001' } } },
  [FACEBOOK_TOKEN_PATH]: { body: { access_token: 'token-1', token_type: 'bearer' } },
  '/graph.facebook.com/v26.0/me': { body: { id: '1001' } },
  '/id.payco.com/oauth2.0/token': { body: { access_token: 'token-1', expires_in: '7200' } },
  [PAYCO_PROFILE_PATH]: {
    body: { header: { isSuccessful: true }, data: { member: { idNo: '1001' } } },
  },
};

/** Runs the adapter against a loopback server, which receives `https://host/path` as `/host/path`. */
async function exchangeCode(provider: Provider, responses: FakeResponses = {}, timeoutMs = 30_000) {
  const { url, requests } = await startFakeHttpServer({ ...SUCCESS_RESPONSES, ...responses });
  const adapters = createOAuthProviders(
    { [provider]: CREDENTIALS },
    {
      timeoutMs,
      fetch: (endpoint, init) => fetch(`${url}/${String(endpoint).replace('https://', '')}`, init),
    },
  );
  const providerId = await adapters[provider]!.fetchProviderId({
    ...OAUTH_REQUEST,
    code: 'code-1',
  });
  return { providerId, tokenRequest: requests[0], profileRequest: requests[1] };
}

it('omits a provider without credentials', () => {
  expect(Object.keys(createOAuthProviders({ naver: CREDENTIALS }))).toEqual(['naver']);
});

describe.each([
  ['kakao', 'https://kauth.kakao.com/oauth/authorize?'],
  ['naver', 'https://nid.naver.com/oauth2.0/authorize?'],
  ['facebook', 'https://www.facebook.com/v26.0/dialog/oauth?'],
  [
    'payco',
    'https://id.payco.com/oauth2.0/authorize?serviceProviderCode=FRIENDS&userLocale=ko_KR&',
  ],
] as const)('%s', (provider, expectedUrlPrefix) => {
  it('builds the authorization URL', () => {
    const adapter = createOAuthProviders({ [provider]: CREDENTIALS })[provider]!;

    expect(adapter.buildAuthorizationUrl(OAUTH_REQUEST)).toBe(
      `${expectedUrlPrefix}response_type=code&client_id=client-1` +
        '&redirect_uri=https%3A%2F%2Fapi.gadeuk.example%2Fcallback&state=state-1',
    );
  });

  it('posts the code and the credentials as a form', async () => {
    const { tokenRequest } = await exchangeCode(provider);

    expect(tokenRequest).toMatchObject({
      method: 'POST',
      form: {
        grant_type: 'authorization_code',
        code: 'code-1',
        redirect_uri: 'https://api.gadeuk.example/callback',
        client_id: 'client-1',
        client_secret: 'secret&1',
      },
    });
  });

  it('returns the provider ID as a string', async () => {
    expect((await exchangeCode(provider)).providerId).toBe('1001');
  });
});

it.each(['kakao', 'naver', 'facebook'] as const)('sends %s a bearer token', async (provider) => {
  const { profileRequest } = await exchangeCode(provider);

  expect(profileRequest).toMatchObject({
    method: 'GET',
    headers: { authorization: 'Bearer token-1' },
  });
});

it("sends the client ID and the token in PAYCO's own headers", async () => {
  const { profileRequest } = await exchangeCode('payco');

  expect(profileRequest).toMatchObject({
    method: 'POST',
    headers: { client_id: 'client-1', access_token: 'token-1' },
  });
});

it("sends the state in Naver's token request", async () => {
  expect((await exchangeCode('naver')).tokenRequest?.form.state).toBe('state-1');
});

it('uses the configured Facebook API version', () => {
  const { facebook } = createOAuthProviders(
    { facebook: CREDENTIALS },
    { facebookApiVersion: 'v27.0' },
  );

  expect(facebook?.buildAuthorizationUrl(OAUTH_REQUEST)).toContain('/v27.0/dialog/oauth');
});

it('keeps every digit of a 64-bit Kakao ID', async () => {
  const responses = { [KAKAO_PROFILE_PATH]: { body: '{"id": 9223372036854775807}' } };

  expect((await exchangeCode('kakao', responses)).providerId).toBe('9223372036854775807');
});

it('reads only the top-level Kakao ID', async () => {
  const body = { properties: { nickname: '{"id":7}', id: 8 }, id: 1001 };

  expect((await exchangeCode('kakao', { [KAKAO_PROFILE_PATH]: { body } })).providerId).toBe('1001');
});

it.each([
  ['kakao', KAKAO_TOKEN_PATH, 400, { error: 'invalid_grant', error_code: 'KOE320' }],
  ['kakao', KAKAO_PROFILE_PATH, 401, { code: -401 }],
  ['facebook', FACEBOOK_TOKEN_PATH, 400, { error: { type: 'OAuthException', code: 100 } }],
] as const)('rejects when %s answers %s with HTTP %i', async (provider, path, status, body) => {
  await expect(exchangeCode(provider, { [path]: { status, body } })).rejects.toThrow(
    `HTTP ${status}`,
  );
});

it('rejects a Naver token error that is sent with HTTP 200', async () => {
  const responses = { [NAVER_TOKEN_PATH]: { body: { error: 'invalid_request' } } };

  await expect(exchangeCode('naver', responses)).rejects.toThrow('returned error invalid_request');
});

it.each([
  ['naver', NAVER_PROFILE_PATH, { resultcode: '024', response: { id: '1001' } }],
  [
    'payco',
    PAYCO_PROFILE_PATH,
    { header: { isSuccessful: false }, data: { member: { idNo: '1001' } } },
  ],
  ['kakao', KAKAO_PROFILE_PATH, '<html>Maintenance</html>'],
] as const)('rejects a failed %s profile response with HTTP 200', async (provider, path, body) => {
  await expect(exchangeCode(provider, { [path]: { body } })).rejects.toThrow(
    /returned a failure or a malformed body$/,
  );
});

it('rejects when the provider does not respond within timeoutMs', async () => {
  const exchange = exchangeCode('kakao', { [KAKAO_TOKEN_PATH]: 'timeout' }, 50);

  await expect(exchange).rejects.toMatchObject({ name: 'TimeoutError' });
});
