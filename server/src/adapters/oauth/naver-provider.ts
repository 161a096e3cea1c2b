import { z } from 'zod';
import type { OAuthProvider } from '../../modules/accounts/oauth-provider';
import {
  buildAuthorizationUrl,
  fetchAccessToken,
  fetchJson,
  type OAuthClient,
} from './oauth-client';

const AUTHORIZATION_URL = 'https://nid.naver.com/oauth2.0/authorize';
const TOKEN_URL = 'https://nid.naver.com/oauth2.0/token';
const PROFILE_URL = 'https://openapi.naver.com/v1/nid/me';

const profileSchema = z.object({
  resultcode: z.literal('00'),
  response: z.object({ id: z.string().min(1) }),
});

export function createNaverProvider(client: OAuthClient): OAuthProvider {
  return {
    buildAuthorizationUrl: (request) => buildAuthorizationUrl(client, AUTHORIZATION_URL, request),

    async fetchProviderId({ code, callbackUrl, state }) {
      const accessToken = await fetchAccessToken(client, TOKEN_URL, { code, callbackUrl, state });
      const profile = await fetchJson(client, PROFILE_URL, {
        headers: { authorization: `Bearer ${accessToken}` },
        responseSchema: profileSchema,
      });
      return profile.response.id;
    },
  };
}
