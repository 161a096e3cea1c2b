import {
  fuelOrderSchema,
  orderAttemptSchema,
  orderExportQuerySchema,
  orderListQuerySchema,
  orderRequestSchema,
  orderSummarySchema,
  quoteRequestSchema,
  quoteSchema,
} from '@gadeuk/contracts/orders';
import { createListSchema, createTextSchema, uuidParamsSchema } from '@gadeuk/contracts/primitives';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { readIdempotencyKey } from '../../http/idempotency';
import { setCsvHeaders } from '../../utils/csv';
import { createOrder } from './create-order';
import { cancelOrder } from './end-reservation';
import { exportReceipts } from './export-receipts';
import { pollOrder } from './get-order';
import { getOrderAttempt } from './order-attempts';
import { getOrderSummary, listOrders } from './order-history';
import { quoteOrder } from './quote';
import { serializeOrder } from './serialize-order';

export function registerOrderRoutes(api: Api, dependencies: Dependencies): void {
  api.post('/orders/quote', {
    config: { audience: 'user' },
    schema: {
      summary: 'Price an order without placing it',
      body: quoteRequestSchema,
      response: { 200: quoteSchema },
    },
    handler: ({ userId, body }) => quoteOrder(dependencies, userId, body),
  });

  api.post('/orders', {
    config: { audience: 'user' },
    schema: {
      summary: 'Pre-authorize the amount and reserve fuel',
      body: orderRequestSchema,
      response: { 201: fuelOrderSchema },
    },
    handler: async (request, reply) => {
      const order = await createOrder(dependencies, {
        userId: request.userId,
        request: request.body,
        idempotencyKey: readIdempotencyKey(request),
      });
      return reply.code(201).send(order);
    },
  });

  api.get('/order-attempts/:idempotencyKey', {
    config: { audience: 'user' },
    schema: {
      summary: 'Get the outcome of a POST /orders whose response was lost',
      params: z.object({ idempotencyKey: createTextSchema(300) }),
      response: { 200: orderAttemptSchema },
    },
    handler: ({ userId, params }) => getOrderAttempt(dependencies, userId, params.idempotencyKey),
  });

  api.get('/orders', {
    config: { audience: 'user' },
    schema: {
      summary: 'List orders, newest first',
      querystring: orderListQuerySchema,
      response: { 200: createListSchema(fuelOrderSchema) },
    },
    handler: ({ userId, query }) => listOrders(dependencies, userId, query),
  });

  api.get('/orders/summary', {
    config: { audience: 'user' },
    schema: {
      summary: 'Get the active order, the last completed order and monthly totals',
      response: { 200: orderSummarySchema },
    },
    handler: ({ userId }) => getOrderSummary(dependencies, userId),
  });

  api.get('/orders/export', {
    config: { audience: 'user' },
    schema: { summary: "Export a month's receipts as CSV", querystring: orderExportQuerySchema },
    handler: async ({ userId, query }, reply) => {
      const csv = await exportReceipts(dependencies, userId, query);
      setCsvHeaders(reply, `gadeuk-receipts-${query.month}.csv`);
      return csv;
    },
  });

  api.get('/orders/:id', {
    config: { audience: 'user' },
    schema: {
      summary: 'Get an order',
      params: uuidParamsSchema,
      response: { 200: fuelOrderSchema },
    },
    handler: async ({ userId, params }) =>
      serializeOrder(await pollOrder(dependencies, userId, params.id)),
  });

  api.post('/orders/:id/cancel', {
    config: { audience: 'user' },
    schema: {
      summary: 'Cancel a reserved order',
      params: uuidParamsSchema,
      response: { 200: fuelOrderSchema },
    },
    handler: ({ userId, params }) => cancelOrder(dependencies, userId, params.id),
  });
}
