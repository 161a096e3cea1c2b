import { providerSchema } from '@gadeuk/contracts/accounts';
import { createOptionalSchema, createTextSchema } from '@gadeuk/contracts/primitives';
import { phoneSchema } from '@gadeuk/contracts/verification';
import type { Api } from '@gadeuk/server/http/api';
import { signIn } from '@gadeuk/server/modules/accounts/sessions';
import { z } from 'zod';
import type { DevDependencies } from '../dev-dependencies';

export function registerAccountRoutes(server: Api, dependencies: DevDependencies): void {
  server.post('/dev/sessions', {
    schema: { body: z.object({ provider: providerSchema, providerId: createTextSchema(200) }) },
    handler: (request) => signIn(dependencies, request.body),
  });

  server.get('/dev/sms', {
    schema: { querystring: z.object({ phone: createOptionalSchema(phoneSchema) }) },
    handler: ({ query }) => ({
      items: dependencies.smsGateway.messages.filter(
        ({ phone }) => !query.phone || phone === query.phone,
      ),
    }),
  });
}
