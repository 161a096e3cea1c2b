import { z } from 'zod';
import type { OAuthProvider } from '../../modules/accounts/oauth-provider';
import {
  buildAuthorizationUrl,
  fetchAccessToken,
  fetchJson,
  type OAuthClient,
} from './oauth-client';

const AUTHORIZATION_URL = 'https://kauth.kakao.com/oauth/authorize';
const TOKEN_URL = 'https://kauth.kakao.com/oauth/token';
const PROFILE_URL = 'https://kapi.kakao.com/v2/user/me';

const profileSchema = z.object({ id: z.string().min(1) });

/** `id` is a 64-bit JSON number. As a JavaScript number, two users' IDs could round to one value. */
function parseJsonWithStringId(text: string): unknown {
  return JSON.parse(text.replace(/"id"\s*:\s*(\d+)/g, '"id":"$1"'));
}

export function createKakaoProvider(client: OAuthClient): OAuthProvider {
  return {
    buildAuthorizationUrl: (request) => buildAuthorizationUrl(client, AUTHORIZATION_URL, request),

    async fetchProviderId({ code, callbackUrl }) {
      const accessToken = await fetchAccessToken(client, TOKEN_URL, { code, callbackUrl });
      const profile = await fetchJson(client, PROFILE_URL, {
        headers: { authorization: `Bearer ${accessToken}` },
        responseSchema: profileSchema,
        parseJson: parseJsonWithStringId,
      });
      return profile.id;
    },
  };
}
