import cors from '@fastify/cors';
import { createServer } from '@gadeuk/server/create-server';
import type { Api } from '@gadeuk/server/http/api';
import type { DevDependencies } from './dev-dependencies';
import { registerAccountRoutes } from './routes/account-routes';
import { registerPaymentRoutes } from './routes/payment-routes';
import { registerPurchaseRoutes } from './routes/purchase-routes';
import { registerSignInPageRoute } from './routes/sign-in-page-routes';
import { registerTimeRoutes } from './routes/time-routes';

/** The production API, plus CORS for the browser preview and the /dev routes. */
export async function createDevServer(dependencies: DevDependencies): Promise<Api> {
  const server = await createServer(dependencies);
  await server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-server-time', 'retry-after'],
    maxAge: 600,
  });
  registerAccountRoutes(server, dependencies);
  registerPaymentRoutes(server, dependencies);
  registerPurchaseRoutes(server, dependencies);
  registerSignInPageRoute(server);
  registerTimeRoutes(server, dependencies);
  return server;
}
