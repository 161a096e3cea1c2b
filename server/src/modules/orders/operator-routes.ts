import {
  operatorOrderParamsSchema,
  operatorReasonSchema,
  reconciliationQuerySchema,
  reconciliationSchema,
  settlementQuerySchema,
  settlementSchema,
} from '@gadeuk/contracts/finance';
import { fuelOrderSchema } from '@gadeuk/contracts/orders';
import { completionRequestSchema } from '@gadeuk/contracts/pos';
import { createListSchema, dryRunQuerySchema } from '@gadeuk/contracts/primitives';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { setCsvHeaders } from '../../utils/csv';
import { completeOrder } from './complete-order';
import { getOrderByIdOrNumber } from './get-order';
import { refundOrder, retryCapture, runOrderAction, writeOffOrder } from './operator-actions';
import { getReconciliation } from './reconciliation';
import { serializeOrder } from './serialize-order';
import { formatSettlementCsv, listSettlements } from './settlements';

const ORDER_ACTION_SCHEMA = {
  params: operatorOrderParamsSchema,
  querystring: dryRunQuerySchema,
  response: { 200: fuelOrderSchema },
};

export function registerOperatorOrderRoutes(api: Api, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  api.get('/operator/orders/:id', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Get an order by its ID or order number',
      params: operatorOrderParamsSchema,
      response: { 200: fuelOrderSchema },
    },
    handler: async ({ params }) =>
      serializeOrder(await getOrderByIdOrNumber(database, params.id, clock.getTime())),
  });

  api.post('/operator/orders/:id/complete', {
    config: { audience: 'operator' },
    schema: {
      ...ORDER_ACTION_SCHEMA,
      summary: 'Complete a fueling order whose pump never reported',
      body: completionRequestSchema,
    },
    handler: (request) =>
      runOrderAction(dependencies, request, ({ transaction, order, now }) =>
        completeOrder(transaction, order, request.body, now),
      ),
  });

  api.post('/operator/orders/:id/refund', {
    config: { audience: 'operator' },
    schema: {
      ...ORDER_ACTION_SCHEMA,
      summary: 'Refund a captured order in full',
      body: operatorReasonSchema,
    },
    handler: (request) =>
      runOrderAction(dependencies, request, (order) => refundOrder(order, request.body.reason)),
  });

  api.post('/operator/orders/:id/retry-capture', {
    config: { audience: 'operator' },
    schema: { ...ORDER_ACTION_SCHEMA, summary: 'Retry a failed capture' },
    handler: (request) => runOrderAction(dependencies, request, retryCapture),
  });

  api.post('/operator/orders/:id/write-off', {
    config: { audience: 'operator' },
    schema: {
      ...ORDER_ACTION_SCHEMA,
      summary: 'Write off a failed capture',
      body: operatorReasonSchema,
    },
    handler: (request) =>
      runOrderAction(dependencies, request, (order) => writeOffOrder(order, request.body.reason)),
  });

  api.get('/operator/reconciliation', {
    config: { audience: 'operator' },
    schema: {
      summary: 'List the orders and payments that need action',
      querystring: reconciliationQuerySchema,
      response: { 200: reconciliationSchema },
    },
    handler: ({ query }) => getReconciliation(dependencies, query),
  });

  api.get('/operator/settlements', {
    config: { audience: 'operator' },
    schema: {
      summary: 'List the amount owed to each station, as JSON or CSV',
      querystring: settlementQuerySchema,
      response: { 200: createListSchema(settlementSchema).or(z.string()) },
    },
    handler: async ({ query }, reply) => {
      const items = await listSettlements(database, query);
      if (query.format === 'json') return { items };
      setCsvHeaders(reply, `settlements-${query.from}-${query.to}.csv`);
      return formatSettlementCsv(items);
    },
  });
}
