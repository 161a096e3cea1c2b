import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import type { Api } from './http/api';
import { registerAuthentication } from './http/authentication';
import { registerBodyParsers } from './http/body-parsers';
import { registerErrorHandler } from './http/error-handler';
import { registerHealthRoutes } from './http/health-routes';
import { SERVER_MODULES } from './module-list';

/** Builds the HTTP API. The caller starts it with `listen`. */
export async function createServer(dependencies: Dependencies): Promise<Api> {
  const server = Fastify({
    loggerInstance: dependencies.logger,
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  registerBodyParsers(server);
  registerErrorHandler(server);

  // The app corrects its countdowns by this header, whatever the phone's clock says.
  server.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('x-server-time', dependencies.clock.getTime().toISOString());
    done();
  });

  await server.register((api: Api, _options, done) => {
    registerAuthentication(api, dependencies);
    registerHealthRoutes(api, dependencies);
    for (const registerRoutes of SERVER_MODULES.flatMap((module) => module.routes ?? [])) {
      registerRoutes(api, dependencies);
    }
    done();
  });
  return server;
}
