import {
  issuedPosKeySchema,
  posKeyParamsSchema,
  posKeySchema,
} from '@gadeuk/contracts/operator-stations';
import {
  createListSchema,
  dryRunQuerySchema,
  slugParamsSchema,
} from '@gadeuk/contracts/primitives';
import { runTransaction } from '../../database/dry-run';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { issueMissingPosKeys, issuePosKey, listPosKeys, revokePosKey } from './pos-keys';

export function registerPosKeyRoutes(api: Api, { database, clock }: Dependencies): void {
  api.post('/operator/stations/:id/pos-keys', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Issue a POS key',
      params: slugParamsSchema,
      querystring: dryRunQuerySchema,
      response: { 201: issuedPosKeySchema },
    },
    handler: async ({ params, query }, reply) => {
      const posKey = await runTransaction(database, query, (transaction) =>
        issuePosKey(transaction, params.id, clock.getTime()),
      );
      return reply.code(201).send(posKey);
    },
  });

  api.post('/operator/pos-keys', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Issue a POS key to every station without an active one',
      querystring: dryRunQuerySchema,
      response: { 201: createListSchema(issuedPosKeySchema) },
    },
    handler: async ({ query }, reply) => {
      const items = await runTransaction(database, query, (transaction) =>
        issueMissingPosKeys(transaction, clock.getTime()),
      );
      return reply.code(201).send({ items });
    },
  });

  api.get('/operator/stations/:id/pos-keys', {
    config: { audience: 'operator' },
    schema: {
      summary: "List a station's POS keys",
      params: slugParamsSchema,
      response: { 200: createListSchema(posKeySchema) },
    },
    handler: async ({ params }) => ({ items: await listPosKeys(database, params.id) }),
  });

  api.delete('/operator/stations/:id/pos-keys/:keyId', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Revoke a POS key',
      params: posKeyParamsSchema,
      querystring: dryRunQuerySchema,
      response: { 200: posKeySchema },
    },
    handler: ({ params: { id, keyId }, query }) =>
      runTransaction(database, query, (transaction) =>
        revokePosKey(transaction, { stationId: id, keyId, now: clock.getTime() }),
      ),
  });
}
