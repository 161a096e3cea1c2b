import {
  auditEntrySchema,
  auditQuerySchema,
  createdOperatorKeySchema,
  operatorKeyRequestSchema,
  operatorKeySchema,
} from '@gadeuk/contracts/operators';
import {
  createListSchema,
  dryRunQuerySchema,
  uuidParamsSchema,
} from '@gadeuk/contracts/primitives';
import { runTransaction } from '../../database/dry-run';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { listAuditEntries } from './audit-log';
import { createOperatorKey, listOperatorKeys, revokeOperatorKey } from './operator-keys';

export function registerOperatorRoutes(api: Api, { database, clock }: Dependencies): void {
  api.get('/operator/keys', {
    config: { audience: 'operator' },
    schema: {
      summary: 'List the operator keys',
      response: { 200: createListSchema(operatorKeySchema) },
    },
    handler: async () => ({ items: await listOperatorKeys(database) }),
  });

  api.post('/operator/keys', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Create an operator key, which is shown once',
      querystring: dryRunQuerySchema,
      body: operatorKeyRequestSchema,
      response: { 201: createdOperatorKeySchema },
    },
    handler: (request, reply) => {
      reply.code(201);
      return runTransaction(database, request.query, (transaction) =>
        createOperatorKey(transaction, request.body.name, clock.getTime()),
      );
    },
  });

  api.delete('/operator/keys/:id', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Revoke an operator key',
      params: uuidParamsSchema,
      querystring: dryRunQuerySchema,
      response: { 200: operatorKeySchema },
    },
    handler: (request) =>
      runTransaction(database, request.query, (transaction) =>
        revokeOperatorKey(transaction, request.params.id, clock.getTime()),
      ),
  });

  api.get('/operator/audit-log', {
    config: { audience: 'operator' },
    schema: {
      summary: 'List operator changes, newest first',
      querystring: auditQuerySchema,
      response: { 200: createListSchema(auditEntrySchema) },
    },
    handler: (request) => listAuditEntries(database, request.query),
  });
}
