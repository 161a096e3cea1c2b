import { eventInputSchema, memberEventSchema, operatorEventSchema } from '@gadeuk/contracts/events';
import {
  createListSchema,
  dryRunQuerySchema,
  slugParamsSchema,
} from '@gadeuk/contracts/primitives';
import { runTransaction } from '../../database/dry-run';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { getStartedEvent, listActiveEvents } from './events';
import { joinEvent } from './join-event';
import { listAllEvents, saveEvent } from './operator-events';

export function registerEventRoutes(api: Api, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  api.get('/events', {
    config: { audience: 'user' },
    schema: {
      summary: 'List active events, newest first',
      response: { 200: createListSchema(memberEventSchema) },
    },
    handler: async ({ userId }) => ({
      items: await listActiveEvents(database, userId, clock.getTime()),
    }),
  });

  api.get('/events/:id', {
    config: { audience: 'user' },
    schema: {
      summary: 'Get an active or ended event',
      params: slugParamsSchema,
      response: { 200: memberEventSchema },
    },
    handler: ({ userId, params }) => getStartedEvent(database, userId, params.id, clock.getTime()),
  });

  api.post('/events/:id/join', {
    config: { audience: 'user' },
    schema: {
      summary: 'Join an event and receive its reward',
      params: slugParamsSchema,
      response: { 200: memberEventSchema },
    },
    handler: ({ userId, params }) => joinEvent(dependencies, userId, params.id),
  });

  api.get('/operator/events', {
    config: { audience: 'operator' },
    schema: {
      summary: 'List all events with their join counts',
      response: { 200: createListSchema(operatorEventSchema) },
    },
    handler: async () => ({ items: await listAllEvents(database, clock.getTime()) }),
  });

  api.put('/operator/events/:id', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Create or replace an event',
      params: slugParamsSchema,
      querystring: dryRunQuerySchema,
      body: eventInputSchema,
      response: { 200: operatorEventSchema },
    },
    handler: ({ params, query, body }) =>
      runTransaction(database, query, (transaction) =>
        saveEvent(transaction, params.id, body, clock.getTime()),
      ),
  });
}
