import { slugSchema } from '@gadeuk/contracts/primitives';
import type { Api } from '@gadeuk/server/http/api';
import { z } from 'zod';
import type { DevDependencies } from '../dev-dependencies';

export function registerPurchaseRoutes(server: Api, { purchaseVerifier }: DevDependencies): void {
  server.post('/dev/purchases', {
    schema: { body: z.object({ productId: slugSchema }) },
    handler: ({ body }, reply) =>
      reply.code(201).send({ purchaseToken: purchaseVerifier.createPurchaseToken(body.productId) }),
  });
}
