import type {
  AuthorizeQuery,
  Provider,
  SignInErrorCode,
  SignInRequest,
  SignInResponse,
} from '@gadeuk/contracts/accounts';
import { addMinutes } from 'date-fns';
import type { ServerConfig } from '../../config';
import type { Dependencies } from '../../dependencies';
import { createValidationError, ProblemError } from '../../http/problem-error';
import { generateToken, hashToken } from '../../utils/secrets';
import { assertAllowedRedirectUri } from './redirect-uris';
import { signIn } from './sessions';

const STATE_LIFETIME_MINUTES = 10;
const CODE_LIFETIME_MINUTES = 5;

interface CallbackQuery {
  state: string;
  code?: string;
  error?: string;
}

type AuthorizationResult = { code: string } | { error: SignInErrorCode };

function buildCallbackUrl(config: ServerConfig, provider: Provider): string {
  return new URL(`/auth/${provider}/callback`, config.publicUrl).href;
}

function buildAppUrl(redirectUri: string, state: string, result: AuthorizationResult): string {
  const url = new URL(redirectUri);
  for (const [name, value] of Object.entries({ ...result, state })) {
    url.searchParams.set(name, value);
  }
  return url.href;
}

/** Returns the URL of the provider's sign-in page, or the app's URL with an error. */
export async function startAuthorization(
  { database, clock, config, oauthProviders }: Dependencies,
  provider: Provider,
  { redirectUri, state: appState, codeChallenge }: AuthorizeQuery,
): Promise<string> {
  assertAllowedRedirectUri(config, redirectUri);
  const oauthProvider = oauthProviders[provider];
  if (!oauthProvider) return buildAppUrl(redirectUri, appState, { error: 'provider_unavailable' });

  // The caller chooses appState, so the provider receives a random state instead.
  const state = generateToken();
  await database
    .insertInto('oauthStates')
    .values({
      stateHash: hashToken(state),
      provider,
      redirectUri,
      appState,
      codeChallenge,
      expiresAt: addMinutes(clock.getTime(), STATE_LIFETIME_MINUTES),
    })
    .execute();
  const callbackUrl = buildCallbackUrl(config, provider);
  return oauthProvider.buildAuthorizationUrl({ callbackUrl, state });
}

async function issueSignInCode(
  { database, clock, config, oauthProviders, logger }: Dependencies,
  { provider, codeChallenge }: { provider: Provider; codeChallenge: string },
  query: CallbackQuery,
): Promise<AuthorizationResult> {
  if (query.error === 'access_denied') return { error: 'access_denied' };
  if (query.error || !query.code) {
    logger.warn({ provider, oauthError: query.error }, 'OAuth callback has no authorization code');
    return { error: 'provider_error' };
  }
  const oauthProvider = oauthProviders[provider];
  if (!oauthProvider) return { error: 'provider_unavailable' };

  let providerId: string;
  try {
    providerId = await oauthProvider.fetchProviderId({
      callbackUrl: buildCallbackUrl(config, provider),
      state: query.state,
      code: query.code,
    });
  } catch (error) {
    logger.warn({ err: error, provider }, 'OAuth code exchange failed');
    return { error: 'provider_error' };
  }

  const code = generateToken();
  const expiresAt = addMinutes(clock.getTime(), CODE_LIFETIME_MINUTES);
  await database
    .insertInto('signInCodes')
    .values({ codeHash: hashToken(code), provider, providerId, codeChallenge, expiresAt })
    .execute();
  return { code };
}

/** Consumes the state, and returns the app's URL with a sign-in code or an error. */
export async function completeAuthorization(
  dependencies: Dependencies,
  provider: Provider,
  query: CallbackQuery,
): Promise<string> {
  const oauthState = await dependencies.database
    .deleteFrom('oauthStates')
    .where('stateHash', '=', hashToken(query.state))
    .where('provider', '=', provider)
    .returningAll()
    .executeTakeFirstOrThrow(() => createValidationError('state', 'is unknown or already used'));

  const result: AuthorizationResult =
    oauthState.expiresAt <= dependencies.clock.getTime()
      ? { error: 'state_expired' }
      : await issueSignInCode(dependencies, oauthState, query);
  return buildAppUrl(oauthState.redirectUri, oauthState.appState, result);
}

export async function exchangeSignInCode(
  dependencies: Dependencies,
  provider: Provider,
  { code, codeVerifier }: SignInRequest,
): Promise<SignInResponse> {
  const identity = await dependencies.database
    .deleteFrom('signInCodes')
    .where('codeHash', '=', hashToken(code))
    .where('provider', '=', provider)
    // hashToken is the S256 transformation of RFC 7636.
    .where('codeChallenge', '=', hashToken(codeVerifier))
    .where('expiresAt', '>', dependencies.clock.getTime())
    .returning(['provider', 'providerId'])
    .executeTakeFirst();
  if (!identity) {
    throw new ProblemError(
      'unauthenticated',
      'code is unknown, expired or already used, or codeVerifier does not match its challenge',
    );
  }
  return signIn(dependencies, identity);
}
