import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

/** A Fastify instance whose routes take their types from zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Whose bearer token a route accepts. */
export type Audience = 'public' | 'user' | 'pos' | 'operator';

declare module 'fastify' {
  interface FastifyContextConfig {
    audience?: Audience;
  }
  interface FastifyRequest {
    /** Set on routes of the `user` audience. */
    userId: string;
    /** Set on routes of the `pos` audience. */
    stationId: string;
    /** Set on routes of the `operator` audience. */
    operatorKeyId: string;
  }
}
