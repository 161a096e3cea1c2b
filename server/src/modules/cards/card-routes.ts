import {
  cardCredentialsSchema,
  cardLookupRequestSchema,
  cardLookupResultSchema,
  cardProductSchema,
  cardPurchaseSchema,
  cardSavingsSchema,
  membershipCardSchema,
} from '@gadeuk/contracts/cards';
import { createListSchema } from '@gadeuk/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { buyCard } from './buy-card';
import { listCardProducts } from './card-products';
import { getCardSavings, listCards, lookUpCard } from './cards';
import { registerCard } from './register-card';

export function registerCardRoutes(api: Api, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  api.get('/cards', {
    config: { audience: 'user' },
    schema: {
      summary: 'List membership cards',
      response: { 200: createListSchema(membershipCardSchema) },
    },
    handler: async ({ userId }) => ({ items: await listCards(database, userId, clock.getTime()) }),
  });

  api.get('/cards/savings', {
    config: { audience: 'user' },
    schema: {
      summary: 'Get the total that membership cards have saved',
      response: { 200: cardSavingsSchema },
    },
    handler: ({ userId }) => getCardSavings(database, userId),
  });

  api.get('/card-products', {
    config: { audience: 'user' },
    schema: {
      summary: 'List card products, lowest price first',
      response: { 200: createListSchema(cardProductSchema) },
    },
    handler: async () => ({ items: await listCardProducts(database) }),
  });

  api.post('/cards/buy', {
    config: { audience: 'user' },
    schema: {
      summary: 'Exchange a store purchase for a card',
      body: cardPurchaseSchema,
      response: { 201: membershipCardSchema },
    },
    handler: async ({ userId, body }, reply) =>
      reply.code(201).send(await buyCard(dependencies, userId, body)),
  });

  api.post('/cards/register', {
    config: { audience: 'user' },
    schema: {
      summary: 'Link a card by its number and PIN',
      body: cardCredentialsSchema,
      response: { 201: membershipCardSchema },
    },
    handler: async ({ userId, body }, reply) =>
      reply.code(201).send(await registerCard(dependencies, userId, body)),
  });

  api.post('/pos/cards/lookup', {
    config: { audience: 'pos' },
    schema: {
      summary: 'Look up a scanned membership card',
      body: cardLookupRequestSchema,
      response: { 200: cardLookupResultSchema },
    },
    handler: ({ body }) => lookUpCard(database, body.barcodeValue, clock.getTime()),
  });
}
