import { z } from 'zod';
import type { OAuthProvider } from '../../modules/accounts/oauth-provider';
import {
  buildAuthorizationUrl,
  fetchAccessToken,
  fetchJson,
  type OAuthClient,
} from './oauth-client';

const DEFAULT_API_VERSION = 'v26.0';

const profileSchema = z.object({ id: z.string().min(1) });

export function createFacebookProvider(
  client: OAuthClient,
  apiVersion = DEFAULT_API_VERSION,
): OAuthProvider {
  const authorizationUrl = `https://www.facebook.com/${apiVersion}/dialog/oauth`;
  const tokenUrl = `https://graph.facebook.com/${apiVersion}/oauth/access_token`;
  const profileUrl = `https://graph.facebook.com/${apiVersion}/me?fields=id`;

  return {
    buildAuthorizationUrl: (request) => buildAuthorizationUrl(client, authorizationUrl, request),

    async fetchProviderId({ code, callbackUrl }) {
      const accessToken = await fetchAccessToken(client, tokenUrl, { code, callbackUrl });
      const profile = await fetchJson(client, profileUrl, {
        headers: { authorization: `Bearer ${accessToken}` },
        responseSchema: profileSchema,
      });
      return profile.id;
    },
  };
}
