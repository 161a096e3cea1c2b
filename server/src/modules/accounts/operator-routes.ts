import { accountSummarySchema, phoneRequestSchema } from '@gadeuk/contracts/operators';
import { createListSchema, dryRunQuerySchema } from '@gadeuk/contracts/primitives';
import { runTransaction } from '../../database/dry-run';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { releasePhone } from './release-phone';
import { serializeUser } from './users';

export function registerOperatorAccountRoutes(api: Api, { database }: Dependencies): void {
  api.get('/operator/users', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Find the account that has verified a phone number',
      querystring: phoneRequestSchema,
      response: { 200: createListSchema(accountSummarySchema) },
    },
    handler: async ({ query }) => {
      const rows = await database
        .selectFrom('users')
        .selectAll()
        .where('phone', '=', query.phone)
        .execute();
      return { items: rows.map(serializeUser) };
    },
  });

  api.post('/operator/phones/release', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Remove a recycled phone number from its old account',
      querystring: dryRunQuerySchema,
      body: phoneRequestSchema,
      response: { 200: accountSummarySchema },
    },
    handler: async ({ query, body }) =>
      serializeUser(
        await runTransaction(database, query, (transaction) =>
          releasePhone(transaction, body.phone),
        ),
      ),
  });
}
