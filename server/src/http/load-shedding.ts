import { countWaitingQueries } from '../database/connection';
import type { Dependencies } from '../dependencies';
import type { Api } from './api';
import { ProblemError } from './problem-error';

/** A pump finishes an order that is already accepted, so its requests are refused last. */
const POS_LIMIT_FACTOR = 2;
/** Without it, clients that retry at once take the event loop from the accepted requests. */
const REFUSAL_DELAY_MS = 500;

/** One instance, because capturing a stack trace per refusal would add to the overload. */
const OVERLOAD_ERROR = new ProblemError('service_unavailable', 'The server is overloaded', {
  retryAfterSeconds: 1,
});

/**
 * Refuses a request before it does any work. Every route queries the database, so the queue for a
 * connection grows whether this process or PostgreSQL is the bottleneck.
 */
export function registerLoadShedding(api: Api, { database, config }: Dependencies): void {
  api.addHook('onRequest', (request, _reply, done) => {
    const loadFactor = countWaitingQueries(database) / config.maxWaitingQueryCount;
    if (loadFactor < 1) return done();
    if (loadFactor < POS_LIMIT_FACTOR && request.routeOptions.config.audience === 'pos')
      return done();
    setTimeout(done, REFUSAL_DELAY_MS, OVERLOAD_ERROR);
  });
}
