import type { ProblemCode, ProblemExtensions } from '@gadeuk/contracts/problems';

/** After `network_error` the outcome is unknown: the server may have processed the request. */
export interface ApiError extends ProblemExtensions {
  code: ProblemCode | 'network_error';
}

/** Narrows the `error` of a query or mutation, or what its `unwrap()` throws. */
export function getApiError(error: unknown): ApiError {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? (error as ApiError) : { code: 'internal_error' };
}

/** The translation key for an error that the screen has no specific text for. */
export function getErrorMessageKey(
  error: unknown,
): `common.errors.${'network' | 'rateLimited' | 'unknown'}` {
  const { code } = getApiError(error);
  if (code === 'network_error') return 'common.errors.network';
  return code === 'rate_limited' ? 'common.errors.rateLimited' : 'common.errors.unknown';
}
