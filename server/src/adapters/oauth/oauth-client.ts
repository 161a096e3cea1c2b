import { z } from 'zod';
import type { OAuthRequest } from '../../modules/accounts/oauth-provider';

export interface OAuthCredentials {
  clientId: string;
  clientSecret: string;
}

/** Our registration with one provider, and the transport that reaches it. */
export interface OAuthClient extends OAuthCredentials {
  fetch: typeof fetch;
  timeoutMs: number;
}

interface ProviderRequest<Body> extends Pick<RequestInit, 'method' | 'headers' | 'body'> {
  responseSchema: z.ZodType<Body>;
  parseJson?: (text: string) => unknown;
}

const tokenResponseSchema = z.union([
  z.object({ error: z.string() }),
  z.object({ access_token: z.string().min(1) }),
]);

export function buildAuthorizationUrl(
  client: OAuthClient,
  endpoint: string,
  { callbackUrl, state }: OAuthRequest,
): string {
  const url = new URL(endpoint);
  url.searchParams.set('response_type', 'code');
  url.searchParams.set('client_id', client.clientId);
  url.searchParams.set('redirect_uri', callbackUrl);
  url.searchParams.set('state', state);
  return url.href;
}

/** Its errors omit the response body, which can contain a token or a profile and would be logged. */
export async function fetchJson<Body>(
  client: OAuthClient,
  endpoint: string,
  { responseSchema, parseJson = JSON.parse, ...init }: ProviderRequest<Body>,
): Promise<Body> {
  const signal = AbortSignal.timeout(client.timeoutMs);
  const response = await client.fetch(endpoint, { ...init, signal, redirect: 'error' });
  const text = await response.text();
  if (!response.ok) throw new Error(`${endpoint} returned HTTP ${response.status}`);
  try {
    return responseSchema.parse(parseJson(text));
  } catch {
    throw new Error(`${endpoint} returned a failure or a malformed body`);
  }
}

export async function fetchAccessToken(
  client: OAuthClient,
  endpoint: string,
  { code, callbackUrl, state }: { code: string; callbackUrl: string; state?: string },
): Promise<string> {
  const response = await fetchJson(client, endpoint, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'authorization_code',
      code,
      redirect_uri: callbackUrl,
      client_id: client.clientId,
      client_secret: client.clientSecret,
      ...(state && { state }),
    }),
    responseSchema: tokenResponseSchema,
  });
  // Naver sends its errors with HTTP 200.
  if ('error' in response) throw new Error(`${endpoint} returned error ${response.error}`);
  return response.access_token;
}
