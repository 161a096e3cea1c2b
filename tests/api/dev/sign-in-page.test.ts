import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function fetchLinksByName(state: string) {
  const response = await server.anonymous.get(
    `/dev/oauth/naver?state=${encodeURIComponent(state)}`,
  );
  const links = [...response.body.matchAll(/<a [^>]*href="([^"]+)">([^<]+)</g)];
  return Object.fromEntries(links.map(([, href, name]) => [name, href]));
}

describe('GET /dev/oauth/:provider', () => {
  it("links each outcome to the provider's callback", async () => {
    expect(await fetchLinksByName('abc')).toMatchObject({
      'Regular driver': '/auth/naver/callback?code=regular&state=abc',
      'Basic member': '/auth/naver/callback?code=basic&state=abc',
      'Full member': '/auth/naver/callback?code=full&state=abc',
      'Declined card': '/auth/naver/callback?code=declined&state=abc',
      Cancel: '/auth/naver/callback?error=access_denied&state=abc',
      'Provider error': '/auth/naver/callback?error=server_error&state=abc',
    });
  });

  it('generates another provider ID for "New user" at each request', async () => {
    const firstLinks = await fetchLinksByName('abc');
    const secondLinks = await fetchLinksByName('abc');

    expect(secondLinks['New user']).not.toBe(firstLinks['New user']);
  });

  it('encodes markup in state', async () => {
    const links = await fetchLinksByName('"><b>');

    expect(links.Cancel).toBe('/auth/naver/callback?error=access_denied&state=%22%3E%3Cb%3E');
  });
});
