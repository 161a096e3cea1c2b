import { providerSchema } from '@gadeuk/contracts/accounts';
import type { Api } from '@gadeuk/server/http/api';
import { z } from 'zod';
import { renderAuthReturnPage, renderSignInPage } from './sign-in-pages';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

export function registerSignInPageRoute(server: Api): void {
  server.get('/dev/oauth/:provider', {
    schema: {
      params: z.object({ provider: providerSchema }),
      querystring: z.object({ state: z.string().min(1) }),
    },
    handler: ({ params, query }, reply) =>
      reply.type(HTML_CONTENT_TYPE).send(renderSignInPage(params.provider, query.state)),
  });
}

export function registerAuthReturnRoute(server: Api, previewUrl: string): void {
  server.get('/dev/auth-return', (_request, reply) =>
    reply.type(HTML_CONTENT_TYPE).send(renderAuthReturnPage(previewUrl)),
  );
}
