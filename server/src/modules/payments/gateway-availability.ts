import type { FastifyBaseLogger } from 'fastify';
import { ProblemError } from '../../http/problem-error';

/** For a gateway call that moves no money, so that the caller can simply repeat the request. */
export async function requireGatewayResponse<Result>(
  logger: FastifyBaseLogger,
  gatewayCall: Promise<Result>,
): Promise<Result> {
  try {
    return await gatewayCall;
  } catch (error) {
    logger.error({ err: error }, 'Payment gateway call failed');
    throw new ProblemError('service_unavailable', 'The payment gateway did not respond');
  }
}
