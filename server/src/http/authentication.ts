import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies';
import { authenticateSession } from '../modules/accounts/sessions';
import { authenticateOperatorKey } from '../modules/operators/operator-keys';
import { authenticatePosKey } from '../modules/stations/pos-keys';
import type { Api, Audience } from './api';
import { getBearerToken } from './bearer-token';

async function authenticateRequest(
  dependencies: Dependencies,
  request: FastifyRequest,
  audience: Exclude<Audience, 'public'>,
): Promise<void> {
  const token = getBearerToken(request);
  switch (audience) {
    case 'user': {
      const isActivity = request.headers['x-background-sync'] !== '1';
      request.userId = await authenticateSession(dependencies, token, { isActivity });
      return;
    }
    case 'pos':
      request.stationId = await authenticatePosKey(dependencies.database, token);
      return;
    case 'operator':
      request.operatorKeyId = await authenticateOperatorKey(dependencies.database, token);
      return;
  }
}

/** Authenticates each route of `api` by its `config.audience`. A route without one fails startup. */
export function registerAuthentication(api: Api, dependencies: Dependencies): void {
  api.decorateRequest('userId', '');
  api.decorateRequest('stationId', '');
  api.decorateRequest('operatorKeyId', '');

  api.addHook('onRoute', (route) => {
    const audience = route.config?.audience;
    if (!audience) throw new Error(`Route ${route.url} must declare config.audience`);
    route.schema = { ...route.schema, tags: [audience] };
    if (audience === 'public') return;
    route.schema.security = [{ [audience]: [] }];
    route.onRequest = [
      ...[route.onRequest ?? []].flat(),
      (request: FastifyRequest) => authenticateRequest(dependencies, request, audience),
    ];
  });
}
