import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { problemSchema } from '@gadeuk/contracts/problems';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import type { Api } from './api';

const DOCS_CONTENT_SECURITY_POLICY =
  "default-src 'self'; img-src 'self' data:; style-src 'self' 'unsafe-inline'; frame-ancestors 'none'";

const PROBLEM_RESPONSE = {
  description: 'An RFC 9457 problem with a stable `code`',
  content: { 'application/problem+json': { schema: problemSchema } },
};

/** Serves /openapi.json and /docs, which describe the routes that are added to `api` afterwards. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Gadeuk API',
        version: '1.0.0',
        description: 'Money is integer won. Dates are in Asia/Seoul.',
      },
      tags: [
        { name: 'public', description: 'Sign-in and health checks' },
        { name: 'user', description: 'The app' },
        { name: 'pos', description: "A station's point of sale" },
        { name: 'operator', description: 'The back office' },
      ],
      components: {
        securitySchemes: {
          user: { type: 'http', scheme: 'bearer', description: 'A session token' },
          pos: { type: 'http', scheme: 'bearer', description: "A station's POS key" },
          operator: { type: 'http', scheme: 'bearer', description: 'An operator key' },
        },
      },
    },
    transform: ({ schema, ...route }) => {
      const successResponses = schema?.response ?? {};
      const response = { ...successResponses, default: PROBLEM_RESPONSE };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
    transformObject: jsonSchemaTransformObject,
  });
  await api.register(swaggerUi, {
    routePrefix: '/docs',
    staticCSP: DOCS_CONTENT_SECURITY_POLICY,
    theme: { title: 'Gadeuk API' },
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
