import Fastify, { LogController } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import type { Api } from './http/api';
import { registerAuditHooks } from './http/audit-hooks';
import { registerAuthentication } from './http/authentication';
import { registerBodyParsers } from './http/body-parsers';
import { handleError, registerErrorHandler } from './http/error-handler';
import { registerHealthRoutes } from './http/health-routes';
import { registerLoadShedding } from './http/load-shedding';
import { registerMetrics } from './http/metrics';
import { registerOpenApi } from './http/openapi';
import { registerRateLimits } from './http/rate-limits';
import { resolveRequestId } from './http/request-id';
import { registerResponseHooks } from './http/response-hooks';
import { compileResponseSerializer } from './http/response-serializer';
import { registerSecurityHeaders } from './http/security-headers';
import { SERVER_MODULES } from './module-list';

/** A route that takes a file sets its own limit. */
const BODY_LIMIT_BYTES = 1024 * 1024;
/** The time that a client has to send its request, a file upload included. */
const REQUEST_TIMEOUT_MS = 120_000;
/** The longest path parameter is a percent-encoded Idempotency-Key. */
const MAX_PARAM_LENGTH = 900;

async function registerModuleRoutes(api: Api, dependencies: Dependencies): Promise<void> {
  registerLoadShedding(api, dependencies);
  await registerRateLimits(api, dependencies);
  registerAuditHooks(api, dependencies);
  for (const registerRoutes of SERVER_MODULES.flatMap((module) => module.routes ?? [])) {
    registerRoutes(api, dependencies);
  }
}

async function registerApi(api: Api, dependencies: Dependencies): Promise<void> {
  registerSecurityHeaders(api);
  registerAuthentication(api, dependencies);
  registerMetrics(api, dependencies);
  registerHealthRoutes(api, dependencies);
  // A scope of their own, so that health checks and metrics are never rate limited or shed.
  await api.register(registerModuleRoutes, dependencies);
}

async function registerDocumentedApi(api: Api, dependencies: Dependencies): Promise<void> {
  await registerOpenApi(api);
  // A scope of its own, because the API's content security policy would block the /docs page.
  await api.register(registerApi, dependencies);
}

/** Builds the HTTP API. The caller starts it with `listen`. */
export async function createServer(dependencies: Dependencies): Promise<Api> {
  const server = Fastify({
    loggerInstance: dependencies.logger,
    // registerResponseHooks logs one line per request, where Fastify would log two.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: resolveRequestId,
    trustProxy: dependencies.config.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileResponseSerializer);
  registerBodyParsers(server);
  registerErrorHandler(server);
  registerResponseHooks(server, dependencies);
  await server.register(registerDocumentedApi, dependencies);
  return server;
}
