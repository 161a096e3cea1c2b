import type { SignInErrorCode } from '@gadeuk/contracts/accounts';
import type { SignInFailure } from '@/store/session';

/** Where the system browser returns to on a phone, after a sign-in or a wallet setup. */
export const AUTH_REDIRECT_URI = 'gadeuk://oauth';

const FAILURES_BY_ERROR_CODE = new Map<string | null, SignInFailure>([
  ['access_denied', 'cancelled'],
  ['state_expired', 'timedOut'],
  ['provider_unavailable', 'providerUnavailable'],
] satisfies [SignInErrorCode, SignInFailure][]);

/** `state` is null in the redirect of a wallet setup. */
type SignInRedirect = { state: string | null } & ({ code: string } | { failure: SignInFailure });

export function isAuthRedirect(url: string): boolean {
  return url.split('?')[0] === AUTH_REDIRECT_URI;
}

export function parseSignInRedirect(url: string): SignInRedirect {
  const { searchParams } = new URL(url);
  const state = searchParams.get('state');
  const code = searchParams.get('code');
  if (code) return { state, code };
  return {
    state,
    failure: FAILURES_BY_ERROR_CODE.get(searchParams.get('error')) ?? 'providerError',
  };
}
