export const EXIT_CODES = {
  /** The server refused the request, and nothing changed. */
  refused: 1,
  /** An argument, a variable or a file is invalid, and no request was sent. */
  usage: 2,
  /** The server was unreachable or failed, so a change may or may not have been applied. */
  unavailable: 3,
} as const;

/** A failure that is printed without a stack trace. */
export class CliError extends Error {
  constructor(
    readonly kind: keyof typeof EXIT_CODES,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
