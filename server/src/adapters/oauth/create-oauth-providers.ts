import type { Provider } from '@gadeuk/contracts/accounts';
import type { OAuthProvider } from '../../modules/accounts/oauth-provider';
import { createFacebookProvider } from './facebook-provider';
import { createKakaoProvider } from './kakao-provider';
import { createNaverProvider } from './naver-provider';
import type { OAuthCredentials } from './oauth-client';
import { createPaycoProvider } from './payco-provider';

const DEFAULT_TIMEOUT_MS = 5_000;

interface OAuthProviderOptions {
  /** Such as `v26.0`. */
  facebookApiVersion?: string;
  fetch?: typeof fetch;
  /** For each request to a provider. */
  timeoutMs?: number;
}

/** Creates an adapter for each provider that has credentials. */
export function createOAuthProviders(
  { kakao, naver, payco, facebook }: Partial<Record<Provider, OAuthCredentials>>,
  options: OAuthProviderOptions = {},
): Partial<Record<Provider, OAuthProvider>> {
  const transport = {
    fetch: options.fetch ?? fetch,
    timeoutMs: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
  };
  const providers: Partial<Record<Provider, OAuthProvider>> = {};
  if (kakao) providers.kakao = createKakaoProvider({ ...kakao, ...transport });
  if (naver) providers.naver = createNaverProvider({ ...naver, ...transport });
  if (payco) providers.payco = createPaycoProvider({ ...payco, ...transport });
  if (facebook) {
    const client = { ...facebook, ...transport };
    providers.facebook = createFacebookProvider(client, options.facebookApiVersion);
  }
  return providers;
}
