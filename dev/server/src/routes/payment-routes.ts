import { randomUUID } from 'node:crypto';
import { uuidSchema } from '@gadeuk/contracts/primitives';
import type { Api } from '@gadeuk/server/http/api';
import { addPaymentMethod } from '@gadeuk/server/modules/payments/payment-methods';
import { z } from 'zod';
import type { DevDependencies } from '../dev-dependencies';
import { TEST_TOKENS } from '../fakes/fake-payment-gateway-cards';
import { registerGatewaySetupRoutes } from './gateway-setup-routes';

export function registerPaymentRoutes(server: Api, dependencies: DevDependencies): void {
  const { database, clock, paymentGateway } = dependencies;
  registerGatewaySetupRoutes(server, dependencies);

  server.post('/dev/payment-methods', {
    schema: { body: z.object({ userId: uuidSchema, token: z.enum(TEST_TOKENS) }) },
    handler: async ({ body }, reply) => {
      const paymentMethod = await addPaymentMethod(database, {
        ...body,
        id: randomUUID(),
        kind: 'card',
        label: '신한카드',
        last4: '4821',
        isDefault: true,
        createdAt: clock.getTime(),
      });
      return reply.code(201).send(paymentMethod);
    },
  });

  server.get('/dev/payments', {
    schema: { querystring: z.object({ userId: uuidSchema.optional() }) },
    handler: async ({ query }) => ({ items: await paymentGateway.listPayments(query.userId) }),
  });
}
