import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies';
import type { Api } from './api';
import { ProblemError } from './problem-error';

type RateLimiter = ReturnType<Api['createRateLimit']>;

const COUNTER_OPTIONS = { timeWindow: '1 minute', cache: 50_000 };

async function enforceRateLimit(countRequest: RateLimiter, request: FastifyRequest): Promise<void> {
  const limit = await countRequest(request);
  if (!limit.isAllowed && limit.isExceeded) {
    throw new ProblemError('rate_limited', `The limit is ${limit.max} requests a minute`, {
      retryAfterSeconds: limit.ttlInSeconds,
    });
  }
}

/**
 * A mobile carrier puts many phones behind one address, so the address limit is high, and a lower
 * limit applies to each user. The modules count invalid codes and PINs in the database.
 */
export async function registerRateLimits(api: Api, { config }: Dependencies): Promise<void> {
  await api.register(rateLimit, { global: false });
  const countByAddress = api.createRateLimit({ ...COUNTER_OPTIONS, max: config.addressRateLimit });
  const countByUser = api.createRateLimit({
    ...COUNTER_OPTIONS,
    max: config.userRateLimit,
    keyGenerator: (request) => request.userId,
  });

  api.addHook('onRequest', (request) => enforceRateLimit(countByAddress, request));
  // preParsing is the first hook after authentication.
  api.addHook('preParsing', async (request) => {
    if (request.userId) await enforceRateLimit(countByUser, request);
  });
}
