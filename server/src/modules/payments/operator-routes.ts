import {
  operatorPaymentDetailSchema,
  operatorPaymentSchema,
  paymentSearchQuerySchema,
} from '@gadeuk/contracts/finance';
import { createListSchema, uuidParamsSchema } from '@gadeuk/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { getPaymentDetail, searchPayments } from './payment-search';

export function registerOperatorPaymentRoutes(api: Api, dependencies: Dependencies): void {
  api.get('/operator/payments', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Search payments, with declined and timed-out attempts',
      querystring: paymentSearchQuerySchema,
      response: { 200: createListSchema(operatorPaymentSchema) },
    },
    handler: ({ query }) => searchPayments(dependencies.database, query),
  });

  api.get('/operator/payments/:id', {
    config: { audience: 'operator' },
    schema: {
      summary: "Get a payment together with the gateway's record of it",
      params: uuidParamsSchema,
      response: { 200: operatorPaymentDetailSchema },
    },
    handler: ({ params }) => getPaymentDetail(dependencies, params.id),
  });
}
