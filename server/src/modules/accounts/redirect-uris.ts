import type { ServerConfig } from '../../config';
import { createValidationError } from '../../http/problem-error';

export function assertAllowedRedirectUri(config: ServerConfig, redirectUri: string): void {
  if (!config.redirectUris.includes(redirectUri)) {
    throw createValidationError('redirectUri', 'is not on the allowlist');
  }
}
