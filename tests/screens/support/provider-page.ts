import type { TestPhone } from './render-app';
import { server } from './test-server';

/** The fake provider's `code` is the provider ID of the account. */
type ProviderResponse = { code: string } | { error: string };

/** Follows the server's redirects as a browser would, and returns the last one, to the app. */
export async function answerProviderPage(authorizeUrl: string, response: ProviderResponse) {
  const providerUrl = new URL((await server.anonymous.get(authorizeUrl)).headers.location);
  const query = new URLSearchParams({ ...response, state: providerUrl.searchParams.get('state') });
  const callbackPath = new URL(authorizeUrl).pathname.replace('authorize', 'callback');
  return (await server.anonymous.get(`${callbackPath}?${query}`)).headers.location;
}

export function setProviderResponse(phone: TestPhone, response: ProviderResponse) {
  phone.authSession.openPage = (url) => answerProviderPage(url, response);
}
