import type { FastifyRequest } from 'fastify';

/** Identifies an operation and its target, without the query string: `POST /orders`. */
export function getMethodAndPath({ method, url }: FastifyRequest): string {
  return `${method} ${url.split('?')[0]}`;
}
