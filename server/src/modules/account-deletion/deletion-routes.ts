import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { deleteAccount } from './delete-account';

export function registerDeletionRoutes(api: Api, { database, clock }: Dependencies): void {
  api.delete('/me', {
    config: { audience: 'user' },
    schema: { summary: 'Delete the account', response: { 200: z.object({}) } },
    handler: async ({ userId }) => {
      await database
        .transaction()
        .execute((transaction) => deleteAccount(transaction, userId, clock.getTime()));
      return {};
    },
  });
}
