import { STATUS_CODES } from 'node:http';
import { type Problem, PROBLEM_STATUS_CODES } from '@gadeuk/contracts/problems';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/is-database-unavailable';
import type { Api } from './api';
import { createValidationError, ProblemError } from './problem-error';
import { SECURITY_HEADERS } from './security-headers';

const DATABASE_RETRY_AFTER_SECONDS = 5;

function convertValidationError(
  { validation = [], validationContext = 'body' }: FastifyError,
  method: string,
): ProblemError {
  const errors = validation.map((issue) => ({
    field: issue.instancePath.slice(1).replaceAll('/', '.') || validationContext,
    message: issue.message ?? 'is invalid',
  }));
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  // A malformed ID identifies no resource. In a PUT, it is input that the caller can correct.
  if (validationContext === 'params' && method !== 'PUT') {
    return new ProblemError('not_found', `No resource has this path (${detail})`);
  }
  return new ProblemError('validation_failed', detail, { errors });
}

function convertToProblemError(
  error: FastifyError | ProblemError,
  request: FastifyRequest,
): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error.validation) return convertValidationError(error, request.method);
  if (error.code === 'FST_ERR_BAD_URL' || error.statusCode === 414) {
    return new ProblemError('not_found', 'No resource has this path');
  }
  if (error.statusCode === 400) return createValidationError('body', error.message);
  if (error.statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ProblemError('payload_too_large', `The body must have at most ${bodyLimit} bytes`);
  }
  if (error.statusCode === 415) {
    return new ProblemError(
      'unsupported_media_type',
      'Content-Type must be application/json, or application/octet-stream for a file',
    );
  }
  if (isDatabaseUnavailable(error)) {
    request.log.warn({ err: error }, 'Database unavailable');
    return new ProblemError('service_unavailable', 'The database is unavailable', {
      retryAfterSeconds: DATABASE_RETRY_AFTER_SECONDS,
    });
  }
  request.log.error({ err: error }, 'Request failed');
  return new ProblemError('internal_error', 'The server could not process the request');
}

function sendProblem(
  reply: FastifyReply,
  { code, message, extensions }: ProblemError,
): FastifyReply {
  const status = PROBLEM_STATUS_CODES[code];
  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? code,
    status,
    code,
    detail: message,
    ...extensions,
  };
  if (extensions.retryAfterSeconds) reply.header('retry-after', extensions.retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return reply.code(status).type('application/problem+json').send(JSON.stringify(problem));
}

export function handleError(
  error: FastifyError | ProblemError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  return sendProblem(reply, convertToProblemError(error, request));
}

export function registerErrorHandler(api: Api): void {
  api.setErrorHandler(handleError);
  api.setNotFoundHandler((request, reply) => {
    reply.headers(SECURITY_HEADERS);
    return sendProblem(
      reply,
      new ProblemError('not_found', `No ${request.method} route has this path`),
    );
  });
}
