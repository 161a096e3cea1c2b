import { z } from 'zod';
import type { OAuthProvider } from '../../modules/accounts/oauth-provider';
import {
  buildAuthorizationUrl,
  fetchAccessToken,
  fetchJson,
  type OAuthClient,
} from './oauth-client';

const AUTHORIZATION_URL =
  'https://id.payco.com/oauth2.0/authorize?serviceProviderCode=FRIENDS&userLocale=ko_KR';
const TOKEN_URL = 'https://id.payco.com/oauth2.0/token';
const PROFILE_URL = 'https://apis-payco.krp.toastoven.net/payco/friends/find_member_v2.json';

const profileSchema = z.object({
  header: z.object({ isSuccessful: z.literal(true) }),
  data: z.object({ member: z.object({ idNo: z.string().min(1) }) }),
});

export function createPaycoProvider(client: OAuthClient): OAuthProvider {
  return {
    buildAuthorizationUrl: (request) => buildAuthorizationUrl(client, AUTHORIZATION_URL, request),

    async fetchProviderId({ code, callbackUrl }) {
      const accessToken = await fetchAccessToken(client, TOKEN_URL, { code, callbackUrl });
      const profile = await fetchJson(client, PROFILE_URL, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          client_id: client.clientId,
          access_token: accessToken,
        },
        body: '{}',
        responseSchema: profileSchema,
      });
      return profile.data.member.idNo;
    },
  };
}
