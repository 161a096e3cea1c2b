import type { ProblemCode, ProblemExtensions } from '@gadeuk/contracts/problems';

/** A refusal that becomes a problem response. `detail` is for developers; the app never shows it. */
export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(detail);
    this.name = 'ProblemError';
  }
}

export function createValidationError(field: string, message: string): ProblemError {
  return new ProblemError('validation_failed', `${field}: ${message}`, {
    errors: [{ field, message }],
  });
}

export function createNotFoundError(resourceName: string, id: string): ProblemError {
  return new ProblemError('not_found', `${resourceName} ${id} was not found`);
}
