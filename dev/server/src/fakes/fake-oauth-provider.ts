import type { Provider } from '@gadeuk/contracts/accounts';
import type { OAuthProvider, OAuthRequest } from '@gadeuk/server/modules/accounts/oauth-provider';

/** Its sign-in page is on the dev server, and its authorization code is the provider ID. */
export class FakeOAuthProvider implements OAuthProvider {
  constructor(private readonly provider: Provider) {}

  buildAuthorizationUrl({ callbackUrl, state }: OAuthRequest): string {
    const url = new URL(`/dev/oauth/${this.provider}`, callbackUrl);
    url.searchParams.set('state', state);
    return url.href;
  }

  fetchProviderId({ code }: { code: string }): Promise<string> {
    return Promise.resolve(code);
  }
}
