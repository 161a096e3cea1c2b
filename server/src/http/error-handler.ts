import { STATUS_CODES } from 'node:http';
import { type Problem, PROBLEM_STATUS_CODES } from '@gadeuk/contracts/problems';
import type { FastifyError, FastifyReply } from 'fastify';
import type { Api } from './api';
import { createValidationError, ProblemError } from './problem-error';

function convertToProblemError(error: FastifyError | ProblemError): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error.validation) {
    const errors = error.validation.map((issue) => ({
      field:
        issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body'),
      message: issue.message ?? 'is invalid',
    }));
    const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
    return new ProblemError('validation_failed', detail, { errors });
  }
  if (error.statusCode === 413) return new ProblemError('payload_too_large', error.message);
  if (error.statusCode === 415) return new ProblemError('unsupported_media_type', error.message);
  if (error.statusCode === 400) return createValidationError('body', error.message);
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
  return reply.code(status).type('application/problem+json').send(JSON.stringify(problem));
}

export function registerErrorHandler(api: Api): void {
  api.setErrorHandler<FastifyError | ProblemError>((error, request, reply) => {
    const problemError = convertToProblemError(error);
    if (problemError.code === 'internal_error') request.log.error({ err: error }, 'Request failed');
    return sendProblem(reply, problemError);
  });
  api.setNotFoundHandler((request, reply) =>
    sendProblem(reply, new ProblemError('not_found', `No ${request.method} route has this path`)),
  );
}
