import { describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { setUpTestServer } from '../../support/test-server';
import {
  createOAuthState,
  createSignInCode,
  exchangeCode,
  requestAuthorization,
  requestCallback,
  signInWithProvider,
} from './sign-in-requests';

const server = setUpTestServer();

describe('GET /auth/:provider/authorize', () => {
  it('redirects to the provider with a random state', async () => {
    const response = await requestAuthorization(server);

    expect(response.status).toBe(302);
    expect(response.headers.location).toMatch(/\/dev\/oauth\/kakao\?state=[\w-]{43}$/);
  });

  it.each(['other://oauth', 'gadeuk://oauth.example', 'gadeuk://oauth?next=1', ''])(
    'returns 400 for the unlisted redirectUri %j',
    async (redirectUri) => {
      const response = await requestAuthorization(server, { redirectUri });

      expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'redirectUri' }] });
    },
  );

  it.each([
    ['codeChallenge', 'plain-challenge'],
    ['state', 'a\0b'],
  ])('returns 400 for a malformed %s', async (field, value) => {
    const response = await requestAuthorization(server, { [field]: value });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });

  it('returns to the app with provider_unavailable when the provider has no credentials', async () => {
    delete server.oauthProviders.payco;

    const response = await requestAuthorization(server, {}, 'payco');

    expect(response.headers.location).toBe(
      'gadeuk://oauth?error=provider_unavailable&state=app-state',
    );
  });

  it("encodes the app's state in the redirect", async () => {
    delete server.oauthProviders.payco;

    const response = await requestAuthorization(server, { state: 'a&code=b#c' }, 'payco');

    expect(response.headers.location).toMatch(/&state=a%26code%3Db%23c$/);
  });
});

describe('GET /auth/:provider/callback', () => {
  it("returns to the app with a sign-in code and the app's state", async () => {
    const state = await createOAuthState(server);

    const response = await requestCallback(server, { state, code: '1001' });

    expect(response.headers.location).toMatch(/^gadeuk:\/\/oauth\?code=[\w-]{43}&state=app-state$/);
  });

  it.each([
    ['error', 'access_denied', 'access_denied'],
    ['error', 'server_error', 'provider_error'],
    ['code', '', 'provider_error'],
  ])('maps %s=%s to the error %s', async (name, value, expectedError) => {
    const state = await createOAuthState(server);

    const response = await requestCallback(server, { state, [name]: value });

    expect(response.headers.location).toBe(`gadeuk://oauth?error=${expectedError}&state=app-state`);
  });

  it('returns to the app with provider_error when the code exchange fails', async () => {
    vi.spyOn(server.oauthProviders.kakao!, 'fetchProviderId').mockRejectedValue(
      new Error('HTTP 500'),
    );
    const state = await createOAuthState(server);

    const response = await requestCallback(server, { state, code: '1001' });

    expect(response.headers.location).toBe('gadeuk://oauth?error=provider_error&state=app-state');
  });

  it('returns to the app with state_expired after 10 minutes', async () => {
    const state = await createOAuthState(server);
    server.clock.advanceSeconds(600);
    await server.runJobs();

    const response = await requestCallback(server, { state, code: '1001' });

    expect(response.headers.location).toBe('gadeuk://oauth?error=state_expired&state=app-state');
  });

  it('accepts a state once among concurrent requests', async () => {
    const query = { state: await createOAuthState(server), code: '1001' };

    const responses = await Promise.all([1, 2, 3].map(() => requestCallback(server, query)));

    expect(responses.map(({ status }) => status).sort()).toEqual([302, 400, 400]);
  });

  it("returns 400 for another provider's state", async () => {
    const state = await createOAuthState(server, 'kakao');

    const response = await requestCallback(server, { state, code: '1001' }, 'naver');

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'state' }] });
  });
});

describe('POST /auth/:provider', () => {
  it.each(['kakao', 'naver', 'payco', 'facebook'])(
    'creates a basic member at the first %s sign-in',
    async (provider) => {
      const response = await signInWithProvider(server, '1001', provider);

      expect(response.body).toMatchObject({
        isNewUser: true,
        user: { provider, providerId: '1001', memberLevel: 'basic', maskedPhone: null },
      });
    },
  );

  it('returns a token that authenticates the user', async () => {
    const { body } = await signInWithProvider(server, '1001');

    const response = await createApiClient(server.url, body.token).get('/me');

    expect(response.body).toMatchObject({ id: body.user.id, providerId: '1001' });
  });

  it('returns the same account at the second sign-in', async () => {
    const { body } = await signInWithProvider(server, '1001');

    const response = await signInWithProvider(server, '1001');

    expect(response.body).toMatchObject({ isNewUser: false, user: { id: body.user.id } });
  });

  it('creates separate accounts for equal IDs of different providers', async () => {
    await signInWithProvider(server, '1001', 'kakao');

    const response = await signInWithProvider(server, '1001', 'naver');

    expect(response.body.isNewUser).toBe(true);
  });

  it('accepts a code once among concurrent requests', async () => {
    const code = await createSignInCode(server, '1001');

    const responses = await Promise.all([1, 2, 3].map(() => exchangeCode(server, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('returns 401 when codeVerifier does not match the challenge', async () => {
    const code = await createSignInCode(server, '1001');

    const response = await server.anonymous.post('/auth/kakao', {
      code,
      codeVerifier: 'a'.repeat(43),
    });

    expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
  });

  it('returns 401 for a code that is 5 minutes old', async () => {
    const code = await createSignInCode(server, '1001');
    server.clock.advanceSeconds(300);

    expect((await exchangeCode(server, code)).status).toBe(401);
  });

  it("returns 401 for another provider's code", async () => {
    const code = await createSignInCode(server, '1001', 'kakao');

    expect((await exchangeCode(server, code, 'naver')).status).toBe(401);
  });
});
