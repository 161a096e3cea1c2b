import {
  authorizeQuerySchema,
  oauthValueSchema,
  providerSchema,
  signInRequestSchema,
  signInResponseSchema,
} from '@gadeuk/contracts/accounts';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { getBearerToken } from '../../http/bearer-token';
import { completeAuthorization, exchangeSignInCode, startAuthorization } from './oauth-flow';
import { signOut } from './sessions';

const providerParamsSchema = z.object({ provider: providerSchema });

/** A malformed value counts as absent, so that the user returns to the app with an error. */
const callbackValueSchema = oauthValueSchema.optional().catch(undefined);
const callbackQuerySchema = z.object({
  state: oauthValueSchema,
  code: callbackValueSchema,
  error: callbackValueSchema,
});

export function registerSignInRoutes(api: Api, dependencies: Dependencies): void {
  api.get('/auth/:provider/authorize', {
    config: { audience: 'public' },
    schema: {
      summary: "Redirect to the provider's sign-in page",
      params: providerParamsSchema,
      querystring: authorizeQuerySchema,
    },
    handler: async ({ params, query }, reply) =>
      reply.redirect(await startAuthorization(dependencies, params.provider, query)),
  });

  api.get('/auth/:provider/callback', {
    config: { audience: 'public' },
    schema: {
      summary: "Receive the provider's response and redirect to the app",
      params: providerParamsSchema,
      querystring: callbackQuerySchema,
    },
    handler: async ({ params, query }, reply) =>
      reply.redirect(await completeAuthorization(dependencies, params.provider, query)),
  });

  api.post('/auth/:provider', {
    config: { audience: 'public' },
    schema: {
      summary: 'Exchange a sign-in code for a session',
      params: providerParamsSchema,
      body: signInRequestSchema,
      response: { 200: signInResponseSchema },
    },
    handler: ({ params, body }) => exchangeSignInCode(dependencies, params.provider, body),
  });

  api.post('/auth/sign-out', {
    config: { audience: 'user' },
    schema: { summary: 'End this session', response: { 200: z.object({}) } },
    handler: async (request) => {
      await signOut(dependencies.database, getBearerToken(request));
      return {};
    },
  });
}
