import {
  cardIssueRequestSchema,
  cardIssueResultSchema,
  cardProductInputSchema,
  cardProductSchema,
} from '@gadeuk/contracts/cards';
import {
  createListSchema,
  dryRunQuerySchema,
  slugParamsSchema,
} from '@gadeuk/contracts/primitives';
import { runTransaction } from '../../database/dry-run';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { listCardProducts, saveCardProduct } from './card-products';
import { issueCards } from './issue-cards';

export function registerOperatorCardRoutes(api: Api, dependencies: Dependencies): void {
  const { database } = dependencies;

  api.get('/operator/card-products', {
    config: { audience: 'operator' },
    schema: {
      summary: 'List card products',
      response: { 200: createListSchema(cardProductSchema) },
    },
    handler: async () => ({ items: await listCardProducts(database) }),
  });

  api.put('/operator/card-products/:id', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Create or replace a card product',
      params: slugParamsSchema,
      querystring: dryRunQuerySchema,
      body: cardProductInputSchema,
      response: { 200: cardProductSchema },
    },
    handler: ({ params, query, body }) =>
      runTransaction(database, query, (transaction) =>
        saveCardProduct(transaction, params.id, body),
      ),
  });

  // No Idempotency-Key, because a stored response would put the PINs in the database.
  api.post('/operator/cards', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Issue unlinked cards and show their PINs once',
      querystring: dryRunQuerySchema,
      body: cardIssueRequestSchema,
      response: { 201: cardIssueResultSchema },
    },
    handler: async ({ query, body }, reply) => {
      const cards = await runTransaction(database, query, (transaction) =>
        issueCards(dependencies, transaction, body),
      );
      // The numbers of a dry run do not exist, and must not be printed on cards.
      return reply.code(201).send({ cardCount: cards.length, items: query.dryRun ? [] : cards });
    },
  });
}
