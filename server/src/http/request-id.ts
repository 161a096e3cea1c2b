import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

const REQUEST_ID_PATTERN = /^[\w-]{1,64}$/;

/** Keeps the ID that a proxy or a POS sent, so that both sides log the same one. */
export function resolveRequestId({ headers }: IncomingMessage): string {
  const requestId = headers['x-request-id'];
  const isValid = typeof requestId === 'string' && REQUEST_ID_PATTERN.test(requestId);
  return isValid ? requestId : randomUUID();
}
