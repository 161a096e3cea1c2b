export interface OAuthRequest {
  /** Our callback URL, as registered with the provider. */
  callbackUrl: string;
  state: string;
}

export interface OAuthProvider {
  buildAuthorizationUrl(request: OAuthRequest): string;
  /** Exchanges the authorization code and returns the provider's ID of the account. */
  fetchProviderId(request: OAuthRequest & { code: string }): Promise<string>;
}
