import {
  completionRequestSchema,
  fuelingRequestSchema,
  posLookupRequestSchema,
  posReceiptSchema,
  pumpPresetSchema,
} from '@gadeuk/contracts/pos';
import { uuidParamsSchema } from '@gadeuk/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { completeOrder } from './complete-order';
import { lookUpReservation } from './pos-lookup';
import { serializePosReceipt } from './serialize-order';
import { startFueling } from './start-fueling';

export function registerPosOrderRoutes(api: Api, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  api.post('/pos/lookup', {
    config: { audience: 'pos' },
    schema: {
      summary: 'Find the reserved order of a 6-digit code',
      body: posLookupRequestSchema,
      response: { 200: pumpPresetSchema },
    },
    handler: ({ stationId, body }) => lookUpReservation(dependencies, stationId, body),
  });

  api.post('/orders/:id/fueling', {
    config: { audience: 'pos' },
    schema: {
      summary: 'Claim an order for one pump; dispense only after a 200',
      params: uuidParamsSchema,
      body: fuelingRequestSchema.nullish(),
      response: { 200: pumpPresetSchema },
    },
    handler: ({ stationId, params, body }) =>
      startFueling(dependencies, { id: params.id, stationId }, body ?? {}),
  });

  api.post('/orders/:id/complete', {
    config: { audience: 'pos' },
    schema: {
      summary: 'Report the dispensed litres and get the receipt',
      params: uuidParamsSchema,
      body: completionRequestSchema,
      response: { 200: posReceiptSchema },
    },
    handler: async ({ stationId, params: { id }, body }) => {
      const order = await database
        .transaction()
        .execute((transaction) =>
          completeOrder(transaction, { id, stationId }, body, clock.getTime()),
        );
      return serializePosReceipt(order);
    },
  });
}
