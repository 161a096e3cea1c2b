/** The messages of `error` and its causes, for a terminal. */
export function formatErrorChain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A connection that failed on each address of a host is an AggregateError without a message.
  if (error instanceof AggregateError) return error.errors.map(formatErrorChain).join(', ');
  return error.cause ? `${error.message}: ${formatErrorChain(error.cause)}` : error.message;
}
