import type { FastifyRequest } from 'fastify';
import { ProblemError } from './problem-error';

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token)
    throw new ProblemError('unauthenticated', 'The Authorization header has no bearer token');
  return token;
}
