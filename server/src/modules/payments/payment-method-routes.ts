import {
  paymentMethodRequestSchema,
  paymentMethodSchema,
  paymentMethodUpdateSchema,
  paymentSetupRequestSchema,
  paymentSetupSchema,
} from '@gadeuk/contracts/payments';
import { createListSchema, uuidParamsSchema } from '@gadeuk/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import {
  listPaymentMethods,
  removePaymentMethod,
  setDefaultPaymentMethod,
} from './payment-methods';
import { completePaymentSetup, createPaymentSetup } from './payment-setups';

const paymentMethodListSchema = createListSchema(paymentMethodSchema);

export function registerPaymentMethodRoutes(api: Api, dependencies: Dependencies): void {
  const { database } = dependencies;

  api.get('/payment-methods', {
    config: { audience: 'user' },
    schema: { summary: 'List the payment methods', response: { 200: paymentMethodListSchema } },
    handler: async ({ userId }) => ({ items: await listPaymentMethods(database, userId) }),
  });

  api.post('/payment-methods/setups', {
    config: { audience: 'user' },
    schema: {
      summary: 'Start registering a card or a wallet at the gateway',
      body: paymentSetupRequestSchema,
      response: { 201: paymentSetupSchema },
    },
    handler: async ({ userId, body }, reply) =>
      reply.code(201).send(await createPaymentSetup(dependencies, userId, body)),
  });

  api.post('/payment-methods', {
    config: { audience: 'user' },
    schema: {
      summary: 'Add the payment method of a completed setup',
      body: paymentMethodRequestSchema,
      response: { 201: paymentMethodSchema },
    },
    handler: async ({ userId, body }, reply) =>
      reply.code(201).send(await completePaymentSetup(dependencies, userId, body)),
  });

  api.patch('/payment-methods/:id', {
    config: { audience: 'user' },
    schema: {
      summary: 'Make a payment method the default',
      params: uuidParamsSchema,
      body: paymentMethodUpdateSchema,
      response: { 200: paymentMethodSchema },
    },
    handler: ({ userId, params }) => setDefaultPaymentMethod(database, userId, params.id),
  });

  api.delete('/payment-methods/:id', {
    config: { audience: 'user' },
    schema: {
      summary: 'Remove a payment method and list the others',
      params: uuidParamsSchema,
      response: { 200: paymentMethodListSchema },
    },
    handler: async ({ userId, params }) => ({
      items: await removePaymentMethod(dependencies, userId, params.id),
    }),
  });
}
