import { uuidSchema } from '@gadeuk/contracts/primitives';
import type { Api } from '@gadeuk/server/http/api';
import { lockUser } from '@gadeuk/server/modules/accounts/users';
import { z } from 'zod';
import type { DevDependencies } from '../dev-dependencies';

export function registerPaymentRoutes(server: Api, { database, clock }: DevDependencies): void {
  server.post('/dev/payment-methods', {
    schema: { body: z.object({ userId: uuidSchema, token: z.string() }) },
    handler: async ({ body }, reply) => {
      const paymentMethod = await database.transaction().execute(async (transaction) => {
        await lockUser(transaction, body.userId);
        await transaction
          .updateTable('paymentMethods')
          .set({ isDefault: false })
          .where('userId', '=', body.userId)
          .execute();
        return transaction
          .insertInto('paymentMethods')
          .values({
            ...body,
            kind: 'card',
            label: '신한카드',
            last4: '4821',
            isDefault: true,
            createdAt: clock.getTime(),
          })
          .returning(['id', 'userId', 'kind', 'label', 'last4', 'isDefault'])
          .executeTakeFirstOrThrow();
      });
      return reply.code(201).send(paymentMethod);
    },
  });
}
